import type { Context } from '../../context.ts'
import type { PaymentMethod } from '../../rules/billing.ts'
import { formatPesos } from '../../rules/money.ts'
import type { BillRow } from '../billing/billQueries.ts'
import { sendNotifications, type NotificationTemplate } from '../notifications/delivery.ts'

export const PAYMENT_METHOD_NAMES: Record<PaymentMethod, string> = {
  qr: 'QR Ph',
  wallet: 'Mobile wallet'
}

type PaymentTemplate = NotificationTemplate<{ amountPhp: number; tenantName: string }>

export const paymentConfirmedTemplate: PaymentTemplate = {
  category: 'billing',
  isEmailed: true,
  en: ({ amountPhp }) => ({
    title: 'Payment confirmed',
    body: `Your payment of ${formatPesos(amountPhp)} went through.`
  }),
  fil: ({ amountPhp }) => ({
    title: 'Kumpirmado ang bayad',
    body: `Pumasok na ang bayad mong ${formatPesos(amountPhp)}.`
  })
}

export const paymentReceivedTemplate: PaymentTemplate = {
  category: 'billing',
  en: ({ amountPhp, tenantName }) => ({
    title: 'Payment received',
    body: `${tenantName || 'A former tenant'} paid ${formatPesos(amountPhp)}.`
  }),
  fil: ({ amountPhp, tenantName }) => ({
    title: 'May natanggap na bayad',
    body: `Nagbayad ${tenantName ? `si ${tenantName}` : 'ang dating tenant'} ng ${formatPesos(amountPhp)}.`
  })
}

export const paymentFailedTemplate: PaymentTemplate = {
  category: 'billing',
  en: ({ amountPhp }) => ({
    title: "Payment didn't go through",
    body: `Your payment of ${formatPesos(amountPhp)} failed. You can try again.`
  }),
  fil: ({ amountPhp }) => ({
    title: 'Hindi pumasok ang bayad',
    body: `Nag-fail ang bayad mong ${formatPesos(amountPhp)}. Puwede mong subukan ulit.`
  })
}

export const refundRequiredTemplate: PaymentTemplate = {
  category: 'billing',
  isEmailed: true,
  en: ({ amountPhp }) => ({
    title: 'A payment needs a refund',
    body: `${formatPesos(amountPhp)} arrived for a bill that was already closed. The landlord owes it back to the tenant.`
  }),
  fil: ({ amountPhp }) => ({
    title: 'May bayad na kailangang i-refund',
    body: `Pumasok ang ${formatPesos(amountPhp)} para sa bill na sarado na. Dapat itong ibalik ng landlord sa tenant.`
  })
}

export const leaseRefundTemplate: PaymentTemplate = {
  category: 'billing',
  isEmailed: true,
  en: (params) => ({
    ...refundRequiredTemplate.en(params),
    body: `${formatPesos(params.amountPhp)} was paid for a bill that the lease no longer covers. The landlord owes it back to the tenant.`
  }),
  fil: (params) => ({
    ...refundRequiredTemplate.fil(params),
    body: `Naibayad ang ${formatPesos(params.amountPhp)} para sa bill na hindi na sakop ng lease. Dapat itong ibalik ng landlord sa tenant.`
  })
}

export const refundRecordedTemplate: NotificationTemplate<{ amountPhp: number }> = {
  category: 'billing',
  en: ({ amountPhp }) => ({
    title: 'Refund recorded',
    body: `Your landlord says that they returned ${formatPesos(amountPhp)} to you.`
  }),
  fil: ({ amountPhp }) => ({
    title: 'Na-record ang refund',
    body: `Ayon sa landlord mo, naibalik na sa iyo ang ${formatPesos(amountPhp)}.`
  })
}

export function notifyOfPayment(
  transaction: Context,
  template: PaymentTemplate,
  userIds: string[],
  bill: BillRow
): Promise<void> {
  const params = { amountPhp: bill.totalPhp, tenantName: bill.tenantName }
  const request = { params, path: `/bills/${bill.id}`, actorId: bill.tenantId }
  const requests = userIds.map((userId) => ({ ...request, userId }))
  return sendNotifications(transaction, template, requests)
}
