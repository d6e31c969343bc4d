import { toContainsPattern, type Database, type SqlValue } from '../../database/database.ts'
import type { CommunitiesQuery, Community, CommunityBody } from './schemas.ts'

// Takes the viewer's id.
const SELECT_COMMUNITIES = `SELECT c.id, c.name, c.kind, c.description, c.city_code,
    city.name AS city_name, c.member_count, m.user_id IS NOT NULL AS is_joined
  FROM communities c
  JOIN cities city ON city.code = c.city_code
  LEFT JOIN community_members m ON m.community_id = c.id AND m.user_id = ?`

export function selectCommunity(
  db: Database,
  viewerId: string,
  communityId: string
): Promise<Community | undefined> {
  return db.selectOne(`${SELECT_COMMUNITIES} WHERE c.id = ?`, [viewerId, communityId])
}

/** Ordered by name. Each word of `query` must be in the name, description, city or province. */
export function selectCommunities(
  db: Database,
  viewerId: string,
  { query, cityCode, kind, joinedOnly, limit }: CommunitiesQuery & { cityCode?: string },
  after: Community | undefined
): Promise<Community[]> {
  const conditions = [joinedOnly ? 'm.user_id IS NOT NULL' : 'TRUE']
  const values: SqlValue[] = [viewerId]
  for (const word of query.split(' ').filter(Boolean)) {
    conditions.push("CONCAT_WS(' ', c.name, c.description, city.name, city.province) LIKE ?")
    values.push(toContainsPattern(word))
  }
  if (cityCode) {
    conditions.push('c.city_code = ?')
    values.push(cityCode)
  }
  if (kind) {
    conditions.push('c.kind = ?')
    values.push(kind)
  }
  if (after) {
    conditions.push('(c.name > ? OR (c.name = ? AND c.city_code > ?))')
    values.push(after.name, after.name, after.cityCode)
  }
  return db.selectAll(
    `${SELECT_COMMUNITIES} WHERE ${conditions.join(' AND ')} ORDER BY c.name, c.city_code LIMIT ?`,
    [...values, limit + 1]
  )
}

export function lockCommunity(
  db: Database,
  communityId: string
): Promise<{ id: string } | undefined> {
  return db.selectOne('SELECT id FROM communities WHERE id = ? FOR UPDATE', [communityId])
}

export async function insertCommunity(
  db: Database,
  id: string,
  { name, kind, cityCode, description }: CommunityBody,
  createdAt: Date
): Promise<void> {
  await db.execute(
    'INSERT INTO communities (id, name, kind, city_code, description, created_at) VALUES (?)',
    [[id, name, kind, cityCode, description, createdAt]]
  )
}

export async function updateCommunity(
  db: Database,
  id: string,
  { name, kind, cityCode, description }: CommunityBody
): Promise<void> {
  await db.execute(
    'UPDATE communities SET name = ?, kind = ?, city_code = ?, description = ? WHERE id = ?',
    [name, kind, cityCode, description, id]
  )
}

/** Returns the number of rows added: 0 for an existing member. */
export function insertMembership(
  db: Database,
  communityId: string,
  userId: string,
  createdAt: Date
): Promise<number> {
  return db.execute(
    'INSERT IGNORE INTO community_members (community_id, user_id, created_at) VALUES (?)',
    [[communityId, userId, createdAt]]
  )
}

/** Returns the number of rows deleted: 0 for a non-member. */
export function deleteMembership(
  db: Database,
  communityId: string,
  userId: string
): Promise<number> {
  return db.execute('DELETE FROM community_members WHERE community_id = ? AND user_id = ?', [
    communityId,
    userId
  ])
}

export async function addToMemberCount(
  db: Database,
  communityId: string,
  difference: number
): Promise<void> {
  await db.execute('UPDATE communities SET member_count = member_count + ? WHERE id = ?', [
    difference,
    communityId
  ])
}

export function selectUserMemberships(
  db: Database,
  userId: string
): Promise<{ communityId: string; name: string; joinedAt: Date }[]> {
  return db.selectAll(
    `SELECT m.community_id, c.name, m.created_at AS joined_at
     FROM community_members m JOIN communities c ON c.id = m.community_id
     WHERE m.user_id = ? ORDER BY m.community_id`,
    [userId]
  )
}
