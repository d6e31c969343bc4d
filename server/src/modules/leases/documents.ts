import { createHash } from 'node:crypto'

import type { Context, SessionUser } from '../../context.ts'
import { createId } from '../../database/ids.ts'
import { runInTransaction } from '../../database/transaction.ts'
import { commonErrors, requireFound } from '../../http/errors.ts'
import { DAY_MS } from '../../rules/calendar.ts'
import { requireWorkspaceProperty, type PropertyRecord } from '../properties/access.ts'
import { requireLeaseParty, type LeaseRecord } from './access.ts'
import * as queries from './documentQueries.ts'
import { leaseErrors } from './errors.ts'
import { renderLeasePdf, renderPreviewPdf, type LeasePremises } from './leasePdf.ts'
import type { LeaseFile, PreviewQuery } from './schemas.ts'
import { pickTerms } from './terms.ts'

function getFileKey(fileId: string): string {
  return `lease-${fileId}.pdf`
}

function computeSha256(bytes: Buffer): string {
  return createHash('sha256').update(bytes).digest('hex')
}

function describePremises(property: PropertyRecord): LeasePremises {
  return {
    landlordName: property.workspaceName,
    propertyTitle: property.title,
    propertyType: property.type,
    address: [property.address, property.cityName].filter(Boolean).join(', '),
    houseRules: property.rules
  }
}

/** Copies everything that the document states, so that later edits elsewhere cannot alter it. */
export function createLeaseDocument(
  { db }: Context,
  lease: LeaseRecord,
  source: { property: PropertyRecord; issuerName: string; fileId: string | null }
): Promise<void> {
  const content = {
    ...pickTerms(lease),
    ...describePremises(source.property),
    leaseId: lease.id,
    issuedAt: lease.createdAt.toISOString(),
    isRenewal: lease.previousLeaseId !== null,
    issuerName: source.issuerName,
    tenantName: lease.tenantName
  }
  return queries.insertLeaseDocument(db, content, source.fileId)
}

export async function renderLeasePreview(
  context: Context,
  user: SessionUser,
  propertyId: string,
  query: PreviewQuery
): Promise<Buffer> {
  const property = await requireWorkspaceProperty(context, user.id, propertyId, 'manage')
  const terms = { ...query, unitLabel: query.unitLabel || null }
  return renderPreviewPdf({ ...terms, ...describePremises(property), issuerName: user.name })
}

export async function storeLeaseFile(
  { db, clock, mediaStorage }: Context,
  workspaceId: string,
  bytes: Buffer,
  origin: 'generated' | 'upload'
): Promise<LeaseFile> {
  const file = { id: createId(), sha256: computeSha256(bytes) }
  // The row comes first, so that the cleanup job knows of every object in the bucket.
  const isUpload = origin === 'upload'
  await queries.insertFile(db, { ...file, workspaceId, isUpload, createdAt: clock.now() })
  await mediaStorage.put('private', getFileKey(file.id), bytes, 'application/pdf')
  return file
}

/** Checks the header and the end-of-file marker, which an interrupted download lacks. */
export function requirePdf(bytes: Buffer): void {
  const isPdf = bytes.subarray(0, 1024).includes('%PDF-') && bytes.includes('%%EOF')
  if (!isPdf) throw leaseErrors.lease_file_invalid('file')
}

export async function requireUploadedFile(
  { db }: Context,
  workspaceId: string,
  fileId: string | null
): Promise<void> {
  if (fileId && !(await queries.selectUploadedFile(db, workspaceId, fileId))) {
    throw leaseErrors.lease_file_invalid('fileId')
  }
}

/** Returns the stored file, or renders a generated lease that is not signed yet. */
export async function getLeasePdf(
  context: Context,
  userId: string,
  leaseId: string
): Promise<Buffer> {
  await requireLeaseParty(context, userId, leaseId, 'readAll')
  const document = requireFound(await queries.selectLeaseDocument(context.db, leaseId))
  if (!document.fileId) return renderLeasePdf(document.content)

  const bytes = await context.mediaStorage.get('private', getFileKey(document.fileId))
  if (!bytes || computeSha256(bytes) !== document.sha256) {
    context.logger.error({ fileId: document.fileId }, 'Lease file is missing or fails its SHA-256')
    throw commonErrors.unavailable()
  }
  return bytes
}

/** Deletes files older than a day that no lease or invitation refers to. */
export async function deleteUnusedFiles(context: Context): Promise<void> {
  const createdBefore = new Date(context.clock.now().getTime() - DAY_MS)
  for (const { id } of await queries.selectUnreferencedFiles(context.db, createdBefore)) {
    await runInTransaction(context, async ({ db, mediaStorage }) => {
      if (await queries.deleteUnreferencedFile(db, id)) {
        await mediaStorage.delete('private', getFileKey(id))
      }
    })
  }
}
