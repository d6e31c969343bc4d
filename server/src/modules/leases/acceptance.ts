import type { Context } from '../../context.ts'
import { hashToken } from '../../database/ids.ts'
import { runInTransaction } from '../../database/transaction.ts'
import { requireFound } from '../../http/errors.ts'
import type { InvitationStatus } from '../../rules/leases.ts'
import { grantRole } from '../accounts/service.ts'
import { lockPropertyRecord } from '../properties/access.ts'
import { findMemberRole } from '../workspaces/service.ts'
import { leaseErrors } from './errors.ts'
import * as queries from './invitationQueries.ts'
import { toLeasedProperty } from './leasedProperty.ts'
import { issueLease } from './issuing.ts'
import { adminNotifications, notifyAdmins } from './notifications.ts'
import type { InvitationPreview } from './schemas.ts'
import { pickTerms } from './terms.ts'

export function getInvitationStatus(
  { clock }: Context,
  invitation: queries.InvitationRow
): InvitationStatus {
  if (invitation.status !== 'pending') return invitation.status
  if (!invitation.isAuthorized) return 'revoked'
  return invitation.expiresAt <= clock.now() ? 'expired' : 'pending'
}

export function requirePending(status: InvitationStatus): void {
  if (status !== 'pending') throw leaseErrors[`tenant_invitation_${status}`]()
}

/** Returns undefined for an unknown token. A spent link reveals nothing but its status. */
export async function findInvitationPreview(
  context: Context,
  token: string,
  viewerId?: string
): Promise<InvitationPreview | undefined> {
  const invitation = await queries.selectInvitationByToken(context.db, hashToken(token))
  if (!invitation) return undefined
  const status = getInvitationStatus(context, invitation)
  const { workspaceName, expiresAt } = invitation
  const property = toLeasedProperty(context, invitation)
  const offer = { ...pickTerms(invitation), workspaceName, expiresAt, property }
  return {
    status,
    leaseId: invitation.tenantId === viewerId ? invitation.leaseId : null,
    offer: status === 'pending' ? offer : null
  }
}

/** Creates the lease for whoever holds the token, and returns its id. */
export async function acceptInvitation(
  context: Context,
  userId: string,
  token: string
): Promise<string> {
  const { id, propertyId } = requireFound(
    await queries.selectInvitationByToken(context.db, hashToken(token))
  )
  return runInTransaction(context, async (transaction) => {
    await grantRole(transaction, userId, 'renter')
    const property = await lockPropertyRecord(transaction, propertyId)
    await queries.lockInvitation(transaction.db, id)
    const invitation = requireFound(await queries.selectInvitation(transaction.db, id))
    requirePending(getInvitationStatus(transaction, invitation))
    if ((await findMemberRole(transaction, userId, property.workspaceId)) === 'admin') {
      throw leaseErrors.tenant_invitation_own()
    }

    const lease = await issueLease(transaction, {
      property,
      terms: pickTerms(invitation),
      tenantId: userId,
      issuerName: invitation.inviterName,
      fileId: invitation.fileId
    })
    await queries.closeInvitation(transaction.db, id, 'used', lease.id)
    await notifyAdmins(transaction, adminNotifications.accepted, lease)
    return lease.id
  })
}
