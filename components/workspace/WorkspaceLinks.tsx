import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/common/ListRow'
import { useWorkspace } from '@/hooks/account/useCurrentUser'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import { useApiWrite } from '@/hooks/common/useWrite'
import { confirmAction } from '@/lib/feedback'

export function WorkspaceLinks(): ReactElement {
  const { t } = useTranslation('workspace')
  const navigation = useAppNavigation()
  const { id, name, isOwner } = useWorkspace()
  const leaveWorkspace = useApiWrite('delete', '/workspaces/{id}/membership', {
    onSuccess: () => navigation.popToTop()
  })

  async function confirmLeaving(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('leave.title', { name }),
      message: t('leave.message'),
      confirmLabel: t('leave.action'),
      isDestructive: true
    })
    if (isConfirmed) await leaveWorkspace.run({ params: { id } })
  }

  return (
    <View>
      <ListRow
        icon="flash-outline"
        title={t('links.templates')}
        onPress={() => navigation.navigate('Templates')}
      />
      <ListRow
        icon="help-circle-outline"
        title={t('links.faqs')}
        onPress={() => navigation.navigate('Faqs')}
      />
      <ListRow
        icon="time-outline"
        title={t('links.officeHours')}
        onPress={() => navigation.navigate('OfficeHours')}
      />
      {!isOwner && (
        <ListRow
          icon="exit-outline"
          tone="danger"
          title={t('leave.action')}
          onPress={confirmLeaving}
        />
      )}
    </View>
  )
}
