import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { getErrorCode } from '@/lib/api/errors'

import { EmptyState, type EmptyStateProps } from './EmptyState'
import { RetryBanner, type RetryableQuery } from './RetryBanner'
import { Skeleton } from './Skeleton'
import type { SkeletonShape } from './skeletonBlocks'

type QueryViewProps<Data> = {
  query: RetryableQuery & { data: Data | undefined }
  skeleton?: SkeletonShape
  /** Replaces the default state for a record that is gone or off limits. */
  unavailable?: EmptyStateProps
  children: (data: Data) => ReactNode
}

/** Draws a query's loading, failed, offline and not-found states; the last data stays visible. */
export function QueryView<Data>({
  query,
  skeleton = 'detail',
  unavailable,
  children
}: QueryViewProps<Data>): ReactElement {
  const { t } = useTranslation()
  const errorCode = query.error && getErrorCode(query.error)

  if (errorCode === 'not_found' || errorCode === 'forbidden') {
    return (
      <View className="flex-1 px-5 pb-16">
        <EmptyState
          icon="help"
          title={t('unavailable.title')}
          message={t('unavailable.message')}
          {...unavailable}
        />
      </View>
    )
  }
  return (
    <>
      <RetryBanner query={query} />
      {query.data !== undefined ? (
        children(query.data)
      ) : (
        <View className="flex-1 overflow-hidden px-5 pb-16">
          {errorCode ? (
            <EmptyState
              icon={errorCode === 'offline' ? 'cloud-offline-outline' : 'warning-outline'}
              title={t('offline.emptyTitle')}
              message={t('offline.emptyMessage')}
            />
          ) : (
            <Skeleton shape={skeleton} />
          )}
        </View>
      )}
    </>
  )
}
