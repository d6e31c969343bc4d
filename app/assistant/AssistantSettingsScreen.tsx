import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { AssistantOverview } from '@/components/assistant/AssistantOverview'
import { AssistantPropertyRow } from '@/components/assistant/AssistantPropertyRow'
import { QueryList } from '@/components/common/QueryList'
import { Screen } from '@/components/common/Screen'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { usePermission, useWorkspace } from '@/hooks/account/useCurrentUser'
import { useApiList } from '@/hooks/common/useApiQuery'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'

export function AssistantSettingsScreen(): ReactElement {
  const { t } = useTranslation(['assistant', 'listings'])
  const navigation = useAppNavigation()
  const canManage = usePermission('manage')
  const { id } = useWorkspace()
  const properties = useApiList('/workspaces/{id}/assistant-properties', { params: { id } })

  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      <QueryList
        query={properties}
        skeleton="detail"
        header={<AssistantOverview />}
        getKey={(property) => property.id}
        renderItem={(property) => <AssistantPropertyRow property={property} />}
        empty={{
          icon: 'sparkles-outline',
          title: t('settings.emptyTitle'),
          message: t('settings.emptyMessage'),
          action: canManage
            ? {
                label: t('listings:editor.newTitle'),
                onPress: () => navigation.navigate('ListingEditor')
              }
            : undefined
        }}
      />
    </Screen>
  )
}
