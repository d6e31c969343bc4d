import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Avatar } from '@/components/common/Avatar'
import type { EmptyStateProps } from '@/components/common/EmptyState'
import { ListRow } from '@/components/common/ListRow'
import { QueryList } from '@/components/common/QueryList'
import { Screen } from '@/components/common/Screen'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { SearchField } from '@/components/common/SearchField'
import { useWorkspace } from '@/hooks/account/useCurrentUser'
import { useApiList } from '@/hooks/common/useApiQuery'
import { useDebouncedValue } from '@/hooks/common/useDebouncedValue'
import type { Schema } from '@/lib/api/types'
import type { ScreenProps } from '@/lib/navigation/routes'
import { formatPersonName, joinDetails } from '@/lib/text'

export function ChooseBilledTenantScreen({
  navigation,
  route
}: ScreenProps<'ChooseBilledTenant'>): ReactElement {
  const { t } = useTranslation(['billing', 'leases'])
  const [typedText, setTypedText] = useState('')
  const searchText = useDebouncedValue(typedText.trim())
  const leases = useApiList(
    '/workspaces/{id}/tenants',
    { params: { id: useWorkspace().id }, query: { query: searchText || undefined } },
    { keepsPreviousData: true, isPersisted: !searchText }
  )

  const noMatch: EmptyStateProps = {
    icon: 'search',
    title: t('leases:tenants.noMatch.title'),
    message: t('tenants.noMatchMessage')
  }
  const noTenants: EmptyStateProps = {
    icon: 'people-outline',
    title: t('leases:tenants.empty.current.title'),
    message: t('tenants.emptyMessage'),
    action: { label: t('leases:invite.title'), onPress: () => navigation.replace('InviteTenant') }
  }

  function renderLease(lease: Schema<'LeaseSummary'>): ReactElement {
    const { id: leaseId, tenant, property, unitLabel } = lease
    const isSigned = lease.status !== 'invited'
    const openNextScreen = (): void => navigation.replace(route.params.nextScreen, { leaseId })
    return (
      <ListRow
        title={formatPersonName(tenant.name)}
        subtitle={joinDetails([
          !isSigned && t('leases:phases.unsigned'),
          unitLabel,
          property.title
        ])}
        leading={<Avatar name={tenant.name} url={tenant.avatarUrl} />}
        onPress={isSigned ? openNextScreen : undefined}
      />
    )
  }

  return (
    <Screen>
      <ScreenHeader leading="close" title={t('tenants.title')} />
      <View className="px-5 py-1">
        <SearchField placeholder={t('tenants.search')} onChangeText={setTypedText} />
      </View>
      <QueryList
        query={leases}
        skeleton="people"
        getKey={({ id }) => id}
        renderItem={renderLease}
        empty={searchText ? noMatch : noTenants}
      />
    </Screen>
  )
}
