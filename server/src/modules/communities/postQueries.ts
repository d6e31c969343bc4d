import type { Database } from '../../database/database.ts'

export type PostRow = {
  id: string
  communityId: string
  authorId: string
  propertyId: string | null
  body: string
  createdAt: Date
}

type PropertyRow = { id: string; title: string; pricePhp: number; coverPhotoId: string | null }

export function selectPost(db: Database, postId: string): Promise<PostRow | undefined> {
  return db.selectOne('SELECT * FROM posts WHERE id = ?', [postId])
}

export function selectUserPosts(db: Database, userId: string): Promise<PostRow[]> {
  return db.selectAll('SELECT * FROM posts WHERE author_id = ? ORDER BY id', [userId])
}

export async function insertPost(db: Database, post: PostRow): Promise<void> {
  await db.execute(
    'INSERT INTO posts (id, community_id, author_id, property_id, body, created_at) VALUES (?)',
    [[post.id, post.communityId, post.authorId, post.propertyId, post.body, post.createdAt]]
  )
}

export async function deletePost(db: Database, postId: string): Promise<void> {
  await db.execute('DELETE FROM posts WHERE id = ?', [postId])
}

export async function deleteUserPosts(db: Database, userId: string): Promise<void> {
  await db.execute('DELETE FROM posts WHERE author_id = ?', [userId])
}

export async function selectIsPropertyPublic(db: Database, propertyId: string): Promise<boolean> {
  const row = await db.selectOne('SELECT 1 FROM property_search WHERE property_id = ?', [
    propertyId
  ])
  return row !== undefined
}

/** The public listings that the user has saved or that belong to one of their workspaces. */
export function selectAttachableProperties(
  db: Database,
  userId: string,
  beforeId: string,
  limit: number
): Promise<PropertyRow[]> {
  return db.selectAll(
    `SELECT p.id, p.title, p.price_php, p.cover_photo_id
     FROM (
       SELECT property_id FROM saved_properties WHERE user_id = ?
       UNION
       SELECT managed.id FROM members m
       JOIN properties managed ON managed.workspace_id = m.workspace_id WHERE m.user_id = ?
     ) candidate
     JOIN property_search s ON s.property_id = candidate.property_id
     JOIN properties p ON p.id = candidate.property_id
     WHERE candidate.property_id < ? ORDER BY candidate.property_id DESC LIMIT ?`,
    [userId, userId, beforeId, limit]
  )
}
