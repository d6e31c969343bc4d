import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { QueryList } from '@/components/common/QueryList'
import { Screen } from '@/components/common/Screen'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { PropertySummaryRow } from '@/components/listings/PropertySummaryRow'
import { useApiList } from '@/hooks/common/useApiQuery'
import { formatTimeAgo } from '@/lib/dates'
import type { ScreenProps } from '@/lib/navigation/routes'
import { joinDetails } from '@/lib/text'

export function ListingQueueScreen({ navigation }: ScreenProps<'ListingQueue'>): ReactElement {
  const { t } = useTranslation('listings')
  const properties = useApiList('/moderation/properties', {})
  return (
    <Screen>
      <ScreenHeader title={t('queue.title')} />
      <QueryList
        query={properties}
        getKey={({ id }) => id}
        renderItem={(property) => (
          <PropertySummaryRow
            property={property}
            subtitle={joinDetails([
              property.ownerName,
              property.cityName,
              formatTimeAgo(property.submittedAt)
            ])}
            onPress={() => navigation.navigate('ListingReview', { propertyId: property.id })}
          />
        )}
        empty={{
          icon: 'checkmark-done',
          title: t('queue.emptyTitle'),
          message: t('queue.emptyMessage')
        }}
      />
    </Screen>
  )
}
