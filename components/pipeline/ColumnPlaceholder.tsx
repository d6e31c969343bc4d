import type { ReactElement } from 'react'

import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { Icon } from '@/components/common/Icon'
import type { RetryableQuery } from '@/components/common/RetryBanner'

import { ColumnFailure } from './ColumnFailure'

type ColumnPlaceholderProps = {
  query: RetryableQuery & { data: unknown }
  /** True when the board's counts already say that the column has no cards. */
  isKnownEmpty: boolean
}

/** What a column shows in place of cards: a failure, a skeleton, or that it is empty. */
export function ColumnPlaceholder({ query, isKnownEmpty }: ColumnPlaceholderProps): ReactElement {
  const { t } = useTranslation(['pipeline', 'common'])
  if (!isKnownEmpty && query.error) return <ColumnFailure query={query} />
  if (!isKnownEmpty && (query.data === undefined || query.isFetching)) {
    return (
      <View role="progressbar" aria-label={t('common:loading')} className="gap-2.5">
        <View className="h-32 rounded-card bg-white" />
        <View className="h-32 rounded-card bg-white/60" />
      </View>
    )
  }
  return (
    <View className="items-center gap-2 px-3 pt-16">
      <Icon name="albums-outline" size={30} color="inputBorder" />
      <AppText variant="detail" color="muted" className="text-center">
        {t('board.columnEmpty')}
      </AppText>
    </View>
  )
}
