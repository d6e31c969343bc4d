import { useState, type ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { Chip } from '@/components/common/Chip'
import { ChipRow } from '@/components/common/ChipRow'
import { QueryList } from '@/components/common/QueryList'
import { useApiList } from '@/hooks/common/useApiQuery'
import { useClearNotifications } from '@/hooks/notifications/useClearNotifications'
import { REQUEST_FILTERS, type RequestFilter } from '@/server/src/rules/roommates'

import { MatchCard } from './MatchCard'

const EMPTY_ICONS = {
  received: 'mail-open-outline',
  sent: 'paper-plane-outline',
  connected: 'chatbubbles-outline'
} as const

type RequestListProps = { onShowMatches?: () => void }

export function RequestList({ onShowMatches }: RequestListProps): ReactElement {
  const { t } = useTranslation('roommates')
  const [filter, setFilter] = useState<RequestFilter>('received')
  const requests = useApiList('/roommates/requests', { query: { filter } })
  useClearNotifications('/roommate-requests')
  return (
    <>
      <ChipRow>
        {REQUEST_FILTERS.map((option) => (
          <Chip
            key={option}
            label={t(`requests.${option}.label`)}
            isSelected={option === filter}
            onPress={() => setFilter(option)}
          />
        ))}
      </ChipRow>
      <QueryList
        query={requests}
        getKey={({ userId }) => userId}
        renderItem={(match) => <MatchCard match={match} />}
        skeleton="cards"
        gap={12}
        empty={{
          icon: EMPTY_ICONS[filter],
          title: t(`requests.${filter}.emptyTitle`),
          message: t(`requests.${filter}.emptyMessage`),
          action: onShowMatches && { label: t('requests.showMatches'), onPress: onShowMatches }
        }}
      />
    </>
  )
}
