import { TIME_ZONE } from '../../rules/calendar.ts'
import type { NotificationTemplate } from '../notifications/delivery.ts'

type Viewing = { propertyTitle: string; startsAt: Date }
type StaffTemplate = NotificationTemplate<Viewing & { renterName: string }>

// English day and month names are the everyday form in Filipino too.
const viewingTimeFormat = new Intl.DateTimeFormat('en-US', {
  timeZone: TIME_ZONE,
  weekday: 'short',
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit'
})

function describeViewing({ propertyTitle, startsAt }: Viewing): string {
  return `${propertyTitle}, ${viewingTimeFormat.format(startsAt)}`
}

function createStaffTemplate(englishTitle: string, filipinoTitle: string): StaffTemplate {
  const getBody = (params: Viewing & { renterName: string }): string =>
    `${params.renterName}: ${describeViewing(params)}`
  return {
    category: 'inquiries',
    en: (params) => ({ title: englishTitle, body: getBody(params) }),
    fil: (params) => ({ title: filipinoTitle, body: getBody(params) })
  }
}

export const viewingBookedNotification = createStaffTemplate(
  'Viewing booked',
  'May nag-book ng viewing'
)

export const viewingRescheduledNotification = createStaffTemplate(
  'Viewing rescheduled',
  'Na-reschedule ang viewing'
)

export const bookingCancelledNotification = createStaffTemplate(
  'Viewing cancelled',
  'Na-cancel ang viewing'
)

export const slotCancelledNotification: NotificationTemplate<Viewing> = {
  category: 'inquiries',
  isEmailed: true,
  en: (viewing) => ({
    title: 'Your viewing was cancelled',
    body: `${describeViewing(viewing)} is no longer on. Please don't make the trip.`
  }),
  fil: (viewing) => ({
    title: 'Na-cancel ang viewing mo',
    body: `Hindi na tuloy ang ${describeViewing(viewing)}. Huwag ka nang bumiyahe.`
  })
}

export const viewingReminderNotification: NotificationTemplate<Viewing> = {
  category: 'inquiries',
  isEmailed: true,
  en: (viewing) => ({ title: 'Viewing reminder', body: describeViewing(viewing) }),
  fil: (viewing) => ({ title: 'Paalala sa viewing', body: describeViewing(viewing) })
}
