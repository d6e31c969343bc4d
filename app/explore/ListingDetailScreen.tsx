import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { QueryView } from '@/components/common/QueryView'
import { Screen } from '@/components/common/Screen'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { ListingPage } from '@/components/explore/ListingPage'
import { ListingPageSkeleton } from '@/components/explore/ListingPageSkeleton'
import { useApiQuery } from '@/hooks/common/useApiQuery'
import { useExploreAction } from '@/hooks/explore/useExploreAction'
import { getErrorCode } from '@/lib/api/errors'
import type { ScreenProps } from '@/lib/navigation/routes'

export function ListingDetailScreen({ route }: ScreenProps<'ListingDetail'>): ReactElement {
  const { t } = useTranslation('explore')
  const query = useApiQuery('/properties/{id}', { params: { id: route.params.propertyId } })
  const exploreAction = useExploreAction()

  // The page and its skeleton run under the status bar, unlike the error states.
  if (query.isPending) return <ListingPageSkeleton />
  if (query.data && getErrorCode(query.error) !== 'not_found') {
    return <ListingPage property={query.data} query={query} />
  }
  return (
    <Screen>
      <ScreenHeader />
      <QueryView
        query={query}
        unavailable={{
          icon: 'search',
          title: t('detail.goneTitle'),
          message: t('detail.goneMessage'),
          action: exploreAction
        }}>
        {() => null}
      </QueryView>
    </Screen>
  )
}
