import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { Notice } from '@/components/common/Notice'
import { useOpenConversation } from '@/hooks/chat/useOpenConversation'
import { useApiWrite } from '@/hooks/common/useWrite'
import type { Schema } from '@/lib/api/types'
import { confirmAction } from '@/lib/feedback'
import { isUnsettled } from '@/server/src/rules/billing'
import { formatPesos } from '@/server/src/rules/money'

type BillNoticesProps = { bill: Schema<'Bill'> }

export function BillNotices({ bill }: BillNoticesProps): ReactElement {
  const { t } = useTranslation(['billing', 'leases'])
  const recordRefund = useApiWrite('post', '/payments/{id}/refund')
  const conversation = useOpenConversation()
  const owedRefunds = bill.payments.filter(
    (payment) => payment.refundRequired && !payment.refundedAt
  )
  const isSettledOutside = bill.voidReason === 'settled_outside'

  async function confirmRefund({ id, amountPhp }: Schema<'Payment'>): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('refund.confirmTitle', { amount: formatPesos(amountPhp) }),
      message: t('refund.confirmMessage'),
      confirmLabel: t('refund.record')
    })
    if (isConfirmed) await recordRefund.run({ params: { id } })
  }

  return (
    <>
      {owedRefunds.map((payment) => (
        <View key={payment.id} className="gap-2">
          <Notice
            tone="danger"
            icon="arrow-undo"
            title={t('refund.title', { amount: formatPesos(payment.amountPhp) })}
            message={t(bill.isOutsideLease ? 'refund.outsideLease' : 'refund.message')}
          />
          {bill.canManage && (
            <Button
              size="small"
              variant="secondary"
              label={t('refund.record')}
              isBusy={recordRefund.isPending}
              onPress={() => confirmRefund(payment)}
            />
          )}
        </View>
      ))}
      {bill.voidReason && (
        <Notice
          tone={isSettledOutside ? 'info' : 'neutral'}
          icon={isSettledOutside ? 'cash' : 'ban'}
          title={t(`bill.voidReasons.${bill.voidReason}`)}
          message={bill.voidNote ?? t('bill.nothingToPay')}
        />
      )}
      {isSettledOutside && bill.isOutsideLease && (
        <Notice icon="arrow-undo" message={t('refund.settledOutsideLease')} />
      )}
      {bill.status === 'pending' && <Notice icon="time" message={t('bill.pendingNotice')} />}
      {bill.isTenant && isUnsettled(bill.status) && !bill.isOnlinePaymentAvailable && (
        <Notice
          tone="info"
          message={t('bill.offlineOnly')}
          action={{
            label: t('leases:contact.message'),
            onPress: () => void conversation.run({ leaseId: bill.leaseId })
          }}
        />
      )}
    </>
  )
}
