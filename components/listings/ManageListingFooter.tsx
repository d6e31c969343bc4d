import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import { useListingActions } from '@/hooks/listings/useListingActions'
import type { Schema } from '@/lib/api/types'
import { listUnmetPropertyRequirements } from '@/lib/listings/requirements'

function isAwaitingPublication(property: Schema<'Property'>): boolean {
  const isReadyDraft =
    property.status === 'draft' &&
    !property.rejectReason &&
    listUnmetPropertyRequirements(property).length === 0
  return isReadyDraft || property.status === 'paused'
}

type ManageListingFooterProps = { property: Schema<'Property'> }

/** Edit and the status action. The likelier next step is the primary button. */
export function ManageListingFooter({ property }: ManageListingFooterProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const { getStatusAction, isChangingStatus } = useListingActions()
  const statusAction = getStatusAction(property)
  const isEditPrimary = !isAwaitingPublication(property)

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label={t('actions.edit')}
        icon="create-outline"
        variant={isEditPrimary ? 'primary' : 'secondary'}
        className="min-w-[40%] grow"
        onPress={() => navigation.navigate('ListingEditor', { propertyId: property.id })}
      />
      {statusAction && (
        <Button
          {...statusAction}
          variant={isEditPrimary ? 'secondary' : 'primary'}
          className="min-w-[40%] grow"
          isBusy={isChangingStatus}
        />
      )}
    </View>
  )
}
