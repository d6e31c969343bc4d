import { useTranslation } from 'react-i18next'

import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import { useApiWrite } from '@/hooks/common/useWrite'
import { useRequestNotificationPermission } from '@/hooks/notifications/useRequestNotificationPermission'
import { updateCachedItems } from '@/lib/api/listCache'
import { queryClient } from '@/lib/api/queryClient'
import type { Schema } from '@/lib/api/types'
import { confirmAction, showSuccessToast } from '@/lib/feedback'

type Match = Schema<'RoommateMatch'>

type ConnectionControls = {
  connect: () => void
  accept: () => void
  decline: () => void
  cancel: () => void
  openChat: () => void
  isConnecting: boolean
  isWithdrawing: boolean
}

function cacheMatch(match: Match): void {
  queryClient.setQueryData(['/roommates/matches/{id}', { params: { id: match.userId } }], match)
  updateCachedItems('/roommates/matches', (item) => (item.userId === match.userId ? match : item))
}

export function useConnection({ userId, name, connection }: Match): ConnectionControls {
  const { t } = useTranslation('roommates')
  const navigation = useAppNavigation()
  const requestNotificationPermission = useRequestNotificationPermission()
  const request = { params: { id: connection.requestId ?? '' } }

  function openThread(conversationId: string | null): void {
    if (conversationId) navigation.navigate('Thread', { conversationId })
  }

  // A request that crosses one from the other user comes back already accepted.
  function showResult(match: Match): void {
    cacheMatch(match)
    if (match.connection.status === 'connected') return openThread(match.connection.conversationId)
    showSuccessToast(t('connection.sent'))
    void requestNotificationPermission()
  }

  const send = useApiWrite('post', '/roommates/requests', { onSuccess: showResult })
  const accept = useApiWrite('post', '/roommates/requests/{id}/accept', { onSuccess: showResult })
  const decline = useApiWrite('post', '/roommates/requests/{id}/decline')
  const cancel = useApiWrite('delete', '/roommates/requests/{id}')

  function confirmWithdrawal(action: 'decline' | 'cancel'): Promise<boolean> {
    return confirmAction({
      title: t(`connection.${action}.title`, { name }),
      message: t(`connection.${action}.message`),
      confirmLabel: t(`connection.${action}.confirm`),
      isDestructive: true
    })
  }

  return {
    connect: () => send.run({ body: { userId } }),
    accept: () => accept.run(request),
    async decline() {
      if (await confirmWithdrawal('decline')) await decline.run(request)
    },
    async cancel() {
      if (await confirmWithdrawal('cancel')) await cancel.run(request)
    },
    openChat: () => openThread(connection.conversationId),
    isConnecting: send.isPending || accept.isPending,
    isWithdrawing: decline.isPending || cancel.isPending
  }
}
