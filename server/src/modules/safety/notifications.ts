import type { ReportSubjectType } from '../../rules/safety.ts'
import type { NotificationTemplate } from '../notifications/delivery.ts'

type Removal = { subjectType: Exclude<ReportSubjectType, 'property'>; reason: string }

const SUBJECT_NAMES = { user: 'roommate bio', post: 'post', message: 'message' }

export const contentRemovedTemplate: NotificationTemplate<Removal> = {
  category: 'account',
  en: ({ subjectType, reason }) => ({
    title: `A moderator removed your ${SUBJECT_NAMES[subjectType]}`,
    body: reason
  }),
  fil: ({ subjectType, reason }) => ({
    title: `Inalis ng moderator ang ${SUBJECT_NAMES[subjectType]} mo`,
    body: reason
  })
}

export const suspendedTemplate: NotificationTemplate<{ reason: string }> = {
  category: 'account',
  isEmailed: true,
  en: ({ reason }) => ({ title: 'Your Pugad account is suspended', body: reason }),
  fil: ({ reason }) => ({ title: 'Naka-suspend ang Pugad account mo', body: reason })
}

export const suspensionLiftedTemplate: NotificationTemplate<undefined> = {
  category: 'account',
  isEmailed: true,
  en: () => ({ title: 'Your Pugad account is active again', body: 'You can sign in now.' }),
  fil: () => ({ title: 'Active na ulit ang Pugad account mo', body: 'Puwede ka nang mag-sign in.' })
}
