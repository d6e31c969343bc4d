import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { UseQueryResult } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import { useIsOnline } from '@/hooks/common/useIsOnline'
import { getErrorCode } from '@/lib/api/errors'
import { refetchFailedQueries } from '@/lib/api/queryClient'
import { formatTimeOrDay } from '@/lib/dates'

import { AppText } from './AppText'
import { Button } from './Button'
import { Icon } from './Icon'

export type RetryableQuery = Pick<UseQueryResult, 'error' | 'isFetching' | 'dataUpdatedAt'> & {
  refetch: () => Promise<unknown>
}

type RetryBannerProps = { query: RetryableQuery }

/** Appears while the phone is offline or the query's last load failed. Pads itself by the gutter. */
export function RetryBanner({ query }: RetryBannerProps): ReactElement | null {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  if (isOnline && !query.error) return null

  const isUnreachable = !isOnline || getErrorCode(query.error) === 'offline'
  const detail = query.dataUpdatedAt
    ? t('offline.lastUpdated', {
        time: formatTimeOrDay(new Date(query.dataUpdatedAt).toISOString())
      })
    : t(isUnreachable ? 'offline.checkConnection' : 'offline.tryAgain')

  function retry(): void {
    void query.refetch()
    void refetchFailedQueries()
  }

  return (
    <View
      role="alert"
      aria-live="polite"
      className="mx-5 my-1.5 flex-row items-center gap-3 rounded-card bg-primary p-3 pl-4">
      <Icon
        name={isUnreachable ? 'cloud-offline-outline' : 'warning-outline'}
        color="white"
        size={22}
      />
      <View className="flex-1">
        <AppText variant="label" color="white">
          {t(isUnreachable ? 'offline.title' : 'offline.loadFailed')}
        </AppText>
        <AppText variant="caption" color="onPrimaryMuted">
          {detail}
        </AppText>
      </View>
      <Button
        label={t('actions.retry')}
        variant="accent"
        size="small"
        isBusy={query.isFetching}
        onPress={retry}
      />
    </View>
  )
}
