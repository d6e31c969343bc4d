import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Chip } from '@/components/common/Chip'
import { ChipRow } from '@/components/common/ChipRow'
import { IconButton } from '@/components/common/IconButton'
import { Screen } from '@/components/common/Screen'
import { SearchField } from '@/components/common/SearchField'
import { TabHeader } from '@/components/common/TabHeader'
import { InvitationList } from '@/components/leases/InvitationList'
import { TenantList } from '@/components/leases/TenantList'
import { usePermission, useWorkspace } from '@/hooks/account/useCurrentUser'
import { useApiQuery } from '@/hooks/common/useApiQuery'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import { useDebouncedValue } from '@/hooks/common/useDebouncedValue'

const LIST_NAMES = ['current', 'invited', 'unsigned', 'ending', 'past'] as const

export function TenantsScreen(): ReactElement {
  const { t } = useTranslation(['leases', 'common'])
  const navigation = useAppNavigation()
  const [listName, setListName] = useState<(typeof LIST_NAMES)[number]>('current')
  const [typedText, setTypedText] = useState('')
  const searchText = useDebouncedValue(typedText.trim())
  const { data: counts } = useApiQuery('/workspaces/{id}/tenant-counts', {
    params: { id: useWorkspace().id }
  })
  const countsByList = {
    current: counts?.currentCount,
    invited: counts?.invitationCount,
    unsigned: counts?.unsignedCount,
    ending: counts?.endingCount,
    past: undefined
  }
  const inviteAction = usePermission('manage')
    ? { label: t('invite.title'), onPress: () => navigation.navigate('InviteTenant') }
    : undefined

  function changeSearchText(text: string): void {
    setTypedText(text)
    // Invitations have no name to search by.
    if (text && listName === 'invited') setListName('current')
  }

  return (
    <Screen>
      <TabHeader title={t('common:tabs.Tenants')}>
        {inviteAction && <IconButton variant="primary" icon="add" {...inviteAction} />}
      </TabHeader>
      <View className="px-5 pb-2">
        <SearchField placeholder={t('tenants.search')} onChangeText={changeSearchText} />
      </View>
      <ChipRow>
        {LIST_NAMES.map((name) => (
          <Chip
            key={name}
            label={[t(`tenants.lists.${name}`), countsByList[name]].filter(Boolean).join(' ')}
            isSelected={name === listName}
            onPress={() => setListName(name)}
          />
        ))}
      </ChipRow>
      {listName === 'invited' ? (
        <InvitationList inviteAction={inviteAction} />
      ) : (
        <TenantList
          key={listName}
          filter={listName}
          searchText={searchText}
          inviteAction={inviteAction}
        />
      )}
    </Screen>
  )
}
