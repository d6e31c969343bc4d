import { useState, type ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { InboxRow } from '@/components/chat/InboxRow'
import type { EmptyStateProps } from '@/components/common/EmptyState'
import { QueryList } from '@/components/common/QueryList'
import { Screen } from '@/components/common/Screen'
import { SegmentedControl } from '@/components/common/SegmentedControl'
import { TabHeader } from '@/components/common/TabHeader'
import { NotificationsButton } from '@/components/notifications/NotificationsButton'
import { useInboxCounts, useInboxWorkspaceId } from '@/hooks/chat/useInboxCounts'
import { useApiList } from '@/hooks/common/useApiQuery'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'

export function InboxScreen(): ReactElement {
  const { t } = useTranslation(['chat', 'common'])
  const navigation = useAppNavigation()
  const workspaceId = useInboxWorkspaceId()
  const { flaggedCount } = useInboxCounts()
  const [filter, setFilter] = useState<'all' | 'flagged'>('all')
  const conversations = useApiList('/conversations', {
    query: { workspaceId, flaggedOnly: filter === 'flagged' }
  })

  const flaggedLabel = t('inbox.flagged')
  const filterOptions = [
    { value: 'all', label: t('inbox.all') },
    { value: 'flagged', label: flaggedCount ? `${flaggedLabel} · ${flaggedCount}` : flaggedLabel }
  ] as const

  function getEmptyState(): EmptyStateProps {
    if (filter === 'flagged') {
      return {
        icon: 'checkmark-done',
        title: t('inbox.noFlags.title'),
        message: t('inbox.noFlags.message'),
        action: { label: t('inbox.noFlags.action'), onPress: () => setFilter('all') }
      }
    }
    const audience = workspaceId ? 'staff' : 'renter'
    return {
      icon: 'chatbubbles-outline',
      title: t('inbox.empty.title'),
      message: t(`inbox.empty.${audience}Message`),
      action: {
        label: t(`inbox.empty.${audience}Action`),
        onPress: () => navigation.navigate('Tabs', { screen: workspaceId ? 'Listings' : 'Explore' })
      }
    }
  }

  return (
    <Screen>
      <TabHeader title={t('common:tabs.Inbox')}>
        <NotificationsButton />
      </TabHeader>
      {workspaceId ? (
        <SegmentedControl
          options={filterOptions}
          value={filter}
          onChange={setFilter}
          className="mx-5 mb-1"
        />
      ) : null}
      <QueryList
        query={conversations}
        skeleton="people"
        getKey={({ id }) => id}
        renderItem={(item) => <InboxRow item={item} />}
        empty={getEmptyState()}
      />
    </Screen>
  )
}
