import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { QueryList } from '@/components/common/QueryList'
import { useApiList } from '@/hooks/common/useApiQuery'

import { BillRow } from './BillRow'

type BillHistoryListProps = {
  /** Omitted for the user's own bills. */
  workspaceId?: string
  tab: 'settled' | 'bills'
}

export function BillHistoryList({ workspaceId, tab }: BillHistoryListProps): ReactElement {
  const { t } = useTranslation('billing')
  const query = { filter: tab === 'bills' ? 'all' : tab } as const
  const ownBills = useApiList('/me/bills', { query }, { isEnabled: !workspaceId })
  const workspaceBills = useApiList(
    '/workspaces/{id}/bills',
    { params: { id: workspaceId ?? '' }, query },
    { isEnabled: Boolean(workspaceId) }
  )
  return (
    <QueryList
      query={workspaceId ? workspaceBills : ownBills}
      getKey={({ id }) => id}
      renderItem={(bill) => <BillRow bill={bill} showsTenant={Boolean(workspaceId)} />}
      empty={{
        icon: 'receipt-outline',
        title: t('history.emptyTitle'),
        message: t(`history.empty.${tab}`)
      }}
    />
  )
}
