import type { VoidReason } from '../../rules/billing.ts'
import { TIME_ZONE, toInstant, type CalendarDate } from '../../rules/calendar.ts'
import { formatPesos } from '../../rules/money.ts'
import type { NotificationTemplate } from '../notifications/delivery.ts'

type BillParams = { totalPhp: number; dueDate: CalendarDate }

const dayFormat = new Intl.DateTimeFormat('en-US', {
  month: 'short',
  day: 'numeric',
  timeZone: TIME_ZONE
})

function formatDay(date: CalendarDate): string {
  return dayFormat.format(toInstant(date))
}

export const billIssuedTemplate: NotificationTemplate<BillParams> = {
  category: 'billing',
  isEmailed: true,
  en: ({ totalPhp, dueDate }) => ({
    title: 'You have a new bill',
    body: `${formatPesos(totalPhp)} is due on ${formatDay(dueDate)}.`
  }),
  fil: ({ totalPhp, dueDate }) => ({
    title: 'May bago kang bill',
    body: `Due ang ${formatPesos(totalPhp)} sa ${formatDay(dueDate)}.`
  })
}

export const billChangedTemplate: NotificationTemplate<BillParams> = {
  category: 'billing',
  en: (params) => ({ ...billIssuedTemplate.en(params), title: 'Your bill was updated' }),
  fil: (params) => ({ ...billIssuedTemplate.fil(params), title: 'Na-update ang bill mo' })
}

export const billReminderTemplate: NotificationTemplate<BillParams & { daysLeft: number }> = {
  category: 'billing',
  isEmailed: true,
  en: (params) => ({
    ...billIssuedTemplate.en(params),
    title: `Your bill is due ${['today', 'tomorrow'][params.daysLeft] ?? `in ${params.daysLeft} days`}`
  }),
  fil: (params) => ({
    ...billIssuedTemplate.fil(params),
    title: `Due ang bill mo ${['ngayon', 'bukas'][params.daysLeft] ?? `sa loob ng ${params.daysLeft} araw`}`
  })
}

export const billOverdueTemplate: NotificationTemplate<BillParams> = {
  category: 'billing',
  isEmailed: true,
  en: ({ totalPhp, dueDate }) => ({
    title: 'Your bill is overdue',
    body: `${formatPesos(totalPhp)} was due on ${formatDay(dueDate)}. You can still pay it.`
  }),
  fil: ({ totalPhp, dueDate }) => ({
    title: 'Overdue na ang bill mo',
    body: `Due ang ${formatPesos(totalPhp)} noong ${formatDay(dueDate)}. Puwede mo pa itong bayaran.`
  })
}

export const billVoidedTemplate: NotificationTemplate<BillParams & { reason: VoidReason }> = {
  category: 'billing',
  en: ({ totalPhp, dueDate, reason }) => ({
    title: reason === 'settled_outside' ? 'Bill settled outside the app' : 'Your bill was voided',
    body: `Nothing is left to pay on the ${formatPesos(totalPhp)} bill due ${formatDay(dueDate)}.`
  }),
  fil: ({ totalPhp, dueDate, reason }) => ({
    title: reason === 'settled_outside' ? 'Nabayaran sa labas ng app' : 'Na-void ang bill mo',
    body: `Wala nang babayaran sa ${formatPesos(totalPhp)} na bill na due sa ${formatDay(dueDate)}.`
  })
}

export const scheduleOfferTemplate: NotificationTemplate<{ tenantName: string; rentPhp: number }> =
  {
    category: 'billing',
    en: ({ tenantName, rentPhp }) => ({
      title: 'Set up rent billing',
      body: `Bill ${tenantName} ${formatPesos(rentPhp)} automatically every month.`
    }),
    fil: ({ tenantName, rentPhp }) => ({
      title: 'I-set up ang rent billing',
      body: `Awtomatikong singilin si ${tenantName} ng ${formatPesos(rentPhp)} buwan-buwan.`
    })
  }

export const payoutChangedTemplate: NotificationTemplate<{ memberName: string }> = {
  category: 'account',
  isEmailed: true,
  en: ({ memberName }) => ({
    title: 'Payout settings changed',
    body: `${memberName} changed the merchant reference that receives your tenants' payments.`
  }),
  fil: ({ memberName }) => ({
    title: 'Nabago ang payout settings',
    body: `Binago ni ${memberName} ang merchant reference na tumatanggap ng bayad ng mga tenant.`
  })
}
