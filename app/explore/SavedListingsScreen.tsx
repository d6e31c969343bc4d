import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { QueryList } from '@/components/common/QueryList'
import { Screen } from '@/components/common/Screen'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { ListingCardView } from '@/components/explore/ListingCardView'
import { useApiList } from '@/hooks/common/useApiQuery'
import { useExploreAction } from '@/hooks/explore/useExploreAction'

export function SavedListingsScreen(): ReactElement {
  const { t } = useTranslation('explore')
  const listings = useApiList('/me/saved-properties', {})
  const exploreAction = useExploreAction()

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
          action: exploreAction
        }}
      />
    </Screen>
  )
}
