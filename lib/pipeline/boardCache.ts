import { notifyManager, type InfiniteData } from '@tanstack/react-query'

import { queryClient } from '@/lib/api/queryClient'
import type { ApiRequest, ApiResponse, Schema } from '@/lib/api/types'
import type { Stage } from '@/server/src/rules/pipeline'

export const COLUMN_PATH = '/workspaces/{id}/inquiries'
export const COUNTS_PATH = '/workspaces/{id}/inquiry-counts'

/** A workspace and the filter applied to its board. */
export type BoardRequest = ApiRequest<'get', typeof COUNTS_PATH>
export type BoardFilter = NonNullable<BoardRequest['query']>

type Card = Schema<'InquiryCard'>
type Column = InfiniteData<ApiResponse<'get', typeof COLUMN_PATH>>

export function getColumnRequest(
  { params, query }: BoardRequest,
  stage: Stage
): ApiRequest<'get', typeof COLUMN_PATH> {
  return { params, query: { ...query, stage } }
}

/** Cancels any refetch in progress, since its response would undo the update. */
function updateQuery<Data>(queryKey: unknown[], update: (data: Data) => Data): void {
  if (queryClient.getQueryData(queryKey) === undefined) return
  void queryClient.cancelQueries({ queryKey })
  queryClient.setQueryData<Data>(queryKey, (data) => data && update(data))
}

function updateColumn(
  board: BoardRequest,
  stage: Stage,
  updateCards: (cards: Card[], pageIndex: number) => Card[]
): void {
  updateQuery<Column>([COLUMN_PATH, getColumnRequest(board, stage), 'pages'], (column) => ({
    ...column,
    pages: column.pages.map((page, index) => ({ ...page, items: updateCards(page.items, index) }))
  }))
}

/** Takes `card` out of the cached `fromStage` column and puts it in the column of its `stage`. */
export function moveCachedCard(board: BoardRequest, card: Card, fromStage: Stage): void {
  const removeCard = (cards: Card[]): Card[] => cards.filter(({ id }) => id !== card.id)
  // Batched, so that both columns and the counts change in the same render.
  notifyManager.batch(() => {
    updateColumn(board, fromStage, removeCard)
    updateColumn(board, card.stage, (cards, pageIndex) =>
      [...(pageIndex === 0 ? [card] : []), ...removeCard(cards)].sort((first, second) =>
        second.updatedAt.localeCompare(first.updatedAt)
      )
    )
    updateQuery<Schema<'StageCounts'>>([COUNTS_PATH, board], (counts) => ({
      ...counts,
      [fromStage]: Math.max(counts[fromStage] - 1, 0),
      [card.stage]: counts[card.stage] + 1
    }))
  })
}
