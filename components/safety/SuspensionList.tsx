import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { Avatar } from '@/components/common/Avatar'
import { Button } from '@/components/common/Button'
import { ListRow } from '@/components/common/ListRow'
import { QueryList } from '@/components/common/QueryList'
import { useApiList } from '@/hooks/common/useApiQuery'
import { useApiWrite } from '@/hooks/common/useWrite'
import type { Schema } from '@/lib/api/types'
import { formatShortDate } from '@/lib/dates'
import { confirmAction } from '@/lib/feedback'
import { formatPersonName, joinDetails } from '@/lib/text'

export function SuspensionList(): ReactElement {
  const { t } = useTranslation('safety')
  const suspensions = useApiList('/moderation/suspensions', {})
  const lift = useApiWrite('delete', '/moderation/users/{id}/suspension', {
    successMessage: t('suspensions.done')
  })

  async function confirmLift({ id, name }: Schema<'UserSummary'>): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('suspensions.liftTitle', { name: formatPersonName(name) }),
      message: t('suspensions.liftMessage'),
      confirmLabel: t('suspensions.liftConfirm')
    })
    if (isConfirmed) await lift.run({ params: { id } })
  }

  return (
    <QueryList
      query={suspensions}
      skeleton="people"
      getKey={({ id }) => id}
      empty={{
        icon: 'shield-checkmark-outline',
        title: t('suspensions.emptyTitle'),
        message: t('suspensions.emptyMessage')
      }}
      renderItem={({ user, reason, createdAt }) => (
        <ListRow
          title={formatPersonName(user.name)}
          subtitle={joinDetails([formatShortDate(createdAt), reason])}
          leading={<Avatar name={user.name} url={user.avatarUrl} />}
          trailing={
            <Button
              label={t('suspensions.lift')}
              variant="secondary"
              size="small"
              onPress={() => confirmLift(user)}
            />
          }
        />
      )}
    />
  )
}
