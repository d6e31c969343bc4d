import { z } from 'zod'

import type { Context } from '../../context.ts'
import { idInput, instantInput } from '../../http/fields.ts'
import {
  createPage,
  decodeCursor,
  decodeIdCursor,
  type Page,
  type PageQuery
} from '../../http/pagination.ts'
import { isApproved, listUnmetRequirements } from '../../rules/properties.ts'
import { requirePermission } from '../workspaces/service.ts'
import { selectReviewQueue, selectStatusTotals, selectWorkspaceProperties } from './readQueries.ts'
import type {
  PropertyStats,
  QueuedProperty,
  WorkspacePropertiesQuery,
  WorkspaceProperty
} from './schemas.ts'
import { toPropertySummary } from './summary.ts'

const queueCursor = z.tuple([instantInput, idInput])

export async function listWorkspaceProperties(
  context: Context,
  userId: string,
  workspaceId: string,
  { status, cursor, limit }: WorkspacePropertiesQuery
): Promise<Page<WorkspaceProperty>> {
  await requirePermission(context, userId, workspaceId, 'read')
  const beforeId = decodeIdCursor(cursor)
  const rows = await selectWorkspaceProperties(context.db, workspaceId, status, beforeId, limit + 1)
  const items = rows.map((row) => ({
    ...row,
    ...toPropertySummary(context, row),
    promoted: row.isPromoted,
    aiEnabled: row.isAiEnabled,
    unmetRequirements: listUnmetRequirements({ ...row, hasPhoto: row.coverPhotoId !== null })
  }))
  return createPage(items, limit, ({ id }) => id)
}

export async function getPropertyStats(
  context: Context,
  userId: string,
  workspaceId: string
): Promise<PropertyStats> {
  await requirePermission(context, userId, workspaceId, 'read')
  const countByStatus = { draft: 0, review: 0, published: 0, paused: 0 }
  let capacity = 0
  let occupiedCount = 0
  for (const totals of await selectStatusTotals(context.db, workspaceId)) {
    countByStatus[totals.status] = totals.propertyCount
    if (isApproved(totals.status)) {
      capacity += totals.capacity
      occupiedCount += totals.capacity - totals.vacancyCount
    }
  }
  const occupancyPercent = capacity > 0 ? Math.round((occupiedCount * 100) / capacity) : null
  return { countByStatus, occupancyPercent }
}

/** Longest wait first, without the properties of the moderator's own workspaces. */
export async function listReviewQueue(
  context: Context,
  moderatorId: string,
  { cursor, limit }: PageQuery
): Promise<Page<QueuedProperty>> {
  const after = decodeCursor(cursor, queueCursor) ?? [new Date(0), '']
  const rows = await selectReviewQueue(context.db, moderatorId, after, limit + 1)
  const items = rows.map((row) => ({ ...row, ...toPropertySummary(context, row) }))
  return createPage(items, limit, ({ submittedAt, id }) => [submittedAt, id])
}
