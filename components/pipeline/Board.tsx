import { useRef, useState, type ReactElement } from 'react'

import { ScrollView } from 'react-native'

import { SCREEN_GUTTER } from '@/constants/theme'
import { usePermission, useWorkspace } from '@/hooks/account/useCurrentUser'
import { useApiQuery } from '@/hooks/common/useApiQuery'
import { useBottomInset } from '@/hooks/common/useBottomInset'
import { useBoardScroll } from '@/hooks/pipeline/useBoardScroll'
import { useCardDrag } from '@/hooks/pipeline/useCardDrag'
import { useInquiryMoves } from '@/hooks/pipeline/useInquiryMoves'
import { useWorkload } from '@/hooks/pipeline/useWorkload'
import type { Schema } from '@/lib/api/types'
import { COUNTS_PATH, moveCachedCard, type BoardRequest } from '@/lib/pipeline/boardCache'
import { isOpenStage, listMoveTargets, STAGES, type Stage } from '@/server/src/rules/pipeline'
import { COLUMN_GAP } from '@/utils/boardLayout'

import { AssigneeSheet } from './AssigneeSheet'
import { BoardCard } from './BoardCard'
import { BoardColumn, CARD_INSET, type DropState } from './BoardColumn'
import { DragOverlay } from './DragOverlay'
import { StageChips } from './StageChips'

type Card = Schema<'InquiryCard'>

type BoardProps = {
  board: BoardRequest
  /** Shown until the counts for `board` have loaded. */
  fallbackCounts: Schema<'StageCounts'>
}

export function Board({ board, fallbackCounts }: BoardProps): ReactElement {
  // Read here, so that the render that moves a card also has its new counts.
  const counts = useApiQuery(COUNTS_PATH, board).data ?? fallbackCounts
  const { id: workspaceId, role } = useWorkspace()
  const canMove = usePermission('handleInquiries')
  const canManage = usePermission('manage')
  const { hasTeam } = useWorkload(workspaceId)
  const bottomInset = useBottomInset()
  const [cardToAssign, setCardToAssign] = useState<Card>()
  const scrollViewRef = useRef<ScrollView>(null)
  const hasOpened = useRef(false)
  const scroll = useBoardScroll(scrollViewRef)
  const { layout, activeIndex, scrollToColumn } = scroll

  const { moveCard, listMoveActions } = useInquiryMoves({
    onStart({ card, toStage }) {
      const updatedAt = new Date().toISOString()
      moveCachedCard(board, { ...card, stage: toStage, updatedAt }, card.stage)
    },
    onRefused({ card, toStage }) {
      moveCachedCard(board, card, toStage)
      scrollToColumn(STAGES.indexOf(card.stage))
    }
  })
  const drag = useCardDrag(scroll, (card, stage) => {
    scrollToColumn(STAGES.indexOf(stage))
    void moveCard(card, stage)
  })
  const { draggedCard, hoveredStage } = drag

  function showFirstCardOnce(): void {
    if (hasOpened.current) return
    hasOpened.current = true
    scrollToColumn(STAGES.findIndex((stage) => isOpenStage(stage) && counts[stage] > 0))
  }

  function getDropState(stage: Stage): DropState {
    if (!draggedCard || stage === draggedCard.stage) return 'idle'
    const isAllowed = listMoveTargets(draggedCard, role).includes(stage)
    if (stage === hoveredStage) return isAllowed ? 'accepting' : 'refusing'
    return isAllowed ? 'allowed' : 'idle'
  }

  function renderCard(card: Card): ReactElement {
    const canAssign = canManage && hasTeam && !card.assignee && isOpenStage(card.stage)
    return (
      <BoardCard
        card={card}
        drag={drag}
        moveActions={canMove ? listMoveActions(card, role) : []}
        onAssign={canAssign ? () => setCardToAssign(card) : undefined}
      />
    )
  }

  const lastLoadedIndex = activeIndex + Math.ceil(layout.viewportWidth / layout.columnStride)
  return (
    <>
      <StageChips counts={counts} activeIndex={activeIndex} onSelect={scrollToColumn} />
      <ScrollView
        ref={scrollViewRef}
        horizontal
        scrollEnabled={!draggedCard}
        snapToInterval={layout.columnStride}
        decelerationRate="fast"
        disableIntervalMomentum
        // Android would otherwise detach the dragged card's column, and cancel its gesture.
        removeClippedSubviews={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onContentSizeChange={showFirstCardOnce}
        onScroll={scroll.handleScroll}
        className="flex-1"
        contentContainerStyle={{
          gap: COLUMN_GAP,
          paddingTop: 10,
          paddingBottom: bottomInset + COLUMN_GAP,
          paddingLeft: SCREEN_GUTTER,
          // Lets the last column reach the left gutter like the others.
          paddingRight: layout.viewportWidth - layout.columnWidth - SCREEN_GUTTER
        }}>
        {STAGES.map((stage, index) => (
          <BoardColumn
            key={stage}
            board={board}
            stage={stage}
            count={counts[stage]}
            width={layout.columnWidth}
            isNearViewport={index >= activeIndex - 1 && index <= lastLoadedIndex}
            dropState={getDropState(stage)}
            renderCard={renderCard}
          />
        ))}
      </ScrollView>
      {draggedCard && (
        <DragOverlay
          card={draggedCard}
          position={drag.position}
          width={layout.columnWidth - 2 * CARD_INSET}
        />
      )}
      {cardToAssign && (
        <AssigneeSheet
          workspaceId={workspaceId}
          card={cardToAssign}
          onClose={() => setCardToAssign(undefined)}
        />
      )}
    </>
  )
}
