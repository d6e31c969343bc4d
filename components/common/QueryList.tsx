import { useRef, type ReactElement } from 'react'
import { ActivityIndicator, View } from 'react-native'

import { useScrollToTop } from '@react-navigation/native'
import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { useTranslation } from 'react-i18next'

import { colors, SCREEN_GUTTER } from '@/constants/theme'
import type { ListQuery } from '@/hooks/common/useApiQuery'
import { useBottomInset } from '@/hooks/common/useBottomInset'

import { EmptyState, type EmptyStateProps } from './EmptyState'
import { QueryView } from './QueryView'
import type { SkeletonShape } from './skeletonBlocks'
import { useRefreshControl } from './useRefreshControl'

type QueryListProps<Item> = {
  query: ListQuery<Item>
  getKey: (item: Item) => string
  /** Rows are recycled, so they must keep no state of their own. */
  renderItem: (item: Item, index: number) => ReactElement
  empty: EmptyStateProps
  skeleton?: SkeletonShape
  /** Scrolls with the list, inside the gutter. */
  header?: ReactElement
  gap?: number
}

/** An infinite list with every loading state and pull to refresh. */
export function QueryList<Item>({
  query,
  getKey,
  renderItem,
  empty,
  skeleton = 'rows',
  header,
  gap = 0
}: QueryListProps<Item>): ReactElement {
  const { t } = useTranslation()
  const bottomInset = useBottomInset()
  const refreshControl = useRefreshControl(query.refetch)
  const list = useRef<FlashListRef<Item>>(null)
  useScrollToTop(list)

  async function loadNextPage(): Promise<void> {
    if (!query.hasNextPage || query.isFetchingNextPage) return
    // `fetchNextPage` would cancel a running refetch, and leave the loaded pages out of date.
    if (query.isFetching) await query.refetch({ cancelRefetch: false })
    await query.fetchNextPage()
  }

  return (
    <QueryView query={query} skeleton={skeleton}>
      {() => (
        <FlashList
          ref={list}
          data={query.items}
          keyExtractor={getKey}
          renderItem={({ item, index }) => (
            <View style={{ paddingBottom: gap }}>{renderItem(item, index)}</View>
          )}
          ListHeaderComponent={header}
          ListEmptyComponent={<EmptyState {...empty} />}
          ListFooterComponent={
            query.isFetchingNextPage ? (
              <ActivityIndicator
                aria-label={t('loading')}
                color={colors.primary}
                className="py-5"
              />
            ) : null
          }
          onEndReached={loadNextPage}
          onEndReachedThreshold={1}
          refreshControl={refreshControl}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{
            // Centres the empty state.
            flexGrow: Number(query.items.length === 0),
            paddingHorizontal: SCREEN_GUTTER,
            paddingTop: 8,
            paddingBottom: bottomInset + SCREEN_GUTTER
          }}
        />
      )}
    </QueryView>
  )
}
