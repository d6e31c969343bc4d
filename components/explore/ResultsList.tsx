import type { ReactElement, ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { Icon } from '@/components/common/Icon'
import { QueryList } from '@/components/common/QueryList'
import { Screen } from '@/components/common/Screen'
import type { IconName } from '@/constants/icons'
import { useApiList, useApiQuery } from '@/hooks/common/useApiQuery'
import { useNoResults } from '@/hooks/explore/useNoResults'
import { formatResultCount } from '@/lib/explore/filters'
import { selectSort, toFiltersQuery, useSearchStore } from '@/lib/explore/searchStore'
import { showActionMenu } from '@/lib/feedback'
import { SEARCH_SORTS, type SearchSort } from '@/server/src/rules/search'

import { ListingCardView } from './ListingCardView'
import { QuickFilters } from './QuickFilters'
import { SearchHeader } from './SearchHeader'

const SORT_ICONS: Record<SearchSort, IconName> = {
  newest: 'time-outline',
  price_asc: 'trending-down',
  price_desc: 'trending-up'
}

type ResultsListProps = { viewSwitch: ReactNode }

export function ResultsList({ viewSwitch }: ResultsListProps): ReactElement {
  const { t } = useTranslation('explore')
  const search = useSearchStore()
  const filtersQuery = toFiltersQuery(search)
  const pageQuery = { ...filtersQuery, sort: search.sort }
  const listings = useApiList('/properties', { query: pageQuery })
  const total = useApiQuery('/properties/count', { query: filtersQuery })

  function refetch(): ReturnType<typeof listings.refetch> {
    void total.refetch()
    return listings.refetch()
  }
  const noResults = useNoResults(refetch)

  function chooseSort(): void {
    const actions = SEARCH_SORTS.map((sort) => ({
      label: t(`sort.${sort}`),
      icon: SORT_ICONS[sort],
      isSelected: sort === search.sort,
      onPress: () => selectSort(sort)
    }))
    showActionMenu(t('sort.title'), actions)
  }

  return (
    <Screen>
      <SearchHeader />
      <QuickFilters />
      <View className="flex-row items-center gap-3 px-5 pb-1 pt-2">
        <Pressable
          role="button"
          onPress={chooseSort}
          className="min-h-11 flex-1 justify-center active:opacity-70">
          <AppText variant="bodyBold" numberOfLines={1}>
            {total.data ? formatResultCount(total.data) : t('results.title')}
          </AppText>
          <View className="flex-row items-center gap-1">
            <AppText variant="caption" color="muted">
              {t(`sort.${search.sort}`)}
            </AppText>
            <Icon name="chevron-down" size={14} color="muted" />
          </View>
        </Pressable>
        {viewSwitch}
      </View>
      <QueryList
        // Another search starts at the top.
        key={JSON.stringify(pageQuery)}
        query={{ ...listings, refetch }}
        getKey={({ id }) => id}
        renderItem={(card) => <ListingCardView card={card} />}
        skeleton="photos"
        gap={24}
        empty={{ icon: 'search', ...noResults }}
      />
    </Screen>
  )
}
