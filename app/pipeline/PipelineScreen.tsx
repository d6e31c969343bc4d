import { useState, type ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { EmptyState, type EmptyStateProps } from '@/components/common/EmptyState'
import { IconButton } from '@/components/common/IconButton'
import { QueryView } from '@/components/common/QueryView'
import { Screen } from '@/components/common/Screen'
import { ScreenBody } from '@/components/common/ScreenBody'
import { TabHeader } from '@/components/common/TabHeader'
import { Board } from '@/components/pipeline/Board'
import { BoardFilterSheet } from '@/components/pipeline/BoardFilterSheet'
import { usePermission, useWorkspace } from '@/hooks/account/useCurrentUser'
import { useApiQuery } from '@/hooks/common/useApiQuery'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import { invalidateQueries } from '@/lib/api/queryClient'
import { COLUMN_PATH, COUNTS_PATH, type BoardFilter } from '@/lib/pipeline/boardCache'

function refetchBoard(): Promise<void> {
  return invalidateQueries([COUNTS_PATH, COLUMN_PATH])
}

export function PipelineScreen(): ReactElement {
  const { t } = useTranslation(['pipeline', 'common'])
  const navigation = useAppNavigation()
  const canReadAll = usePermission('readAll')
  const [filter, setFilter] = useState<BoardFilter>({})
  const [isFilterOpen, setIsFilterOpen] = useState(false)
  const board = { params: { id: useWorkspace().id }, query: filter }
  const countsQuery = useApiQuery(COUNTS_PATH, board, { keepsPreviousData: true })
  const filterCount = Object.values(filter).filter(Boolean).length

  const emptyState: Omit<EmptyStateProps, 'icon'> =
    filterCount > 0
      ? {
          title: t('board.noMatchTitle'),
          message: t('board.noMatchMessage'),
          action: { label: t('board.clearFilters'), onPress: () => setFilter({}) }
        }
      : {
          title: t('board.emptyTitle'),
          message: t(canReadAll ? 'board.emptyMessage' : 'board.emptyAgentMessage'),
          action: {
            label: t('board.emptyAction'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Listings' })
          }
        }

  return (
    <Screen>
      <TabHeader title={t('common:tabs.Pipeline')}>
        <IconButton
          icon="calendar-outline"
          label={t('slots.upcomingTitle')}
          onPress={() => navigation.navigate('UpcomingViewings')}
        />
        <IconButton
          icon="funnel-outline"
          label={t('board.filter')}
          variant={filterCount > 0 ? 'primary' : 'surface'}
          badgeCount={filterCount}
          onPress={() => setIsFilterOpen(true)}
        />
      </TabHeader>
      <QueryView query={{ ...countsQuery, refetch: refetchBoard }} skeleton="board">
        {(counts) =>
          Object.values(counts).some((count) => count > 0) ? (
            <Board board={board} fallbackCounts={counts} />
          ) : (
            <ScreenBody onRefresh={refetchBoard}>
              <EmptyState icon="albums-outline" {...emptyState} />
            </ScreenBody>
          )
        }
      </QueryView>
      {isFilterOpen && (
        <BoardFilterSheet
          filter={filter}
          onChange={setFilter}
          onClose={() => setIsFilterOpen(false)}
        />
      )}
    </Screen>
  )
}
