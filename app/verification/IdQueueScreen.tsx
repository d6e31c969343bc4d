import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { Avatar } from '@/components/common/Avatar'
import { ListRow } from '@/components/common/ListRow'
import { QueryList } from '@/components/common/QueryList'
import { Screen } from '@/components/common/Screen'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { useApiList } from '@/hooks/common/useApiQuery'
import { formatTimeAgo } from '@/lib/dates'
import type { ScreenProps } from '@/lib/navigation/routes'

export function IdQueueScreen({ navigation }: ScreenProps<'IdQueue'>): ReactElement {
  const { t } = useTranslation('verification')
  const submissions = useApiList('/moderation/id-submissions', {})
  return (
    <Screen>
      <ScreenHeader title={t('queue.title')} />
      <QueryList
        query={submissions}
        skeleton="people"
        getKey={({ id }) => id}
        renderItem={(submission) => (
          <ListRow
            leading={<Avatar name={submission.userName} />}
            title={submission.userName}
            subtitle={t('queue.sent', { time: formatTimeAgo(submission.createdAt) })}
            onPress={() => navigation.navigate('IdReview', { submission })}
          />
        )}
        empty={{
          icon: 'checkmark-done',
          title: t('queue.emptyTitle'),
          message: t('queue.emptyMessage')
        }}
      />
    </Screen>
  )
}
