import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/common/ListRow'
import { useCurrentUser } from '@/hooks/account/useCurrentUser'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import { useApiWrite } from '@/hooks/common/useWrite'
import { useSessionStore } from '@/lib/stores/session'
import { SIGN_UP_ROLES } from '@/server/src/rules/accounts'

const ROLE_ICONS = { renter: 'key-outline', landlord: 'business-outline' } as const

/** Offers whichever of the renter and landlord roles the user lacks. */
export function AddRoleRows(): ReactElement {
  const { t } = useTranslation('account')
  const navigation = useAppNavigation()
  const { roles } = useCurrentUser()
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

  return (
    <>
      {SIGN_UP_ROLES.filter((role) => !roles.includes(role)).map((role) => (
        <ListRow
          key={role}
          icon={ROLE_ICONS[role]}
          tone="warning"
          title={t(`addRole.${role}.title`)}
          subtitle={t(`addRole.${role}.subtitle`)}
          onPress={() => addRole.run({ body: { role } })}
        />
      ))}
    </>
  )
}
