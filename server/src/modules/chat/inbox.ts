import type { Context } from '../../context.ts'
import { requireFound } from '../../http/errors.ts'
import { createPage, decodeIdCursor, type Page } from '../../http/pagination.ts'
import { hasPermission } from '../../rules/workspaces.ts'
import { getMediaUrl } from '../media/urls.ts'
import { requirePermission } from '../workspaces/service.ts'
import { getCounterpartName } from './counterpart.ts'
import * as queries from './inboxQueries.ts'
import type { InboxCounts, InboxItem, InboxQuery } from './schemas.ts'

async function requireScope(
  context: Context,
  userId: string,
  workspaceId: string
): Promise<queries.WorkspaceScope> {
  const role = await requirePermission(context, userId, workspaceId, 'read')
  return { workspaceId, agentId: hasPermission(role, 'readAll') ? null : userId }
}

function toInboxItem(context: Context, row: queries.InboxRow): InboxItem {
  const { sequence, senderType, senderId, body, isRemoved } = row
  return {
    id: row.id,
    side: row.side,
    title: getCounterpartName(row.side, row.userName ?? '', row),
    avatarUrl: row.avatarId && getMediaUrl(context, row.avatarId, 'card'),
    propertyTitle: row.propertyTitle,
    propertyPhotoUrl: row.coverPhotoId && getMediaUrl(context, row.coverPhotoId, 'card'),
    lastMessage: senderType && { sequence, senderType, senderId, body: body ?? '', isRemoved },
    unreadCount: row.unreadCount,
    isFlagged: row.isFlagged,
    flaggedQuestion: row.flaggedQuestion,
    updatedAt: row.updatedAt
  }
}

/** Lists a workspace's conversations, or without `workspaceId` the user's own. */
export async function listInbox(
  context: Context,
  userId: string,
  { workspaceId, flaggedOnly = false, cursor, limit }: InboxQuery
): Promise<Page<InboxItem>> {
  const bounds = { beforeActivityId: decodeIdCursor(cursor), rowCount: limit + 1 }
  const scope = workspaceId && (await requireScope(context, userId, workspaceId))
  const rows = scope
    ? await queries.selectWorkspaceInbox(context.db, scope, flaggedOnly, bounds)
    : await queries.selectPersonalInbox(context.db, userId, bounds)
  const { items, nextCursor } = createPage(rows, limit, ({ activityId }) => activityId)
  return { items: items.map((row) => toInboxItem(context, row)), nextCursor }
}

export async function getInboxCounts(
  context: Context,
  userId: string,
  workspaceId: string | undefined
): Promise<InboxCounts> {
  const scope = workspaceId && (await requireScope(context, userId, workspaceId))
  return requireFound(
    scope
      ? await queries.selectWorkspaceCounts(context.db, scope)
      : await queries.selectPersonalCounts(context.db, userId)
  )
}
