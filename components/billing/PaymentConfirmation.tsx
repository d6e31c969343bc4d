import { useEffect, type ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { Card } from '@/components/common/Card'
import { DetailRow } from '@/components/common/DetailRow'
import { ScreenBody } from '@/components/common/ScreenBody'
import { useOpenAcknowledgement } from '@/hooks/billing/useOpenAcknowledgement'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import type { Schema } from '@/lib/api/types'
import { formatDateTime } from '@/lib/dates'
import { playSuccessHaptic } from '@/lib/haptics'
import { formatPersonName } from '@/lib/text'
import { formatPesos } from '@/server/src/rules/money'

import { BillNotices } from './BillNotices'
import { PayMessage } from './PayMessage'

type PaymentConfirmationProps = { bill: Schema<'Bill'> }

export function PaymentConfirmation({ bill }: PaymentConfirmationProps): ReactElement {
  const { t } = useTranslation(['billing', 'common'])
  const navigation = useAppNavigation()
  const openAcknowledgement = useOpenAcknowledgement(bill)
  const payment = bill.payments.find(({ id }) => id === bill.paymentId)
  useEffect(() => playSuccessHaptic(), [])

  return (
    <ScreenBody footer={<Button label={t('common:actions.done')} onPress={navigation.goBack} />}>
      <Card variant="white">
        <PayMessage icon="checkmark" tone="success" title={t('pay.paidTitle')} />
        <DetailRow label={t('bill.payee')} value={formatPersonName(bill.workspaceName)} />
        {payment?.paidAt && (
          <>
            <DetailRow label={t('pay.method')} value={t(`methods.${payment.method}`)} />
            <DetailRow label={t('pay.paidAt')} value={formatDateTime(payment.paidAt)} />
            <DetailRow label={t('pay.reference')} value={payment.providerRef} />
          </>
        )}
        <DetailRow isTotal label={t('total')} value={formatPesos(bill.totalPhp)} />
      </Card>
      <BillNotices bill={bill} />
      <Button
        variant="white"
        icon="document-text-outline"
        label={t('bill.acknowledgement')}
        onPress={openAcknowledgement}
      />
    </ScreenBody>
  )
}
