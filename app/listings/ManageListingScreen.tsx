import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { IconButton } from '@/components/common/IconButton'
import { QueryView } from '@/components/common/QueryView'
import { Screen } from '@/components/common/Screen'
import { ScreenBody } from '@/components/common/ScreenBody'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { ListingOverview } from '@/components/listings/ListingOverview'
import { ListingTools } from '@/components/listings/ListingTools'
import { PromotionCard } from '@/components/listings/PromotionCard'
import { StoredDraftNotice } from '@/components/listings/StoredDraftNotice'
import { VerifyIdNotice } from '@/components/listings/VerifyIdNotice'
import { usePermission } from '@/hooks/account/useCurrentUser'
import { useApiQuery } from '@/hooks/common/useApiQuery'
import { useListingActions } from '@/hooks/listings/useListingActions'
import type { ScreenProps } from '@/lib/navigation/routes'

export function ManageListingScreen({
  navigation,
  route
}: ScreenProps<'ManageListing'>): ReactElement {
  const { t } = useTranslation(['listings', 'common'])
  const { propertyId } = route.params
  const query = useApiQuery('/properties/{id}', { params: { id: propertyId } })
  const listing = query.data
  const canManage = usePermission('manage', listing?.workspaceId) && listing !== undefined
  const { getStatusAction, isChangingStatus, openMenu } = useListingActions(navigation.goBack)
  const statusAction = listing && getStatusAction(listing)
  const isEditPrimary = listing?.status === 'published' || listing?.status === 'review'

  const footer = canManage && (
    <View className="flex-row gap-2">
      <Button
        label={t('common:actions.edit')}
        icon="create-outline"
        variant={isEditPrimary ? 'primary' : 'secondary'}
        className="flex-1"
        onPress={() => navigation.navigate('ListingEditor', { propertyId })}
      />
      {statusAction && (
        <Button
          {...statusAction}
          variant={isEditPrimary ? 'secondary' : 'primary'}
          className="flex-1"
          isBusy={isChangingStatus}
        />
      )}
    </View>
  )

  return (
    <Screen>
      <ScreenHeader
        title={t('manage.title')}
        trailing={
          canManage && (
            <IconButton
              icon="ellipsis-horizontal"
              label={t('common:actions.more')}
              onPress={() => openMenu(listing)}
            />
          )
        }
      />
      <QueryView query={query}>
        {(property) => (
          <ScreenBody footer={footer} onRefresh={query.refetch}>
            <ListingOverview property={property} />
            <StoredDraftNotice workspaceId={property.workspaceId} propertyId={propertyId} />
            <VerifyIdNotice workspaceId={property.workspaceId} />
            <PromotionCard property={property} />
            <ListingTools property={property} />
          </ScreenBody>
        )}
      </QueryView>
    </Screen>
  )
}
