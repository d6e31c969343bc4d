import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Avatar } from '@/components/common/Avatar'
import { Badge } from '@/components/common/Badge'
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
  const { t } = useTranslation('billing')
  const [searchText, setSearchText] = useState('')
  const query = { query: useDebouncedValue(searchText.trim()) || undefined }
  const leases = useApiList(
    '/workspaces/{id}/tenants',
    { params: { id: useWorkspace().id }, query },
    { keepsPreviousData: true }
  )

  function renderLease(lease: Schema<'LeaseSummary'>): ReactElement {
    const { id: leaseId, tenant, property, unitLabel } = lease
    const isSigned = lease.status !== 'invited'
    const openNextScreen = (): void => navigation.replace(route.params.nextScreen, { leaseId })
    return (
      <ListRow
        title={formatPersonName(tenant.name)}
        subtitle={joinDetails([unitLabel, property.title])}
        leading={<Avatar name={tenant.name} url={tenant.avatarUrl} />}
        trailing={isSigned ? undefined : <Badge label={t('tenants.unsigned')} />}
        onPress={isSigned ? openNextScreen : undefined}
      />
    )
  }

  return (
    <Screen>
      <ScreenHeader leading="close" title={t('tenants.title')} />
      <View className="px-5 py-1">
        <SearchField placeholder={t('tenants.search')} onChangeText={setSearchText} />
      </View>
      <QueryList
        query={leases}
        getKey={({ id }) => id}
        renderItem={renderLease}
        empty={{
          icon: 'people-outline',
          title: t('tenants.emptyTitle'),
          message: t('tenants.emptyMessage'),
          action: { label: t('tenants.invite'), onPress: () => navigation.replace('InviteTenant') }
        }}
      />
    </Screen>
  )
}
