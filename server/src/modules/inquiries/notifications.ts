import type { Stage } from '../../rules/pipeline.ts'
import type { NotificationTemplate } from '../notifications/delivery.ts'

type InquiryTemplate = NotificationTemplate<{ renterName: string; propertyTitle: string }>

export const inquiryOpenedNotification: InquiryTemplate = {
  category: 'inquiries',
  en: ({ renterName, propertyTitle }) => ({
    title: 'New inquiry',
    body: `${renterName} is asking about ${propertyTitle}.`
  }),
  fil: ({ renterName, propertyTitle }) => ({
    title: 'Bagong inquiry',
    body: `Nagtatanong si ${renterName} tungkol sa ${propertyTitle}.`
  })
}

export const applicationSubmittedNotification: InquiryTemplate = {
  category: 'inquiries',
  en: ({ renterName, propertyTitle }) => ({
    title: 'New application',
    body: `${renterName} applied for ${propertyTitle}.`
  }),
  fil: ({ renterName, propertyTitle }) => ({
    title: 'Bagong application',
    body: `Nag-apply si ${renterName} sa ${propertyTitle}.`
  })
}

export const applicationUpdatedNotification: InquiryTemplate = {
  category: 'inquiries',
  en: ({ renterName, propertyTitle }) => ({
    title: 'Application updated',
    body: `${renterName} changed their application for ${propertyTitle}.`
  }),
  fil: ({ renterName, propertyTitle }) => ({
    title: 'Na-update ang application',
    body: `Binago ni ${renterName} ang application niya sa ${propertyTitle}.`
  })
}

export const applicationWithdrawnNotification: InquiryTemplate = {
  category: 'inquiries',
  en: ({ renterName, propertyTitle }) => ({
    title: 'Applicant withdrew',
    body: `${renterName} is no longer interested in ${propertyTitle}.`
  }),
  fil: ({ renterName, propertyTitle }) => ({
    title: 'Nag-withdraw ang applicant',
    body: `Hindi na interesado si ${renterName} sa ${propertyTitle}.`
  })
}

export const applicantVerifiedNotification: InquiryTemplate = {
  category: 'inquiries',
  en: ({ renterName, propertyTitle }) => ({
    title: 'Ready to screen',
    body: `${renterName}, who applied for ${propertyTitle}, now has a verified ID.`
  }),
  fil: ({ renterName, propertyTitle }) => ({
    title: 'Puwede nang i-screen',
    body: `Verified na ang ID ni ${renterName}, na nag-apply sa ${propertyTitle}.`
  })
}

export const inquiryAssignedNotification: InquiryTemplate = {
  category: 'inquiries',
  en: ({ renterName, propertyTitle }) => ({
    title: 'Assigned to you',
    body: `You now handle the inquiry from ${renterName || 'a deleted account'} about ${propertyTitle}.`
  }),
  fil: ({ renterName, propertyTitle }) => ({
    title: 'Naka-assign sa iyo',
    body: `Ikaw na ang hahawak sa inquiry ${renterName ? `ni ${renterName}` : 'ng na-delete na account'} tungkol sa ${propertyTitle}.`
  })
}

const STAGE_TITLES: Record<Stage, { en: string; fil: string }> = {
  inquiry: { en: 'Your inquiry is open', fil: 'Bukas ang inquiry mo' },
  viewing: { en: 'Next step: a viewing', fil: 'Susunod: viewing' },
  applied: { en: 'Your application is in review', fil: 'Nire-review ang application mo' },
  screened: { en: 'You passed screening', fil: 'Pasado ka sa screening' },
  approved: { en: 'Your application is approved', fil: 'Approved ang application mo' },
  lease_signed: { en: 'Your lease is signed', fil: 'Pirmado na ang lease mo' },
  moved_in: { en: 'Welcome home', fil: 'Welcome sa bago mong tahanan' },
  declined: { en: 'Your inquiry was declined', fil: 'Na-decline ang inquiry mo' }
}

export const stageChangedNotification: NotificationTemplate<{
  stage: Stage
  propertyTitle: string
}> = {
  category: 'inquiries',
  en: ({ stage, propertyTitle }) => ({ title: STAGE_TITLES[stage].en, body: propertyTitle }),
  fil: ({ stage, propertyTitle }) => ({ title: STAGE_TITLES[stage].fil, body: propertyTitle })
}
