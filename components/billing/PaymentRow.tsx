import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/common/ListRow'
import type { Schema } from '@/lib/api/types'

import { AmountColumn } from './AmountColumn'

const OUTCOME_STYLES = {
  initiated: { icon: 'time-outline', tone: 'warning' },
  succeeded: { icon: 'checkmark', tone: 'success' },
  declined: { icon: 'close', tone: 'danger' },
  expired: { icon: 'timer-outline', tone: 'neutral' },
  refundDue: { icon: 'arrow-undo-outline', tone: 'danger' },
  refunded: { icon: 'arrow-undo-outline', tone: 'neutral' }
} as const

function getOutcome(payment: Schema<'Payment'>): keyof typeof OUTCOME_STYLES {
  if (payment.refundRequired) return payment.refundedAt ? 'refunded' : 'refundDue'
  return payment.status === 'failed' ? (payment.failureReason ?? 'declined') : payment.status
}

type PaymentRowProps = {
  payment: Schema<'Payment'>
  title: string
  subtitle: string
  onPress?: () => void
}

export function PaymentRow({ payment, ...row }: PaymentRowProps): ReactElement {
  const { t } = useTranslation('billing')
  const outcome = getOutcome(payment)
  const { icon, tone } = OUTCOME_STYLES[outcome]
  const badge = { label: t(`paymentStatus.${outcome}`), tone }
  return (
    <ListRow
      {...row}
      icon={icon}
      tone={tone}
      trailing={<AmountColumn amountPhp={payment.amountPhp} badge={badge} />}
    />
  )
}
