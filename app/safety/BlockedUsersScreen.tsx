import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { Avatar } from '@/components/common/Avatar'
import { Button } from '@/components/common/Button'
import { ListRow } from '@/components/common/ListRow'
import { QueryList } from '@/components/common/QueryList'
import { Screen } from '@/components/common/Screen'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { useApiList } from '@/hooks/common/useApiQuery'
import { useApiWrite } from '@/hooks/common/useWrite'
import type { Schema } from '@/lib/api/types'
import { confirmAction } from '@/lib/feedback'
import { formatPersonName } from '@/lib/text'

export function BlockedUsersScreen(): ReactElement {
  const { t } = useTranslation('safety')
  const blockedUsers = useApiList('/me/blocks', {})
  const unblock = useApiWrite('delete', '/me/blocks/{id}', { successMessage: t('blocked.done') })

  async function confirmUnblock({ id, name }: Schema<'UserSummary'>): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('blocked.unblockTitle', { name: formatPersonName(name) }),
      message: t('blocked.unblockMessage'),
      confirmLabel: t('blocked.unblock')
    })
    if (isConfirmed) await unblock.run({ params: { id } })
  }

  return (
    <Screen>
      <ScreenHeader title={t('blocked.title')} />
      <QueryList
        query={blockedUsers}
        skeleton="people"
        getKey={({ id }) => id}
        header={
          blockedUsers.items.length > 0 ? (
            <AppText color="muted" className="pb-2">
              {t('blocked.intro')}
            </AppText>
          ) : undefined
        }
        empty={{
          icon: 'shield-checkmark-outline',
          title: t('blocked.emptyTitle'),
          message: t('blocked.emptyMessage')
        }}
        renderItem={(user) => (
          <ListRow
            title={formatPersonName(user.name)}
            leading={<Avatar name={user.name} url={user.avatarUrl} />}
            trailing={
              <Button
                label={t('blocked.unblock')}
                variant="secondary"
                size="small"
                onPress={() => confirmUnblock(user)}
              />
            }
          />
        )}
      />
    </Screen>
  )
}
