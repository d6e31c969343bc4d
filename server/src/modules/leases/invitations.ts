import type { Context, SessionUser } from '../../context.ts'
import { createId, createToken, hashToken } from '../../database/ids.ts'
import { runInTransaction } from '../../database/transaction.ts'
import { commonErrors, requireFound } from '../../http/errors.ts'
import { createPage, decodeIdCursor, type Page, type PageQuery } from '../../http/pagination.ts'
import { consumeRateLimit } from '../../http/rateLimit.ts'
import { DAY_MS, toManilaDate } from '../../rules/calendar.ts'
import { INVITATION_VALID_DAYS } from '../../rules/leases.ts'
import { lockPropertyRecord, requireWorkspaceProperty } from '../properties/access.ts'
import { enqueueEmail, getDeliveryAddress } from '../system/email.ts'
import { requirePermission } from '../workspaces/service.ts'
import { getInvitationStatus, requirePending } from './acceptance.ts'
import { requireUploadedFile } from './documents.ts'
import { leaseErrors } from './errors.ts'
import * as queries from './invitationQueries.ts'
import { toLeasedProperty } from './leasedProperty.ts'
import { RESEND_LIMIT } from './rateLimits.ts'
import type { Invitation, InvitationBody, InvitationLink } from './schemas.ts'
import { getOfferExpiry, requireFreeBed, resolveTerms } from './terms.ts'

const RESENDABLE_DAYS_AFTER_EXPIRY = 30

const INVITATION_EMAILS = {
  en: ({ workspaceName, propertyTitle }: queries.InvitationRow, url: string) => ({
    subject: `${workspaceName} invited you to Pugad`,
    text: `${workspaceName} invited you to sign your lease for ${propertyTitle || 'your rental'} on Pugad. This link works once, for ${INVITATION_VALID_DAYS} days: ${url}`
  }),
  fil: ({ workspaceName, propertyTitle }: queries.InvitationRow, url: string) => ({
    subject: `In-invite ka ni ${workspaceName} sa Pugad`,
    text: `In-invite ka ni ${workspaceName} na pirmahan sa Pugad ang lease mo sa ${propertyTitle || 'uupahan mo'}. Isang beses lang magagamit ang link na ito, sa loob ng ${INVITATION_VALID_DAYS} araw: ${url}`
  })
}

async function createLink(context: Context, id: string): Promise<InvitationLink> {
  const token = createToken()
  await queries.insertToken(context.db, id, hashToken(token))
  return { id, token, url: `${context.publicUrl}/invite/tenant/${token}`, isSent: false }
}

async function sendLink(context: Context, user: SessionUser, id: string): Promise<InvitationLink> {
  const invitation = requireFound(await queries.selectInvitation(context.db, id))
  const link = await createLink(context, id)
  await enqueueEmail(context, invitation, INVITATION_EMAILS[user.language](invitation, link.url))
  return { ...link, isSent: getDeliveryAddress(context, invitation) !== undefined }
}

async function requireManagedInvitation(
  context: Context,
  userId: string,
  id: string
): Promise<queries.InvitationRow> {
  const invitation = requireFound(await queries.selectInvitation(context.db, id))
  await requirePermission(context, userId, invitation.workspaceId, 'manage')
  return invitation
}

/** An invitation holds no bed; capacity is checked here as a courtesy and again on acceptance. */
export async function inviteTenant(
  context: Context,
  user: SessionUser,
  propertyId: string,
  body: InvitationBody
): Promise<InvitationLink> {
  await requireWorkspaceProperty(context, user.id, propertyId, 'manage')
  return runInTransaction(context, async (transaction) => {
    const property = await lockPropertyRecord(transaction, propertyId)
    const terms = resolveTerms(transaction, property, body)
    const fileId = body.fileId ?? null
    await requireUploadedFile(transaction, property.workspaceId, fileId)
    await requireFreeBed(transaction, property, terms)

    const id = createId()
    await queries.insertInvitation(transaction.db, {
      ...{ ...terms, ...body.identifier, id, propertyId, fileId },
      workspaceId: property.workspaceId,
      inviterId: user.id,
      sentAt: transaction.clock.now(),
      expiresAt: getOfferExpiry(transaction, terms, INVITATION_VALID_DAYS)
    })
    return sendLink(transaction, user, id)
  })
}

/** Restarts the validity period, also after expiry. The caller becomes the landlord's signatory. */
export async function resendInvitation(
  context: Context,
  user: SessionUser,
  id: string
): Promise<InvitationLink> {
  await requireManagedInvitation(context, user.id, id)
  await consumeRateLimit(context, RESEND_LIMIT, id)
  return runInTransaction(context, async (transaction) => {
    const { db, clock } = transaction
    await queries.lockInvitation(db, id)
    const invitation = requireFound(await queries.selectInvitation(db, id))
    requirePending(invitation.status)
    if (invitation.endDate < toManilaDate(clock.now())) throw commonErrors.date_in_past('endDate')
    const expiresAt = getOfferExpiry(transaction, invitation, INVITATION_VALID_DAYS)
    await queries.updateInvitationSent(db, {
      id,
      inviterId: user.id,
      sentAt: clock.now(),
      expiresAt
    })
    return sendLink(transaction, user, id)
  })
}

/** Returns another link to a pending invitation, for the share sheet. Sends nothing. */
export async function createShareLink(
  context: Context,
  userId: string,
  id: string
): Promise<InvitationLink> {
  const invitation = await requireManagedInvitation(context, userId, id)
  requirePending(getInvitationStatus(context, invitation))
  return createLink(context, id)
}

export async function revokeInvitation(
  context: Context,
  userId: string,
  id: string
): Promise<void> {
  await runInTransaction(context, async (transaction) => {
    await queries.lockInvitation(transaction.db, id)
    const { status } = await requireManagedInvitation(transaction, userId, id)
    if (status === 'used') throw leaseErrors.tenant_invitation_used()
    await queries.closeInvitation(transaction.db, id, 'revoked')
  })
}

/** Lists the invitations that can still be accepted or resent, newest first. */
export async function listInvitations(
  context: Context,
  userId: string,
  workspaceId: string,
  { cursor, limit }: PageQuery
): Promise<Page<Invitation>> {
  await requirePermission(context, userId, workspaceId, 'readAll')
  const beforeId = decodeIdCursor(cursor)
  const rows = await queries.selectOpenInvitations(context.db, workspaceId, beforeId, limit + 1)
  const invitations = rows.map((row) => ({
    ...row,
    identifier: row.email ?? row.phone ?? '',
    status: getInvitationStatus(context, row),
    property: toLeasedProperty(context, row)
  }))
  return createPage(invitations, limit, ({ id }) => id)
}

/** Drops the recipient's address from invitations that nobody resent. */
export function closeStaleInvitations({ db, clock }: Context): Promise<void> {
  const expiredBefore = new Date(clock.now().getTime() - RESENDABLE_DAYS_AFTER_EXPIRY * DAY_MS)
  return queries.closeExpiredInvitations(db, expiredBefore)
}
