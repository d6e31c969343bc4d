import type { ReactElement } from 'react'

import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { Button } from '@/components/common/Button'
import type { RetryableQuery } from '@/components/common/RetryBanner'

type ColumnFailureProps = { query: RetryableQuery }

export function ColumnFailure({ query }: ColumnFailureProps): ReactElement {
  const { t } = useTranslation(['pipeline', 'common'])
  return (
    <View className="items-center gap-2 px-3 py-6">
      <AppText variant="detail" color="muted" className="text-center">
        {t('board.columnFailed')}
      </AppText>
      <Button
        label={t('common:actions.retry')}
        icon="refresh"
        variant="white"
        size="small"
        isBusy={query.isFetching}
        onPress={() => void query.refetch()}
      />
    </View>
  )
}
