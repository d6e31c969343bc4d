import { SCREEN_GUTTER } from '@/constants/theme'
import { STAGES } from '@/server/src/rules/pipeline'

export const COLUMN_GAP = 12

const MAX_COLUMN_WIDTH = 320
// The share of the screen that shows the next column, so that a card reaches it without scrolling.
const NEXT_COLUMN_SHARE = 0.16
const EDGE_ZONE_WIDTH = 28

export type BoardLayout = { viewportWidth: number; columnWidth: number; columnStride: number }

export function getBoardLayout(viewportWidth: number): BoardLayout {
  const availableWidth =
    Math.round(viewportWidth * (1 - NEXT_COLUMN_SHARE)) - SCREEN_GUTTER - COLUMN_GAP
  const columnWidth = Math.min(availableWidth, MAX_COLUMN_WIDTH)
  return { viewportWidth, columnWidth, columnStride: columnWidth + COLUMN_GAP }
}

export function clampColumnIndex(index: number): number {
  return Math.min(Math.max(index, 0), STAGES.length - 1)
}

/** Returns the index of the column at `screenX`; a gap belongs to the nearer column. */
export function getColumnIndexAt(
  { columnStride }: BoardLayout,
  screenX: number,
  scrollOffset: number
): number {
  const contentX = screenX + scrollOffset - SCREEN_GUTTER + COLUMN_GAP / 2
  return clampColumnIndex(Math.floor(contentX / columnStride))
}

/** Returns the direction in which a drag at `screenX` scrolls the board, or 0 for none. */
export function getEdgeDirection({ viewportWidth }: BoardLayout, screenX: number): -1 | 0 | 1 {
  if (screenX < EDGE_ZONE_WIDTH) return -1
  return screenX > viewportWidth - EDGE_ZONE_WIDTH ? 1 : 0
}
