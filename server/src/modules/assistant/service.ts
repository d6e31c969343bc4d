import type { Context } from '../../context.ts'
import { createPage, decodeIdCursor, type Page, type PageQuery } from '../../http/pagination.ts'
import { consumeRateLimit, type RateLimit } from '../../http/rateLimit.ts'
import { MINUTE_MS } from '../../rules/calendar.ts'
import { requireWorkspaceProperty } from '../properties/access.ts'
import { toPropertySummary } from '../properties/summary.ts'
import { requirePermission } from '../workspaces/service.ts'
import { composeReply, type ComposedReply } from './composition.ts'
import { selectAssistantProperties } from './queries.ts'
import type { AssistantProperty } from './schemas.ts'

const PREVIEW_LIMIT: RateLimit = { name: 'reply-preview', maxCount: 30, windowMs: 10 * MINUTE_MS }

export async function listAssistantProperties(
  context: Context,
  userId: string,
  workspaceId: string,
  { cursor, limit }: PageQuery
): Promise<Page<AssistantProperty>> {
  await requirePermission(context, userId, workspaceId, 'read')
  const beforeId = decodeIdCursor(cursor)
  const rows = await selectAssistantProperties(context.db, workspaceId, beforeId, limit + 1)
  const properties = rows.map((row) => ({
    ...toPropertySummary(context, row),
    aiEnabled: row.isAiEnabled,
    faqCount: row.faqCount
  }))
  return createPage(properties, limit, ({ id }) => id)
}

/** Works while the assistant is off, so that an owner can try it before renters do. */
export async function previewReply(
  context: Context,
  userId: string,
  propertyId: string,
  question: string
): Promise<ComposedReply> {
  const property = await requireWorkspaceProperty(context, userId, propertyId, 'read')
  await consumeRateLimit(context, PREVIEW_LIMIT, userId)
  return composeReply(context, property, { question, history: [], askerId: userId })
}
