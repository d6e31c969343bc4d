import type { TFunction } from 'i18next'
import { useTranslation } from 'react-i18next'

import { useWrite } from '@/hooks/common/useWrite'
import { callApi } from '@/lib/api/client'
import { queryClient } from '@/lib/api/queryClient'
import type { Schema } from '@/lib/api/types'
import { confirmAction, showSuccessToast, type MenuAction } from '@/lib/feedback'
import { formatPersonName } from '@/lib/text'
import { isStageBefore, listMoveTargets, type Stage } from '@/server/src/rules/pipeline'
import type { WorkspaceRole } from '@/server/src/rules/workspaces'

type Card = Schema<'InquiryCard'>
type Move = { card: Card; toStage: Stage }

type InquiryMoves = {
  /** Declining asks for confirmation first. */
  moveCard: (card: Card, toStage: Stage) => Promise<void>
  listMoveActions: (card: Card, role: WorkspaceRole) => MenuAction[]
  isPending: boolean
}

type MoveListeners = { onStart?: (move: Move) => void; onRefused?: (move: Move) => void }

export function getForwardMoveLabel(t: TFunction<'pipeline'>, toStage: Stage): string {
  if (toStage === 'moved_in') return t('move.toMovedIn')
  return t('move.to', { stage: t(`stages.${toStage}`) })
}

export function useInquiryMoves({ onStart, onRefused }: MoveListeners = {}): InquiryMoves {
  const { t } = useTranslation('pipeline')
  const { run, isPending } = useWrite(
    ({ card, toStage }: Move) =>
      callApi('post', '/inquiries/{id}/stage', {
        params: { id: card.id },
        body: { stage: toStage, fromStage: card.stage }
      }),
    {
      onStart,
      onSuccess(inquiry) {
        // The next move sends this stage as `fromStage`, and may come before the refetch.
        queryClient.setQueryData(['/inquiries/{id}', { params: { id: inquiry.id } }], inquiry)
        const stage = t(`stages.${inquiry.stage}`)
        showSuccessToast(
          inquiry.stage === 'moved_in' ? t('move.doneMovedIn') : t('move.done', { stage })
        )
      },
      onError: (_, move) => onRefused?.(move)
    }
  )

  async function moveCard(card: Card, toStage: Stage): Promise<void> {
    const isConfirmed =
      toStage !== 'declined' ||
      (await confirmAction({
        title: t('move.declineTitle', { name: formatPersonName(card.renter.name) }),
        message: t('move.declineMessage'),
        confirmLabel: t('move.decline'),
        isDestructive: true
      }))
    if (isConfirmed) await run({ card, toStage })
  }

  function createMoveAction(card: Card, toStage: Stage): MenuAction {
    const onPress = (): void => void moveCard(card, toStage)
    if (toStage === 'declined') {
      return { label: t('move.decline'), icon: 'close', isDestructive: true, onPress }
    }
    const stage = t(`stages.${toStage}`)
    return isStageBefore(toStage, card.stage)
      ? { label: t('move.backTo', { stage }), icon: 'arrow-back', onPress }
      : { label: getForwardMoveLabel(t, toStage), icon: 'arrow-forward', onPress }
  }

  return {
    moveCard,
    listMoveActions: (card, role) =>
      listMoveTargets(card, role).map((toStage) => createMoveAction(card, toStage)),
    isPending
  }
}
