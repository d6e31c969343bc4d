import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { Badge } from '@/components/common/Badge'
import { Button } from '@/components/common/Button'
import { Card } from '@/components/common/Card'
import { useCurrentUser, usePermission, useWorkspace } from '@/hooks/account/useCurrentUser'
import { showActionMenu, type MenuAction } from '@/lib/feedback'
import { selectWorkspace } from '@/lib/stores/session'

import { WorkspaceNameSheet } from './WorkspaceNameSheet'

export function WorkspaceCard(): ReactElement {
  const { t } = useTranslation('workspace')
  const { workspaces } = useCurrentUser()
  const workspace = useWorkspace()
  const canManage = usePermission('manage')
  const [openSheet, setOpenSheet] = useState<'rename' | 'create'>()

  function openSwitcher(): void {
    const choices = workspaces.map(({ id, name }): MenuAction => ({
      label: name,
      icon: 'briefcase-outline',
      isSelected: id === workspace.id,
      onPress: () => selectWorkspace(id)
    }))
    showActionMenu(t('switchTitle'), [
      ...choices,
      { label: t('create'), icon: 'add', onPress: () => setOpenSheet('create') }
    ])
  }

  return (
    <Card variant="dark" className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <AppText variant="detail" color="onPrimaryMuted">
          {t('yourRole', { role: t(workspace.isOwner ? 'owner' : `roles.${workspace.role}.name`) })}
        </AppText>
        <Badge label={t(`plans.${workspace.plan}`)} tone="warning" />
      </View>
      <AppText variant="heading" color="white">
        {workspace.name}
      </AppText>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('switch')}
          icon="swap-horizontal"
          variant="onDark"
          size="small"
          className="grow"
          onPress={openSwitcher}
        />
        {canManage && (
          <Button
            label={t('rename')}
            icon="create-outline"
            variant="onDark"
            size="small"
            className="grow"
            onPress={() => setOpenSheet('rename')}
          />
        )}
      </View>
      {openSheet && (
        <WorkspaceNameSheet
          workspace={openSheet === 'rename' ? workspace : undefined}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
    </Card>
  )
}
