import type { ReactElement } from 'react'

import { Pressable, View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { IconButton } from '@/components/common/IconButton'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import type { CardDrag } from '@/hooks/pipeline/useCardDrag'
import type { Schema } from '@/lib/api/types'
import { showActionMenu, type MenuAction } from '@/lib/feedback'
import { playSelectionHaptic } from '@/lib/haptics'
import { formatPersonName } from '@/lib/text'

import { DRAG_DELAY_MS, DraggableCard } from './DraggableCard'
import { InquiryCardContent } from './InquiryCardContent'

type BoardCardProps = {
  card: Schema<'InquiryCard'>
  drag: CardDrag
  /** Empty when the user cannot move this card. */
  moveActions: MenuAction[]
  onAssign?: () => void
}

export function BoardCard({ card, drag, moveActions, onAssign }: BoardCardProps): ReactElement {
  const { t } = useTranslation('pipeline')
  const navigation = useAppNavigation()
  const name = formatPersonName(card.renter.name)
  const isMovable = moveActions.length > 0
  return (
    <DraggableCard card={card} drag={drag} isEnabled={isMovable}>
      <Pressable
        role="button"
        onPress={() => navigation.navigate('Inquiry', { inquiryId: card.id })}
        // Fires just before the drag starts, and keeps the release from counting as a press.
        onLongPress={isMovable ? playSelectionHaptic : undefined}
        delayLongPress={DRAG_DELAY_MS - 50}
        className="active:opacity-70">
        <InquiryCardContent card={card} />
      </Pressable>
      {isMovable && (
        <View className="absolute right-0 top-1">
          <IconButton
            icon="ellipsis-horizontal"
            label={t('board.cardActions', { name })}
            variant="plain"
            color="muted"
            onPress={() => showActionMenu(name, moveActions)}
          />
        </View>
      )}
      {onAssign && (
        <Pressable
          role="button"
          aria-label={t('assignee.assignName', { name })}
          onPress={() => onAssign()}
          className="absolute bottom-1 right-0 min-h-11 justify-center px-3.5 active:opacity-70">
          <AppText variant="caption" weight="bold">
            {t('assignee.assign')}
          </AppText>
        </Pressable>
      )}
    </DraggableCard>
  )
}
