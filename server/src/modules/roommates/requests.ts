import type { Context, SessionUser } from '../../context.ts'
import { createId } from '../../database/ids.ts'
import { runInTransaction } from '../../database/transaction.ts'
import { commonErrors, requireFound } from '../../http/errors.ts'
import { createPage, decodeIdCursor, type Page } from '../../http/pagination.ts'
import { abbreviateName } from '../../rules/names.ts'
import { openDirectConversation } from '../chat/service.ts'
import { sendNotifications, signalDataChanged } from '../notifications/delivery.ts'
import { retractNotifications } from '../notifications/service.ts'
import { roommateErrors } from './errors.ts'
import { getMatch, toMatch } from './matches.ts'
import { selectCandidates } from './matchQueries.ts'
import { requestAcceptedTemplate, requestReceivedTemplate } from './notifications.ts'
import { lockProfiles } from './profileQueries.ts'
import { requireProfile } from './profiles.ts'
import * as queries from './requestQueries.ts'
import type { Match, RequestsQuery } from './schemas.ts'

const REQUESTS_PATH = '/roommate-requests'

/** Throws a 404 unless `userId` is the request's `party`. */
async function lockRequest(
  { db }: Context,
  requestId: string,
  party: 'fromId' | 'toId',
  userId: string
): Promise<queries.RequestRow> {
  const request = requireFound(await queries.selectRequest(db, requestId))
  if (request[party] !== userId) throw commonErrors.not_found()
  await lockProfiles(db, [request.fromId, request.toId])
  return requireFound(await queries.selectRequest(db, requestId))
}

export async function listRequests(
  context: Context,
  userId: string,
  { filter, cursor, limit }: RequestsQuery
): Promise<Page<Match>> {
  const beforeId = decodeIdCursor(cursor)
  const viewer = await requireProfile(context, userId)
  const requests = await queries.selectRequestPage(context.db, userId, {
    filter,
    beforeId,
    limit: limit + 1
  })
  const { items, nextCursor } = createPage(requests, limit, ({ id }) => id)
  const otherUserIds = items.map(({ otherUserId }) => otherUserId)
  const rows = await selectCandidates(context.db, viewer, otherUserIds)
  rows.sort((left, right) => otherUserIds.indexOf(left.userId) - otherUserIds.indexOf(right.userId))
  return { items: rows.map((row) => toMatch(context, viewer, row)), nextCursor }
}

/** Idempotent. Opens the direct conversation and returns the sender's profile. */
export function acceptRequest(
  context: Context,
  user: SessionUser,
  requestId: string
): Promise<Match> {
  return runInTransaction(context, async (transaction) => {
    const { fromId, status } = await lockRequest(transaction, requestId, 'toId', user.id)
    if (status === 'declined') throw roommateErrors.roommate_request_answered()
    const sender = await getMatch(transaction, user.id, fromId)
    if (status === 'accepted') return sender

    const conversationId = await openDirectConversation(transaction, fromId, user.id)
    await queries.updateRequestStatus(transaction.db, requestId, 'accepted', conversationId)
    await sendNotifications(transaction, requestAcceptedTemplate, [
      {
        userId: fromId,
        actorId: user.id,
        params: { name: abbreviateName(user.name) },
        path: `/conversations/${conversationId}`
      }
    ])
    return { ...sender, connection: { status: 'connected', requestId, conversationId } }
  })
}

/** Idempotent. When the other user has already asked, their request is accepted instead. */
export function sendRequest(context: Context, user: SessionUser, toId: string): Promise<Match> {
  return runInTransaction(context, async (transaction) => {
    await lockProfiles(transaction.db, [user.id, toId])
    const match = await getMatch(transaction, user.id, toId)
    const { status, requestId } = match.connection
    if (status === 'declined') throw roommateErrors.roommate_request_declined()
    if (status === 'received' && requestId) return acceptRequest(transaction, user, requestId)
    if (status !== 'none') return match

    const id = createId()
    const createdAt = transaction.clock.now()
    await queries.insertRequest(transaction.db, { id, fromId: user.id, toId, createdAt })
    await sendNotifications(transaction, requestReceivedTemplate, [
      {
        userId: toId,
        actorId: user.id,
        params: { name: abbreviateName(user.name), score: match.score },
        path: REQUESTS_PATH
      }
    ])
    return { ...match, connection: { status: 'sent', requestId: id, conversationId: null } }
  })
}

export function declineRequest(context: Context, userId: string, requestId: string): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { fromId, status } = await lockRequest(transaction, requestId, 'toId', userId)
    if (status === 'accepted') throw roommateErrors.roommate_request_answered()
    await queries.updateRequestStatus(transaction.db, requestId, 'declined', null)
    signalDataChanged(transaction, [fromId])
  })
}

export function cancelRequest(context: Context, userId: string, requestId: string): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { toId, status } = await lockRequest(transaction, requestId, 'fromId', userId)
    if (status !== 'pending') throw roommateErrors.roommate_request_answered()
    await queries.deleteRequest(transaction.db, requestId)
    await retractNotifications(transaction, [toId], { actorId: userId, path: REQUESTS_PATH })
  })
}

/** Deletes a pending request in either direction, with its notification. */
export async function cancelRequestsBetween(
  context: Context,
  firstUserId: string,
  secondUserId: string
): Promise<void> {
  await queries.deletePendingRequestsBetween(context.db, [firstUserId, secondUserId])
  await retractNotifications(context, [firstUserId], { actorId: secondUserId, path: REQUESTS_PATH })
  await retractNotifications(context, [secondUserId], { actorId: firstUserId, path: REQUESTS_PATH })
}
