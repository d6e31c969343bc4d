import { useEffect, type ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { IconButton } from '@/components/common/IconButton'
import { QueryView } from '@/components/common/QueryView'
import { Screen } from '@/components/common/Screen'
import { ScreenBody } from '@/components/common/ScreenBody'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { ListingOverview } from '@/components/listings/ListingOverview'
import { ListingTools } from '@/components/listings/ListingTools'
import { ManageListingFooter } from '@/components/listings/ManageListingFooter'
import { PromotionCard } from '@/components/listings/PromotionCard'
import { StoredDraftNotice } from '@/components/listings/StoredDraftNotice'
import { VerifyIdNotice } from '@/components/listings/VerifyIdNotice'
import { usePermission } from '@/hooks/account/useCurrentUser'
import { useApiQuery } from '@/hooks/common/useApiQuery'
import { useListingActions } from '@/hooks/listings/useListingActions'
import { useClearNotifications } from '@/hooks/notifications/useClearNotifications'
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
  const isOutsider = !usePermission('read', listing?.workspaceId) && listing !== undefined
  const { openMenu } = useListingActions(navigation.goBack)
  useClearNotifications(`/manage/listings/${propertyId}`)

  // A former member can still follow a link here, and a published listing loads for anyone.
  useEffect(() => {
    if (isOutsider) navigation.replace('ListingDetail', { propertyId })
  }, [isOutsider, navigation, propertyId])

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
          <ScreenBody
            footer={canManage && <ManageListingFooter property={property} />}
            onRefresh={query.refetch}>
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
