import { z } from 'zod'

import type { Context } from '../../context.ts'
import { idInput, instantInput } from '../../http/fields.ts'
import { createPage, decodeCursor, type Page } from '../../http/pagination.ts'
import { STAGES } from '../../rules/pipeline.ts'
import { hasPermission } from '../../rules/workspaces.ts'
import { countUpcomingBookings } from '../viewings/bookingQueries.ts'
import { requirePermission } from '../workspaces/service.ts'
import * as queries from './boardQueries.ts'
import { toInquiryCard, toPerson } from './detail.ts'
import type {
  Activity,
  BoardFilter,
  ColumnQuery,
  InquiryCard,
  StageCounts,
  Workload
} from './schemas.ts'

const columnCursor = z.object({ updatedAt: instantInput, id: idInput })

/** An agent's scope is their own inquiries, whatever `filter.assigneeId` says. */
async function requireBoardScope(
  context: Context,
  userId: string,
  workspaceId: string,
  { propertyId, assigneeId }: BoardFilter
): Promise<queries.BoardScope> {
  const role = await requirePermission(context, userId, workspaceId, 'read')
  return {
    workspaceId,
    propertyId,
    assigneeId: hasPermission(role, 'readAll') ? assigneeId : userId
  }
}

export async function listColumn(
  context: Context,
  userId: string,
  workspaceId: string,
  query: ColumnQuery
): Promise<Page<InquiryCard>> {
  const scope = await requireBoardScope(context, userId, workspaceId, query)
  const before = decodeCursor(query.cursor, columnCursor)
  const rows = await queries.selectColumn(context.db, scope, query.stage, before, query.limit + 1)
  const cards = rows.map((row) => toInquiryCard(context, row))
  return createPage(cards, query.limit, ({ updatedAt, id }) => ({ updatedAt, id }))
}

export async function getStageCounts(
  context: Context,
  userId: string,
  workspaceId: string,
  filter: BoardFilter
): Promise<StageCounts> {
  const scope = await requireBoardScope(context, userId, workspaceId, filter)
  const counts = Object.fromEntries(STAGES.map((stage) => [stage, 0])) as StageCounts
  for (const row of await queries.selectStageCounts(context.db, scope)) {
    counts[row.stage] = row.inquiryCount
  }
  return counts
}

export async function getWorkload(
  context: Context,
  userId: string,
  workspaceId: string
): Promise<Workload> {
  await requirePermission(context, userId, workspaceId, 'readAll')
  const members = await queries.selectAssignableMembers(context.db, workspaceId)
  const rows = await queries.selectOpenCounts(context.db, workspaceId)
  const openCounts = new Map(rows.map(({ assigneeId, openCount }) => [assigneeId, openCount]))
  return {
    unassignedCount: openCounts.get(null) ?? 0,
    assignees: members.map(({ id, name, avatarId }) => ({
      ...toPerson(context, id, name, avatarId),
      openCount: openCounts.get(id) ?? 0
    }))
  }
}

export async function getActivity(
  context: Context,
  userId: string,
  workspaceId: string
): Promise<Activity> {
  const scope = await requireBoardScope(context, userId, workspaceId, {})
  return {
    newInquiryCount: await queries.countInStage(context.db, scope, 'inquiry'),
    upcomingViewingCount: await countUpcomingBookings(context.db, scope, context.clock.now())
  }
}
