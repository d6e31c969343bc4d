import type { ReactElement } from 'react'

import { Portal } from '@gorhom/portal'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import { floatingShadow } from '@/constants/theme'
import type { CardDrag } from '@/hooks/pipeline/useCardDrag'
import type { Schema } from '@/lib/api/types'

import { InquiryCardContent } from './InquiryCardContent'

type DragOverlayProps = {
  card: Schema<'InquiryCard'>
  position: CardDrag['position']
  width: number
}

/** The portal puts the card in window coordinates, outside the columns that would clip it. */
export function DragOverlay({ card, position, width }: DragOverlayProps): ReactElement {
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = position.get()
    return { transform: [{ translateX: x }, { translateY: y }, { rotate: '3deg' }] }
  })
  return (
    <Portal>
      <Animated.View
        aria-hidden
        style={[
          { position: 'absolute', left: 0, top: 0, width, borderRadius: 20, pointerEvents: 'none' },
          floatingShadow,
          positionStyle
        ]}>
        <InquiryCardContent card={card} />
      </Animated.View>
    </Portal>
  )
}
