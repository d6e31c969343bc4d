import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { Button } from '@/components/common/Button'
import { Card } from '@/components/common/Card'
import { Notice } from '@/components/common/Notice'
import { ScreenBody } from '@/components/common/ScreenBody'
import { SegmentedControl } from '@/components/common/SegmentedControl'
import { useCheckout } from '@/hooks/billing/useCheckout'
import { useSaveQrCode } from '@/hooks/billing/useSaveQrCode'
import type { Schema } from '@/lib/api/types'
import { useDevice } from '@/lib/device/DeviceServices'
import { formatPersonName } from '@/lib/text'
import { PAYMENT_METHODS } from '@/server/src/rules/billing'
import { formatPesos } from '@/server/src/rules/money'

import { CheckoutPanel } from './CheckoutPanel'
import { PaySteps } from './PaySteps'

type CheckoutBodyProps = { bill: Schema<'Bill'> }

export function CheckoutBody({ bill }: CheckoutBodyProps): ReactElement {
  const { t } = useTranslation(['billing', 'common'])
  const { openSettings } = useDevice()
  const { method, state, selectMethod, startPayment } = useCheckout(bill)
  const { setSvg, saveQrCode, isPermissionDenied } = useSaveQrCode()
  const amount = formatPesos(bill.totalPhp)
  const hasFailed = ['refused', 'declined', 'expired'].includes(state.phase)

  function getAction(): Parameters<typeof Button>[0] {
    if (hasFailed) return { label: t('pay.tryAgain'), icon: 'refresh', onPress: startPayment }
    if (method === 'wallet') {
      return { label: t('pay.openWallet'), icon: 'open-outline', onPress: startPayment }
    }
    return state.phase === 'waiting'
      ? { label: t('pay.saveQr'), icon: 'download-outline', onPress: saveQrCode }
      : { label: t('pay.showQr'), icon: 'qr-code-outline', onPress: startPayment }
  }

  return (
    <ScreenBody footer={<Button {...getAction()} isBusy={state.phase === 'starting'} />}>
      <SegmentedControl
        options={PAYMENT_METHODS.map((value) => ({ value, label: t(`methods.${value}`) }))}
        value={method}
        onChange={selectMethod}
      />
      {isPermissionDenied && method === 'qr' && !hasFailed && (
        <Notice
          message={t('pay.photosDenied')}
          action={{ label: t('common:actions.openSettings'), onPress: openSettings }}
        />
      )}
      <Card variant="white" className="items-center py-5">
        <AppText variant="detail" color="muted" className="text-center">
          {t('pay.payTo', { name: formatPersonName(bill.workspaceName) })}
        </AppText>
        <AppText variant="amount" numberOfLines={1} adjustsFontSizeToFit>
          {amount}
        </AppText>
        <CheckoutPanel
          method={method}
          state={state}
          qrLabel={t('pay.qrLabel', { amount })}
          onQrRef={setSvg}
        />
      </Card>
      {!hasFailed && <PaySteps method={method} />}
    </ScreenBody>
  )
}
