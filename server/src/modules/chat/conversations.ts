import type { Context } from '../../context.ts'
import { runInTransaction } from '../../database/transaction.ts'
import { commonErrors } from '../../http/errors.ts'
import { getOppositeSide } from '../../rules/chat.ts'
import { getInquiryRecord, openInquiry, requireStaffAccess } from '../inquiries/service.ts'
import { requireLeaseParty } from '../leases/access.ts'
import { lockPropertyRecord } from '../properties/access.ts'
import { toPropertySummary } from '../properties/summary.ts'
import { findMemberRole, requirePermission } from '../workspaces/service.ts'
import { getSendRestriction, getThread, isClosed, requireParticipant } from './access.ts'
import * as queries from './conversationQueries.ts'
import { getCounterpart } from './counterpart.ts'
import { chatErrors } from './errors.ts'
import type { Conversation } from './schemas.ts'
import { ensureConversation } from './service.ts'

type ListingParties = queries.ConversationParties & { workspaceId: string; propertyId: string }

function toParties(
  renterId: string,
  { workspaceId, propertyId }: { workspaceId: string; propertyId: string }
): ListingParties {
  return { firstUserId: renterId, secondUserId: null, workspaceId, propertyId }
}

export async function getConversation(
  context: Context,
  userId: string,
  conversationId: string
): Promise<Conversation> {
  const thread = await getThread(context, conversationId)
  const participant = requireParticipant(thread, userId)
  const { side } = participant
  const { conversation } = thread
  const { counterpart, details } = await getCounterpart(context, thread, side)
  const { inquiryId, stage, isWithdrawn, coverPhotoId } = details
  const flagReason = side === 'second' ? conversation.flagReason : null
  return {
    id: conversationId,
    side,
    workspaceId: conversation.workspaceId,
    counterpart,
    property: conversation.propertyId
      ? toPropertySummary(context, {
          id: conversation.propertyId,
          title: details.propertyTitle ?? '',
          pricePhp: details.pricePhp ?? 0,
          coverPhotoId
        })
      : null,
    inquiry: inquiryId && stage ? { id: inquiryId, stage, isWithdrawn } : null,
    flag: flagReason && { reason: flagReason, question: details.flaggedQuestion ?? '' },
    lastSequence: conversation.lastSequence,
    readSequence: conversation[`${side}ReadSequence`],
    counterpartReadSequence: conversation[`${getOppositeSide(side)}ReadSequence`],
    sendRestriction: getSendRestriction(thread, participant)
  }
}

/** Ask: opens the renter's conversation, and an inquiry unless they already rent the property. */
export async function openPropertyConversation(
  context: Context,
  userId: string,
  propertyId: string
): Promise<Conversation> {
  const conversationId = await runInTransaction(context, async (transaction) => {
    const property = await lockPropertyRecord(transaction, propertyId)
    const { workspaceId } = property
    const isTenant = await queries.isTenantOfProperty(transaction.db, userId, propertyId)
    if (!property.isPublic && !isTenant) throw commonErrors.not_found()
    if (await findMemberRole(transaction, userId, workspaceId)) {
      throw chatErrors.own_listing_conversation()
    }

    const parties = toParties(userId, { workspaceId, propertyId })
    if (!isTenant) {
      const participants = await queries.selectParticipants(transaction.db, parties)
      if (isClosed(participants)) throw chatErrors.conversation_closed()
      await openInquiry(transaction, property, userId, 'inquiry')
    }
    return ensureConversation(transaction, parties)
  })
  return getConversation(context, userId, conversationId)
}

/** A viewer can open a conversation that exists, and cannot start one. */
async function openListingConversation(
  context: Context,
  userId: string,
  parties: ListingParties
): Promise<Conversation> {
  const existing = await queries.selectConversationByParties(context.db, parties)
  if (!existing && userId !== parties.firstUserId) {
    await requirePermission(context, userId, parties.workspaceId, 'handleInquiries')
  }
  const conversationId = existing?.id ?? (await ensureConversation(context, parties))
  return getConversation(context, userId, conversationId)
}

export async function openInquiryConversation(
  context: Context,
  userId: string,
  inquiryId: string
): Promise<Conversation> {
  const inquiry = await getInquiryRecord(context, inquiryId)
  if (inquiry.renterId !== userId) await requireStaffAccess(context, userId, inquiry, 'read')
  return openListingConversation(context, userId, toParties(inquiry.renterId, inquiry))
}

export async function openLeaseConversation(
  context: Context,
  userId: string,
  leaseId: string
): Promise<Conversation> {
  const { lease } = await requireLeaseParty(context, userId, leaseId, 'readAll')
  return openListingConversation(context, userId, toParties(lease.tenantId, lease))
}
