import type { Database } from '../../database/database.ts'
import type { LeaseContent } from './leasePdf.ts'

type LeaseDocumentRow = {
  content: LeaseContent
  fileId: string | null
  sha256: string | null
  isUpload: boolean
  tenantSignature: string | null
}

type NewFile = {
  id: string
  workspaceId: string
  sha256: string
  isUpload: boolean
  createdAt: Date
}

const IS_UNREFERENCED = `NOT EXISTS (SELECT 1 FROM lease_documents WHERE file_id = lease_files.id)
  AND NOT EXISTS (SELECT 1 FROM tenant_invitations WHERE file_id = lease_files.id)`

export async function insertLeaseDocument(
  db: Database,
  content: LeaseContent,
  fileId: string | null
): Promise<void> {
  await db.execute('INSERT INTO lease_documents (lease_id, content, file_id) VALUES (?)', [
    [content.leaseId, JSON.stringify(content), fileId]
  ])
}

export async function selectLeaseDocument(
  db: Database,
  leaseId: string
): Promise<LeaseDocumentRow | undefined> {
  const row = await db.selectOne<Omit<LeaseDocumentRow, 'content'> & { content: string }>(
    `SELECT d.content, d.file_id, d.tenant_signature, f.sha256, f.is_upload
     FROM lease_documents d LEFT JOIN lease_files f ON f.id = d.file_id WHERE d.lease_id = ?`,
    [leaseId]
  )
  return row && { ...row, content: JSON.parse(row.content) }
}

export async function updateDocumentSigned(
  db: Database,
  leaseId: string,
  fileId: string,
  tenantSignature: string
): Promise<void> {
  await db.execute(
    'UPDATE lease_documents SET file_id = ?, tenant_signature = ? WHERE lease_id = ?',
    [fileId, tenantSignature, leaseId]
  )
}

export async function deleteLeaseDocument(db: Database, leaseId: string): Promise<void> {
  await db.execute('DELETE FROM lease_documents WHERE lease_id = ?', [leaseId])
}

export async function insertFile(db: Database, file: NewFile): Promise<void> {
  await db.execute(
    'INSERT INTO lease_files (id, workspace_id, sha256, is_upload, created_at) VALUES (?)',
    [[file.id, file.workspaceId, file.sha256, file.isUpload, file.createdAt]]
  )
}

export function selectUploadedFile(
  db: Database,
  workspaceId: string,
  fileId: string
): Promise<{ id: string } | undefined> {
  return db.selectOne(
    'SELECT id FROM lease_files WHERE id = ? AND workspace_id = ? AND is_upload LOCK IN SHARE MODE',
    [fileId, workspaceId]
  )
}

export function selectUnreferencedFiles(
  db: Database,
  createdBefore: Date
): Promise<{ id: string }[]> {
  return db.selectAll(`SELECT id FROM lease_files WHERE created_at < ? AND ${IS_UNREFERENCED}`, [
    createdBefore
  ])
}

/** Returns false when the file is gone or has gained a reference. */
export async function deleteUnreferencedFile(db: Database, fileId: string): Promise<boolean> {
  const sql = `DELETE FROM lease_files WHERE id = ? AND ${IS_UNREFERENCED}`
  return (await db.execute(sql, [fileId])) > 0
}
