import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { QueryView } from '@/components/common/QueryView'
import { Screen } from '@/components/common/Screen'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { AddSlotButton } from '@/components/pipeline/AddSlotButton'
import { StaffSlotList } from '@/components/pipeline/StaffSlotList'
import { useApiQuery } from '@/hooks/common/useApiQuery'
import type { ScreenProps } from '@/lib/navigation/routes'

export function ViewingSlotsScreen({
  navigation,
  route
}: ScreenProps<'ViewingSlots'>): ReactElement {
  const { t } = useTranslation('pipeline')
  const { propertyId } = route.params
  const query = useApiQuery('/properties/{id}', { params: { id: propertyId } })
  const property = query.data
  const addSlot = (): void => navigation.navigate('NewViewingSlot', { propertyId })

  return (
    <Screen>
      <ScreenHeader
        title={t('slots.title')}
        trailing={
          property && <AddSlotButton workspaceId={property.workspaceId} onPress={addSlot} />
        }
      />
      {property ? (
        <>
          <AppText variant="heading" numberOfLines={2} className="px-5 pt-1">
            {property.title}
          </AppText>
          <StaffSlotList
            workspaceId={property.workspaceId}
            propertyId={propertyId}
            onAdd={addSlot}
          />
        </>
      ) : (
        <QueryView query={query} skeleton="cards">
          {() => null}
        </QueryView>
      )}
    </Screen>
  )
}
