import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react'

import { View } from 'react-native'

import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import type { CardDrag } from '@/hooks/pipeline/useCardDrag'
import type { Schema } from '@/lib/api/types'

export const DRAG_DELAY_MS = 300

type DraggableCardProps = {
  card: Schema<'InquiryCard'>
  drag: CardDrag
  isEnabled: boolean
  children: ReactNode
}

/** Starts a drag on a long press. The card stays in its list, hidden, and DragOverlay draws it. */
export function DraggableCard({
  card,
  drag: { draggedCard, position, startDrag, trackFinger, endDrag },
  isEnabled,
  children
}: DraggableCardProps): ReactElement {
  const isDragged = draggedCard?.id === card.id
  const cancelDrag = useEffectEvent(() => endDrag(false))
  // A refetch can unmount or recycle this row mid-drag, and its gesture may then never end.
  useEffect(() => (isDragged ? () => cancelDrag() : undefined), [isDragged])

  // A worklet that captured `card` would copy it to the UI thread on every render.
  const liftCard = (fingerX: number): void => startDrag(card, fingerX)
  const gripOffset = useSharedValue({ x: 0, y: 0 })
  const gesture = Gesture.Pan()
    .enabled(isEnabled)
    .activateAfterLongPress(DRAG_DELAY_MS)
    .onStart(({ x, y, absoluteX, absoluteY }) => {
      gripOffset.set({ x, y })
      position.set({ x: absoluteX - x, y: absoluteY - y })
      scheduleOnRN(liftCard, absoluteX)
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      const { x, y } = gripOffset.get()
      position.set({ x: absoluteX - x, y: absoluteY - y })
      scheduleOnRN(trackFinger, absoluteX)
    })
    .onEnd((_, isDropped) => scheduleOnRN(endDrag, isDropped))

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={{ opacity: isDragged ? 0 : 1 }}>
        {children}
      </View>
    </GestureDetector>
  )
}
