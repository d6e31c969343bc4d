import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { ScreenBody } from '@/components/common/ScreenBody'
import { useOpenAcknowledgement } from '@/hooks/billing/useOpenAcknowledgement'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import type { Schema } from '@/lib/api/types'
import { isUnsettled, isVoidable } from '@/server/src/rules/billing'

import { BillDetails } from './BillDetails'

type BillBodyProps = {
  bill: Schema<'Bill'>
  onRefresh: () => Promise<unknown>
  onSettleOutside: () => void
}

/** A bill's details, above the one action that its status and the user's role call for. */
export function BillBody({ bill, onRefresh, onSettleOutside }: BillBodyProps): ReactElement {
  const { t } = useTranslation('billing')
  const navigation = useAppNavigation()
  const openAcknowledgement = useOpenAcknowledgement(bill)
  const { id: billId, leaseId, items, status, canManage } = bill

  function renderAction(): ReactElement | undefined {
    if (status === 'paid') {
      const label = t('bill.acknowledgement')
      return <Button icon="document-text-outline" label={label} onPress={openAcknowledgement} />
    }
    if (bill.isTenant && bill.isOnlinePaymentAvailable && isUnsettled(status)) {
      const label = t(status === 'pending' ? 'continuePayment' : 'payNow')
      const openPay = (): void => navigation.navigate('Pay', { billId })
      return <Button icon="qr-code-outline" label={label} onPress={openPay} />
    }
    if (canManage && isVoidable(status)) {
      const label = t('close.settled_outside.action')
      return <Button icon="cash-outline" label={label} onPress={onSettleOutside} />
    }
    if (canManage && bill.voidReason === 'cancelled') {
      const reissue = (): void => navigation.navigate('NewStatement', { leaseId, items })
      return <Button variant="secondary" label={t('bill.reissue')} onPress={reissue} />
    }
  }

  return (
    <ScreenBody onRefresh={onRefresh} footer={renderAction()}>
      <BillDetails bill={bill} />
    </ScreenBody>
  )
}
