import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/common/ListRow'
import { usePermission } from '@/hooks/account/useCurrentUser'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import { useShareListing } from '@/hooks/explore/useShareListing'
import type { Schema } from '@/lib/api/types'
import { selectWorkspace } from '@/lib/stores/session'

type ListingToolsProps = { property: Schema<'Property'> }

export function ListingTools({ property }: ListingToolsProps): ReactElement {
  const { t } = useTranslation(['listings', 'common'])
  const navigation = useAppNavigation()
  const shareListing = useShareListing(property)
  const { id: propertyId, workspaceId } = property
  const canManage = usePermission('manage', workspaceId)

  // These screens work in the selected workspace, and a link can open a listing of another one.
  function openTool(name: 'ViewingSlots' | 'InviteTenant' | 'Faqs'): void {
    selectWorkspace(workspaceId)
    navigation.navigate(name, { propertyId })
  }

  return (
    <View>
      <ListRow
        icon="calendar-outline"
        title={t('manage.viewingSlots')}
        subtitle={t('manage.viewingSlotsHint')}
        onPress={() => openTool('ViewingSlots')}
      />
      {canManage && (
        <ListRow
          icon="person-add-outline"
          title={t('manage.inviteTenant')}
          subtitle={t('manage.inviteTenantHint')}
          onPress={() => openTool('InviteTenant')}
        />
      )}
      <ListRow
        icon="sparkles-outline"
        title={t('manage.faqs')}
        subtitle={t(property.aiEnabled ? 'manage.assistantOn' : 'manage.assistantOff')}
        onPress={() => openTool('Faqs')}
      />
      <ListRow
        icon="eye-outline"
        title={t('manage.preview')}
        onPress={() => navigation.navigate('ListingDetail', { propertyId })}
      />
      {property.status === 'published' && (
        <ListRow icon="share-outline" title={t('common:actions.share')} onPress={shareListing} />
      )}
    </View>
  )
}
