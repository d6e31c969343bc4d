import type { Database } from '../../database/database.ts'
import type { MediaPurpose } from '../../rules/media.ts'

export type MediaRow = { id: string; purpose: MediaPurpose; createdAt: Date }

const IS_NOT_ON_PROPERTY = 'NOT EXISTS (SELECT 1 FROM property_photos WHERE media_id = m.id)'
const IS_UNATTACHED = `${IS_NOT_ON_PROPERTY}
  AND NOT EXISTS (SELECT 1 FROM users WHERE avatar_id = m.id)
  AND NOT EXISTS (SELECT 1 FROM users WHERE hidden_avatar_id = m.id)
  AND NOT EXISTS (SELECT 1 FROM id_submissions WHERE front_id = m.id)
  AND NOT EXISTS (SELECT 1 FROM id_submissions WHERE selfie_id = m.id)`

export async function insertMedia(
  db: Database,
  media: MediaRow & { uploaderId: string }
): Promise<void> {
  await db.execute('INSERT INTO media (id, uploader_id, purpose, created_at) VALUES (?)', [
    [media.id, media.uploaderId, media.purpose, media.createdAt]
  ])
}

/** The shared lock keeps the cleanup job from deleting the row before it is attached. */
export function lockOwnMedia(
  db: Database,
  mediaId: string,
  uploaderId: string,
  purpose: MediaPurpose
): Promise<{ id: string } | undefined> {
  return db.selectOne(
    'SELECT id FROM media WHERE id = ? AND uploader_id = ? AND purpose = ? LOCK IN SHARE MODE',
    [mediaId, uploaderId, purpose]
  )
}

/** Property photos that a member uploaded, or that one of the workspace's properties has. */
export function lockWorkspacePhotos(
  db: Database,
  mediaIds: string[],
  workspaceId: string
): Promise<{ id: string }[]> {
  return db.selectAll(
    `SELECT m.id FROM media m
     WHERE m.id IN (?) AND m.purpose = 'property' AND (
       EXISTS (SELECT 1 FROM members WHERE workspace_id = ? AND user_id = m.uploader_id)
       OR EXISTS (
         SELECT 1 FROM property_photos photo JOIN properties p ON p.id = photo.property_id
         WHERE photo.media_id = m.id AND p.workspace_id = ?))
     LOCK IN SHARE MODE`,
    [mediaIds, workspaceId, workspaceId]
  )
}

export function selectExpiredMedia(
  db: Database,
  createdBefore: Date,
  afterId: string,
  limit: number
): Promise<{ id: string }[]> {
  return db.selectAll(
    `SELECT m.id FROM media m WHERE m.id > ? AND m.created_at < ? AND ${IS_UNATTACHED}
     ORDER BY m.id LIMIT ?`,
    [afterId, createdBefore, limit]
  )
}

export async function lockMedia(db: Database, mediaIds: string[]): Promise<void> {
  await db.selectAll('SELECT id FROM media WHERE id IN (?) FOR UPDATE', [mediaIds])
}

export function selectUnattachedMedia(db: Database, mediaIds: string[]): Promise<MediaRow[]> {
  return db.selectAll(
    `SELECT m.id, m.purpose, m.created_at FROM media m WHERE m.id IN (?) AND ${IS_UNATTACHED}`,
    [mediaIds]
  )
}

export function selectUploads(db: Database, uploaderId: string): Promise<MediaRow[]> {
  return db.selectAll(
    'SELECT id, purpose, created_at FROM media WHERE uploader_id = ? ORDER BY id',
    [uploaderId]
  )
}

/** A photo on a property belongs to the workspace, so it is not among these. */
export function selectPersonalUploads(db: Database, uploaderId: string): Promise<MediaRow[]> {
  return db.selectAll(
    `SELECT m.id, m.purpose, m.created_at FROM media m
     WHERE m.uploader_id = ? AND ${IS_NOT_ON_PROPERTY}`,
    [uploaderId]
  )
}

export async function deleteMedia(db: Database, mediaId: string): Promise<void> {
  await db.execute('DELETE FROM media WHERE id = ?', [mediaId])
}
