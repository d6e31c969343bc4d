import { useTranslation } from 'react-i18next'

import { useApiWrite } from '@/hooks/common/useWrite'
import { updateCachedItems } from '@/lib/api/listCache'
import { queryClient } from '@/lib/api/queryClient'
import type { Schema } from '@/lib/api/types'
import { confirmAction } from '@/lib/feedback'
import { playSuccessHaptic } from '@/lib/haptics'

type Community = Schema<'Community'>

type Membership = {
  /** Resolves to true when the user is a member. */
  join: () => Promise<boolean>
  leave: () => Promise<void>
  isPending: boolean
}

function cacheCommunity(community: Community): void {
  queryClient.setQueryData(
    ['/communities/{id}', { params: { id: community.id } }],
    (detail?: Schema<'CommunityDetail'>) => detail && { ...detail, ...community }
  )
  updateCachedItems('/communities', (item) => (item.id === community.id ? community : item))
}

export function useMembership({ id, name }: Community): Membership {
  const { t } = useTranslation('communities')
  const options = {
    onSuccess: cacheCommunity,
    invalidates: ['/communities', '/communities/{id}'] as const
  }
  const join = useApiWrite('put', '/communities/{id}/membership', options)
  const leave = useApiWrite('delete', '/communities/{id}/membership', options)

  return {
    async join() {
      const isJoined = (await join.run({ params: { id } })) !== undefined
      if (isJoined) playSuccessHaptic()
      return isJoined
    },
    async leave() {
      const isConfirmed = await confirmAction({
        title: t('leave.title', { name }),
        message: t('leave.message'),
        confirmLabel: t('leave.confirm'),
        isDestructive: true
      })
      if (isConfirmed) await leave.run({ params: { id } })
    },
    isPending: join.isPending || leave.isPending
  }
}
