import type { PaymentMethod } from '../../rules/billing.ts'
import { formatPesos } from '../../rules/money.ts'
import type { NotificationTemplate } from '../notifications/delivery.ts'

export const PAYMENT_METHOD_NAMES: Record<PaymentMethod, string> = {
  qr: 'QR Ph',
  wallet: 'Mobile wallet'
}

export type PaymentTemplate = NotificationTemplate<{ amountPhp: number; tenantName: string }>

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
