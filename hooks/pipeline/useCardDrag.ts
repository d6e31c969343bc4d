import { useEffect, useEffectEvent, useRef, useState } from 'react'

import { useSharedValue, type SharedValue } from 'react-native-reanimated'

import type { Schema } from '@/lib/api/types'
import { playSelectionHaptic } from '@/lib/haptics'
import { STAGES, type Stage } from '@/server/src/rules/pipeline'
import { getColumnIndexAt, getEdgeDirection } from '@/utils/boardLayout'

import type { BoardScroll } from './useBoardScroll'

const AUTO_SCROLL_INTERVAL_MS = 650

type Card = Schema<'InquiryCard'>

export type CardDrag = {
  draggedCard: Card | undefined
  hoveredStage: Stage | undefined
  /** The window position of the dragged card's corner. The gesture writes it on the UI thread. */
  position: SharedValue<{ x: number; y: number }>
  startDrag: (card: Card, fingerX: number) => void
  trackFinger: (fingerX: number) => void
  /** `isDropped` is false when the system cancelled the gesture. */
  endDrag: (isDropped: boolean) => void
}

/** Tracks which column is under a dragged card, and pages the board while it rests at an edge. */
export function useCardDrag(
  { layout, activeIndex, getOffset, scrollToColumn }: BoardScroll,
  onDrop: (card: Card, stage: Stage) => void
): CardDrag {
  const position = useSharedValue({ x: 0, y: 0 })
  // Gesture callbacks can arrive before the render that follows the previous one.
  const activeDrag = useRef<{ card: Card; fingerX: number } | null>(null)
  const [draggedCard, setDraggedCard] = useState<Card>()
  const [edgeDirection, setEdgeDirection] = useState(0)
  // Relative to the active column, so that it stays right while the board scrolls under the finger.
  const [hoverOffset, setHoverOffset] = useState(0)

  const scrollOneColumn = useEffectEvent(() => {
    playSelectionHaptic()
    scrollToColumn(activeIndex + edgeDirection)
  })

  useEffect(() => {
    if (edgeDirection === 0) return
    const timer = setInterval(() => scrollOneColumn(), AUTO_SCROLL_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [edgeDirection])

  function trackFinger(fingerX: number): void {
    if (!activeDrag.current) return
    activeDrag.current.fingerX = fingerX
    setEdgeDirection(getEdgeDirection(layout, fingerX))
    setHoverOffset(
      getColumnIndexAt(layout, fingerX, activeIndex * layout.columnStride) - activeIndex
    )
  }

  return {
    draggedCard,
    hoveredStage: draggedCard && STAGES[activeIndex + hoverOffset],
    position,
    trackFinger,
    startDrag(card, fingerX) {
      activeDrag.current = { card, fingerX }
      trackFinger(fingerX)
      setDraggedCard(card)
    },
    endDrag(isDropped) {
      if (!activeDrag.current) return
      const { card, fingerX } = activeDrag.current
      activeDrag.current = null
      setDraggedCard(undefined)
      setEdgeDirection(0)
      const stage = STAGES[getColumnIndexAt(layout, fingerX, getOffset())]
      if (isDropped && stage && stage !== card.stage) onDrop(card, stage)
    }
  }
}
