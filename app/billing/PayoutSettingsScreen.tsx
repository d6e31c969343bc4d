import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { PayoutForm } from '@/components/billing/PayoutForm'
import { QueryView } from '@/components/common/QueryView'
import { Screen } from '@/components/common/Screen'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { useWorkspace } from '@/hooks/account/useCurrentUser'
import { useApiQuery } from '@/hooks/common/useApiQuery'

export function PayoutSettingsScreen(): ReactElement {
  const { t } = useTranslation('billing')
  const { id } = useWorkspace()
  const query = useApiQuery(
    '/workspaces/{id}/payout-account',
    { params: { id } },
    { isPersisted: false }
  )
  return (
    <Screen>
      <ScreenHeader title={t('payout.title')} />
      <QueryView query={query} skeleton="form">
        {(account) => <PayoutForm workspaceId={id} account={account} />}
      </QueryView>
    </Screen>
  )
}
