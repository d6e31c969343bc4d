import type { Context } from '../../context.ts'
import { publishEvent } from '../../events.ts'
import { commonErrors } from '../../http/errors.ts'
import { isSignatureMatch } from '../../rules/leases.ts'
import { markLeaseSigned } from '../inquiries/service.ts'
import { requireLeaseParty, type LeaseRecord } from './access.ts'
import { publishLeaseChange, runWithLockedLease } from './changes.ts'
import { selectLeaseDocument, updateDocumentSigned } from './documentQueries.ts'
import { storeLeaseFile } from './documents.ts'
import { leaseErrors } from './errors.ts'
import { renderLeasePdf } from './leasePdf.ts'
import { adminNotifications, notifyAdmins } from './notifications.ts'
import { updateLeaseSigned } from './queries.ts'

function requireSignable(lease: LeaseRecord, signedAt: Date): void {
  if (lease.tenantSignedAt) throw leaseErrors.lease_already_signed()
  if (!lease.holdExpiresAt || lease.holdExpiresAt <= signedAt) {
    throw leaseErrors.lease_not_signable()
  }
}

export async function signLease(
  context: Context,
  userId: string,
  leaseId: string,
  fullName: string
): Promise<void> {
  const { lease, party } = await requireLeaseParty(context, userId, leaseId, 'readAll')
  if (party !== 'tenant') throw commonErrors.forbidden()
  const signedAt = context.clock.now()
  requireSignable(lease, signedAt)
  const document = await selectLeaseDocument(context.db, leaseId)
  if (!document) throw leaseErrors.lease_not_signable()
  if (!isSignatureMatch(fullName, document.content.tenantName)) {
    throw leaseErrors.lease_signature_mismatch('fullName')
  }

  // Stored before the transaction, so that no lock waits on the bucket. If the transaction
  // fails, the cleanup job deletes the unreferenced file.
  let fileId = document.fileId
  if (!fileId) {
    const bytes = await renderLeasePdf(document.content, { name: fullName, signedAt })
    fileId = (await storeLeaseFile(context, lease.workspaceId, bytes, 'generated')).id
  }

  await runWithLockedLease(context, leaseId, async (transaction, lockedLease) => {
    requireSignable(lockedLease, signedAt)
    await updateLeaseSigned(transaction.db, leaseId, signedAt)
    await updateDocumentSigned(transaction.db, leaseId, fileId, fullName)
    if (lease.inquiryId) await markLeaseSigned(transaction, lease.inquiryId, userId)
    await publishEvent(transaction, 'leaseSigned', { leaseId })
    await publishLeaseChange(transaction, lockedLease)
    await notifyAdmins(transaction, adminNotifications.signed, lockedLease)
  })
}
