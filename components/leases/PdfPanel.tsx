import { useState, type ReactElement } from 'react'
import { ActivityIndicator, View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/common/EmptyState'
import { colors } from '@/constants/theme'
import { useIsOnline } from '@/hooks/common/useIsOnline'
import { getAuthorizationHeaders } from '@/lib/api/client'
import { useDevice } from '@/lib/device/DeviceServices'

type PdfPanelProps = { url: string; onLoad?: () => void }

/** Fills its parent with a PDF from the API, or with its loading or failed state. */
export function PdfPanel({ url, onLoad }: PdfPanelProps): ReactElement {
  const { t } = useTranslation(['leases', 'common'])
  const { PdfView } = useDevice()
  const isOnline = useIsOnline()
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading')

  if (status === 'failed') {
    return (
      <View className="flex-1 px-5 pb-16">
        <EmptyState
          icon={isOnline ? 'warning-outline' : 'cloud-offline-outline'}
          title={t(isOnline ? 'document.loadFailed' : 'common:offline.title')}
          message={t(isOnline ? 'common:offline.tryAgain' : 'common:offline.checkConnection')}
          action={{ label: t('common:actions.retry'), onPress: () => setStatus('loading') }}
        />
      </View>
    )
  }
  return (
    <View className="flex-1 bg-surface">
      <PdfView
        url={url}
        headers={getAuthorizationHeaders()}
        onLoad={() => {
          setStatus('loaded')
          onLoad?.()
        }}
        onError={() => setStatus('failed')}
      />
      {status === 'loading' && (
        <View className="absolute inset-0 items-center justify-center bg-surface">
          <ActivityIndicator aria-label={t('common:loading')} color={colors.primary} size="large" />
        </View>
      )}
    </View>
  )
}
