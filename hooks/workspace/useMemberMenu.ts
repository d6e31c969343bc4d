import { useTranslation } from 'react-i18next'

import { WORKSPACE_ROLE_ICONS } from '@/constants/roles'
import { useWorkspace } from '@/hooks/account/useCurrentUser'
import { useApiWrite } from '@/hooks/common/useWrite'
import type { Schema } from '@/lib/api/types'
import { confirmAction, showActionMenu } from '@/lib/feedback'
import { formatPersonName } from '@/lib/text'
import { WORKSPACE_ROLES } from '@/server/src/rules/workspaces'

/** Returns a function that opens an admin's actions for one member. */
export function useMemberMenu(): (member: Schema<'Member'>) => void {
  const { t } = useTranslation('workspace')
  const { id, isOwner } = useWorkspace()
  const changeRole = useApiWrite('patch', '/workspaces/{id}/members/{userId}', {
    successMessage: t('roleChanged')
  })
  const removeMember = useApiWrite('delete', '/workspaces/{id}/members/{userId}', {
    successMessage: t('remove.done')
  })
  const transferOwnership = useApiWrite('put', '/workspaces/{id}/owner', {
    successMessage: t('transfer.done')
  })

  function confirmChange(change: 'remove' | 'transfer', name: string): Promise<boolean> {
    return confirmAction({
      title: t(`${change}.title`, { name }),
      message: t(`${change}.message`, { name }),
      confirmLabel: t(`${change}.action`),
      isDestructive: true
    })
  }

  return ({ user, role: currentRole, isInactive }) => {
    const userId = user.id
    const name = formatPersonName(user.name)
    const params = { id, userId }
    showActionMenu(name, [
      ...WORKSPACE_ROLES.map((role) => ({
        label: t(`roles.${role}.name`),
        icon: WORKSPACE_ROLE_ICONS[role],
        isSelected: role === currentRole,
        onPress: () => changeRole.run({ params, body: { role } })
      })),
      isOwner &&
        !isInactive && {
          label: t('transfer.action'),
          icon: 'ribbon-outline',
          onPress: async () => {
            if (await confirmChange('transfer', name))
              await transferOwnership.run({ params: { id }, body: { userId } })
          }
        },
      {
        label: t('remove.action'),
        icon: 'person-remove-outline',
        isDestructive: true,
        onPress: async () => {
          if (await confirmChange('remove', name)) await removeMember.run({ params })
        }
      }
    ])
  }
}
