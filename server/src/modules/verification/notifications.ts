import type { NotificationTemplate } from '../notifications/delivery.ts'

export const idDecidedNotification: NotificationTemplate<{ rejectReason: string | null }> = {
  category: 'account',
  isEmailed: true,
  en: ({ rejectReason }) =>
    rejectReason
      ? { title: "We couldn't verify your ID", body: rejectReason }
      : { title: 'Your ID is verified', body: 'Your profile now shows the ID verified badge.' },
  fil: ({ rejectReason }) =>
    rejectReason
      ? { title: 'Hindi ma-verify ang ID mo', body: rejectReason }
      : { title: 'Verified na ang ID mo', body: 'May ID verified badge na ang profile mo.' }
}
