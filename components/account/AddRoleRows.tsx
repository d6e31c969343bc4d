import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/common/ListRow'
import { SIGN_UP_ROLE_ICONS } from '@/constants/roles'
import { useCurrentUser } from '@/hooks/account/useCurrentUser'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import { useApiWrite } from '@/hooks/common/useWrite'
import { confirmAction } from '@/lib/feedback'
import { useSessionStore } from '@/lib/stores/session'
import { SIGN_UP_ROLES } from '@/server/src/rules/accounts'

/** Offers each role that the user lacks. A landlord with no workspace is offered a new one. */
export function AddRoleRows(): ReactElement {
  const { t } = useTranslation('account')
  const navigation = useAppNavigation()
  const { roles, workspaces } = useCurrentUser()
  const offeredRoles = SIGN_UP_ROLES.filter(
    (role) => !roles.includes(role) || (role === 'landlord' && workspaces.length === 0)
  )
  const addRole = useApiWrite('post', '/me/roles', {
    successMessage: t('addRole.done'),
    onSuccess: (user, { body }) => {
      navigation.popToTop()
      useSessionStore.setState({
        user,
        preferredMode: body.role === 'renter' ? 'renting' : 'managing'
      })
    }
  })

  async function confirmRole(role: (typeof SIGN_UP_ROLES)[number]): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t(`addRole.${role}.title`),
      message: t(`addRole.${role}.message`),
      confirmLabel: t('addRole.confirm')
    })
    if (isConfirmed) await addRole.run({ body: { role } })
  }

  return (
    <>
      {offeredRoles.map((role) => (
        <ListRow
          key={role}
          icon={SIGN_UP_ROLE_ICONS[role]}
          tone="warning"
          title={t(`addRole.${role}.title`)}
          subtitle={t(`addRole.${role}.subtitle`)}
          onPress={() => confirmRole(role)}
        />
      ))}
    </>
  )
}
