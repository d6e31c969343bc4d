import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { usePermission } from '@/hooks/account/useCurrentUser'
import { useApiQuery } from '@/hooks/common/useApiQuery'
import { useApiWrite } from '@/hooks/common/useWrite'
import { queryClient } from '@/lib/api/queryClient'
import type { Schema } from '@/lib/api/types'
import { formatTimeAgo } from '@/lib/dates'

import { PromoteRow } from './PromoteRow'

type PromotionCardProps = { property: Schema<'Property'> }

export function PromotionCard({ property }: PromotionCardProps): ReactElement {
  const { t } = useTranslation('listings')
  const { id, workspaceId, promoted, status, vacancyCount } = property
  const canManage = usePermission('manage', workspaceId)
  const { data: activity } = useApiQuery(
    '/workspaces/{id}/partner-activity',
    { params: { id: workspaceId } },
    { isEnabled: promoted }
  )
  const update = useApiWrite('patch', '/properties/{id}', {
    onSuccess: (saved, { params }) =>
      queryClient.setQueryData(['/properties/{id}', { params }], saved)
  })

  function getFeedText(lastFetchedAt: string | null): string {
    if (status !== 'published' || vacancyCount === 0) return t('promote.whenListed')
    if (!lastFetchedAt) return t('promote.neverFetched')
    return t('promote.lastFetched', { time: formatTimeAgo(lastFetchedAt) })
  }

  return (
    <View className="rounded-card border border-border px-3.5 py-1">
      <PromoteRow
        value={update.isPending ? !promoted : promoted}
        isDisabled={!canManage}
        onChange={() => update.run({ params: { id }, body: { promoted: !promoted } })}
      />
      {promoted && activity && (
        <View className="border-t border-border py-2.5">
          <AppText variant="detail" color="muted">
            {getFeedText(activity.lastFetchedAt)}
          </AppText>
        </View>
      )}
    </View>
  )
}
