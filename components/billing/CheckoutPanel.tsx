import type { ReactElement } from 'react'
import { ActivityIndicator, View } from 'react-native'

import { clsx } from 'clsx'
import { useTranslation } from 'react-i18next'
import QRCode from 'react-native-qrcode-svg'
import type Svg from 'react-native-svg'

import { Badge } from '@/components/common/Badge'
import { IconTile } from '@/components/common/IconTile'
import { colors } from '@/constants/theme'
import type { CheckoutState } from '@/hooks/billing/useCheckout'
import { formatCountdown } from '@/lib/billing/format'
import { translateErrorCode } from '@/lib/i18n'
import type { PaymentMethod } from '@/server/src/rules/billing'

import { PayMessage } from './PayMessage'

const QR_SIZE = 244
const WALLET_PICTURE_HEIGHT = 136
// Scanners need a margin, which must be part of the saved image.
const QR_QUIET_ZONE = 18

type CheckoutPanelProps = {
  method: PaymentMethod
  state: CheckoutState
  qrLabel: string
  onQrRef: (svg: Svg | null) => void
}

export function CheckoutPanel({
  method,
  state,
  qrLabel,
  onQrRef
}: CheckoutPanelProps): ReactElement {
  const { t } = useTranslation('billing')

  if (state.phase === 'refused') {
    const message = translateErrorCode(state.errorCode)
    return <PayMessage icon="alert" tone="danger" title={t('pay.startFailed')} message={message} />
  }
  if (state.phase === 'declined' || state.phase === 'expired') {
    const isDeclined = state.phase === 'declined'
    return (
      <PayMessage
        icon={isDeclined ? 'close' : 'timer-outline'}
        tone={isDeclined ? 'danger' : 'warning'}
        title={t(`pay.${state.phase}.title`)}
        message={t(`pay.${state.phase}.message`)}
      />
    )
  }

  function renderPicture(): ReactElement {
    if (method === 'wallet') return <IconTile icon="wallet-outline" tone="info" size={112} />
    if (state.phase === 'starting') return <ActivityIndicator aria-hidden color={colors.primary} />
    if (state.phase !== 'waiting' || !state.qrPayload) {
      return <IconTile icon="qr-code-outline" size={112} />
    }
    return (
      <View accessible role="img" aria-label={qrLabel}>
        <QRCode
          value={state.qrPayload}
          size={QR_SIZE}
          quietZone={QR_QUIET_ZONE}
          color={colors.primary}
          backgroundColor={colors.white}
          getRef={onQrRef}
        />
      </View>
    )
  }

  return (
    <View className="items-center self-stretch">
      <View
        className="items-center justify-center"
        style={{ height: method === 'qr' ? QR_SIZE : WALLET_PICTURE_HEIGHT }}>
        {renderPicture()}
      </View>
      <View className={clsx('max-w-full', method === 'qr' && 'min-h-6')}>
        {state.phase === 'waiting' && (
          <Badge
            tone="warning"
            icon="time-outline"
            label={t('pay.waiting', { time: formatCountdown(state.remainingMs) })}
          />
        )}
      </View>
    </View>
  )
}
