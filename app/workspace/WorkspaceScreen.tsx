import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { QueryList } from '@/components/common/QueryList'
import { Screen } from '@/components/common/Screen'
import { ScreenFooter } from '@/components/common/ScreenFooter'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { Section } from '@/components/common/Section'
import { EnterprisePrompt } from '@/components/workspace/EnterprisePrompt'
import { MemberRow } from '@/components/workspace/MemberRow'
import { PendingInvitations } from '@/components/workspace/PendingInvitations'
import { WorkspaceCard } from '@/components/workspace/WorkspaceCard'
import { WorkspaceLinks } from '@/components/workspace/WorkspaceLinks'
import { usePermission, useWorkspace } from '@/hooks/account/useCurrentUser'
import { useApiList } from '@/hooks/common/useApiQuery'
import { useClearNotifications } from '@/hooks/notifications/useClearNotifications'
import type { ScreenProps } from '@/lib/navigation/routes'

export function WorkspaceScreen({ navigation }: ScreenProps<'Workspace'>): ReactElement {
  const { t } = useTranslation('workspace')
  const { id, plan } = useWorkspace()
  const canManage = usePermission('manage')
  const members = useApiList('/workspaces/{id}/members', { params: { id } })
  const [isPromptOpen, setIsPromptOpen] = useState(false)
  useClearNotifications('/workspace')

  function startInvitation(): void {
    if (plan === 'enterprise') navigation.navigate('InviteMember')
    else setIsPromptOpen(true)
  }

  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      <QueryList
        query={members}
        skeleton="detail"
        getKey={({ user }) => user.id}
        renderItem={(member) => <MemberRow member={member} />}
        empty={{ icon: 'people-outline', title: t('empty.title'), message: t('empty.message') }}
        header={
          <View className="gap-4 pb-2">
            <WorkspaceCard />
            <WorkspaceLinks />
            {canManage && <PendingInvitations />}
            <Section title={t('members')} />
          </View>
        }
      />
      {canManage && (
        <ScreenFooter>
          <Button label={t('invite.title')} icon="person-add-outline" onPress={startInvitation} />
        </ScreenFooter>
      )}
      {isPromptOpen && <EnterprisePrompt onClose={() => setIsPromptOpen(false)} />}
    </Screen>
  )
}
