import type { ReactElement } from 'react'

import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { useOpenConversation } from '@/hooks/chat/useOpenConversation'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import { getForwardMoveLabel } from '@/hooks/pipeline/useInquiryMoves'
import type { Schema } from '@/lib/api/types'
import { getNextStage, getStageMoveError, type Stage } from '@/server/src/rules/pipeline'
import { hasPermission, type WorkspaceRole } from '@/server/src/rules/workspaces'

type InquiryFooterProps = {
  inquiry: Schema<'Inquiry'>
  role: WorkspaceRole
  isMoving: boolean
  onMove: (stage: Stage) => void
}

/** Offers the chat, and the one action that takes the inquiry forward if there is one. */
export function InquiryFooter({
  inquiry,
  role,
  isMoving,
  onMove
}: InquiryFooterProps): ReactElement {
  const { t } = useTranslation('pipeline')
  const navigation = useAppNavigation()
  const openConversation = useOpenConversation()
  const { id: inquiryId, stage, lease, declinedFromStage } = inquiry
  const canWrite = hasPermission(role, 'handleInquiries')
  const toStage = declinedFromStage ?? getNextStage(stage)
  const canMove = canWrite && toStage && getStageMoveError(inquiry, toStage, role) === null

  return (
    <View className="flex-row gap-2">
      <Button
        label={t(canWrite ? 'message' : 'inquiry.readChat')}
        variant="secondary"
        className="grow"
        isBusy={openConversation.isPending}
        onPress={() => openConversation.run({ inquiryId })}
      />
      {canMove && (
        <Button
          label={declinedFromStage ? t('move.reopen') : getForwardMoveLabel(t, toStage)}
          className="shrink grow-[2]"
          isBusy={isMoving}
          onPress={() => onMove(toStage)}
        />
      )}
      {stage === 'approved' && !lease && hasPermission(role, 'manage') && (
        <Button
          label={t('inquiry.issueLease')}
          className="shrink grow-[2]"
          onPress={() => navigation.navigate('IssueLease', { inquiryId })}
        />
      )}
    </View>
  )
}
