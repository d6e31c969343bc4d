import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { QueryView } from '@/components/common/QueryView'
import { Screen } from '@/components/common/Screen'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { ListingPage } from '@/components/explore/ListingPage'
import { useApiQuery } from '@/hooks/common/useApiQuery'
import { getErrorCode } from '@/lib/api/errors'
import type { ScreenProps } from '@/lib/navigation/routes'

export function ListingDetailScreen({ route }: ScreenProps<'ListingDetail'>): ReactElement {
  const { t } = useTranslation('explore')
  const query = useApiQuery('/properties/{id}', { params: { id: route.params.propertyId } })

  // The loaded page runs under the status bar, so it replaces the frame of the other states.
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
          message: t('detail.goneMessage')
        }}>
        {() => null}
      </QueryView>
    </Screen>
  )
}
