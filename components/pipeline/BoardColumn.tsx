import type { ReactElement } from 'react'

import { ActivityIndicator, View } from 'react-native'

import { FlashList } from '@shopify/flash-list'
import { clsx } from 'clsx'
import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { useRefreshControl } from '@/components/common/useRefreshControl'
import { STAGE_TONES } from '@/constants/stages'
import { colors, TONE_COLORS } from '@/constants/theme'
import { useApiList } from '@/hooks/common/useApiQuery'
import { invalidateQueries } from '@/lib/api/queryClient'
import type { Schema } from '@/lib/api/types'
import {
  COLUMN_PATH,
  COUNTS_PATH,
  getColumnRequest,
  type BoardRequest
} from '@/lib/pipeline/boardCache'
import type { Stage } from '@/server/src/rules/pipeline'

import { ColumnFailure } from './ColumnFailure'
import { ColumnPlaceholder } from './ColumnPlaceholder'

const BORDER_WIDTH = 2

/** The distance from a column's edge to its cards. */
export const CARD_INSET = 10

const DROP_STATE_CLASSES = {
  idle: 'border-surface bg-surface',
  allowed: 'border-dashed border-success bg-surface',
  accepting: 'border-dashed border-success bg-successSoft',
  refusing: 'border-dashed border-danger bg-dangerSoft'
}

export type DropState = keyof typeof DROP_STATE_CLASSES

type BoardColumnProps = {
  board: BoardRequest
  stage: Stage
  count: number
  width: number
  /** A column loads only once it is on screen or next to it. */
  isNearViewport: boolean
  dropState: DropState
  renderCard: (card: Schema<'InquiryCard'>) => ReactElement
}

export function BoardColumn({
  board,
  stage,
  count,
  width,
  isNearViewport,
  dropState,
  renderCard
}: BoardColumnProps): ReactElement {
  const { t } = useTranslation(['pipeline', 'common'])
  const query = useApiList(COLUMN_PATH, getColumnRequest(board, stage), {
    isEnabled: isNearViewport
  })
  const refreshControl = useRefreshControl(() => invalidateQueries([COLUMN_PATH, COUNTS_PATH]))
  const dotColor = colors[TONE_COLORS[STAGE_TONES[stage]].foreground]

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage()
  }

  return (
    <View
      role="group"
      aria-label={t(`stages.${stage}`)}
      className={clsx('overflow-hidden rounded-photo', DROP_STATE_CLASSES[dropState])}
      style={{ width, borderWidth: BORDER_WIDTH }}>
      <View className="flex-row items-center gap-2 px-3 pb-2.5 pt-3">
        <View className="h-2 w-2 rounded-full" style={{ backgroundColor: dotColor }} />
        <AppText role="heading" variant="bodyBold">
          {t(`stages.${stage}`)}
        </AppText>
        <AppText color="muted">{count}</AppText>
      </View>
      <FlashList
        data={query.items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <View className="pb-2.5">{renderCard(item)}</View>}
        ListEmptyComponent={<ColumnPlaceholder query={query} isKnownEmpty={count === 0} />}
        ListFooterComponent={
          query.isFetchingNextPage ? (
            <ActivityIndicator
              aria-label={t('common:loading')}
              color={colors.primary}
              className="py-4"
            />
          ) : query.isError && query.items.length > 0 ? (
            <ColumnFailure query={query} />
          ) : null
        }
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingHorizontal: CARD_INSET - BORDER_WIDTH }}
      />
    </View>
  )
}
