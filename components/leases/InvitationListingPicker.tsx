import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { PageHeading } from '@/components/common/PageHeading'
import { QueryList } from '@/components/common/QueryList'
import { PropertySummaryRow } from '@/components/listings/PropertySummaryRow'
import { useWorkspace } from '@/hooks/account/useCurrentUser'
import { useApiList } from '@/hooks/common/useApiQuery'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'

type InvitationListingPickerProps = { onSelect: (propertyId: string) => void }

export function InvitationListingPicker({ onSelect }: InvitationListingPickerProps): ReactElement {
  const { t } = useTranslation('leases')
  const navigation = useAppNavigation()
  const properties = useApiList('/workspaces/{id}/properties', {
    params: { id: useWorkspace().id }
  })
  const header = (
    <View className="pb-5">
      <PageHeading title={t('invite.chooseListing')} subtitle={t('invite.chooseListingHint')} />
    </View>
  )

  return (
    <QueryList
      query={properties}
      getKey={({ id }) => id}
      gap={12}
      header={properties.items.length > 0 ? header : undefined}
      renderItem={(property) => (
        <PropertySummaryRow
          property={property}
          subtitle={t('invite.vacancy', {
            vacancyCount: property.vacancyCount,
            capacity: property.capacity
          })}
          onPress={() => onSelect(property.id)}
        />
      )}
      empty={{
        icon: 'business-outline',
        title: t('invite.noListings.title'),
        message: t('invite.noListings.message'),
        action: {
          label: t('invite.noListings.action'),
          onPress: () => navigation.navigate('ListingEditor')
        }
      }}
    />
  )
}
