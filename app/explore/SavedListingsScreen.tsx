import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { QueryList } from '@/components/common/QueryList'
import { Screen } from '@/components/common/Screen'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { ListingCardView } from '@/components/explore/ListingCardView'
import { useMode } from '@/hooks/account/useCurrentUser'
import { useApiList } from '@/hooks/common/useApiQuery'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'

export function SavedListingsScreen(): ReactElement {
  const { t } = useTranslation('explore')
  const navigation = useAppNavigation()
  const listings = useApiList('/me/saved-properties', {})
  const exploreAction = {
    label: t('saved.explore'),
    onPress: () => navigation.popTo('Tabs', { screen: 'Explore' })
  }
  const hasExploreTab = useMode() === 'renting'

  return (
    <Screen>
      <ScreenHeader title={t('saved.title')} />
      <QueryList
        query={listings}
        getKey={({ id }) => id}
        renderItem={(card) => <ListingCardView card={card} />}
        skeleton="photos"
        gap={24}
        empty={{
          icon: 'heart',
          title: t('saved.emptyTitle'),
          message: t('saved.emptyMessage'),
          action: hasExploreTab ? exploreAction : undefined
        }}
      />
    </Screen>
  )
}
