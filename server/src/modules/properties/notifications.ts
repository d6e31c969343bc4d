import type { NotificationTemplate } from '../notifications/delivery.ts'

type DecisionTemplate = NotificationTemplate<{ title: string; reason: string | null }>

export const approvedNotification: DecisionTemplate = {
  category: 'account',
  isEmailed: true,
  en: ({ title }) => ({ title: 'Your listing is live', body: `Renters can now find ${title}.` }),
  fil: ({ title }) => ({
    title: 'Live na ang listing mo',
    body: `Makikita na ng mga renter ang ${title}.`
  })
}

export const rejectedNotification: DecisionTemplate = {
  category: 'account',
  isEmailed: true,
  en: ({ title, reason }) => ({ title: 'Your listing needs changes', body: `${title}: ${reason}` }),
  fil: ({ title, reason }) => ({
    title: 'May kailangang baguhin sa listing mo',
    body: `${title}: ${reason}`
  })
}

export const removedNotification: DecisionTemplate = {
  category: 'account',
  isEmailed: true,
  en: ({ title, reason }) => ({
    title: 'Your listing was taken down',
    body: `${title}: ${reason}`
  }),
  fil: ({ title, reason }) => ({ title: 'Tinanggal ang listing mo', body: `${title}: ${reason}` })
}
