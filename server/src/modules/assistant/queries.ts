import type { Database } from '../../database/database.ts'
import type { Language } from '../../rules/accounts.ts'

type AssistantPropertyRow = {
  id: string
  title: string
  pricePhp: number
  coverPhotoId: string | null
  isAiEnabled: boolean
  faqCount: number
}

/** Tables with a `workspace_id` column that this module owns. */
export const CONTENT_TABLES = ['faqs', 'templates', 'office_hours'] as const

type ContentTable = (typeof CONTENT_TABLES)[number]

export function selectAssistantProperties(
  db: Database,
  workspaceId: string,
  beforeId: string,
  limit: number
): Promise<AssistantPropertyRow[]> {
  return db.selectAll(
    `SELECT p.id, p.title, p.price_php, p.cover_photo_id, p.is_ai_enabled,
       (SELECT COUNT(*) FROM faqs f WHERE f.property_id = p.id) AS faq_count
     FROM properties p FORCE INDEX (by_workspace)
     WHERE p.workspace_id = ? AND p.id < ? ORDER BY p.id DESC LIMIT ?`,
    [workspaceId, beforeId, limit]
  )
}

export async function isAssistantEnabled(db: Database, propertyId: string): Promise<boolean> {
  const row = await db.selectOne('SELECT id FROM properties WHERE id = ? AND is_ai_enabled', [
    propertyId
  ])
  return row !== undefined
}

export function selectAskerAndMembers(
  db: Database,
  workspaceId: string,
  askerId: string
): Promise<{ id: string; name: string; language: Language }[]> {
  return db.selectAll(
    `SELECT id, name, language FROM users WHERE id = ?
     UNION
     SELECT u.id, u.name, u.language FROM members m JOIN users u ON u.id = m.user_id
     WHERE m.workspace_id = ?`,
    [askerId, workspaceId]
  )
}

export function selectOwnedContent(
  db: Database,
  table: ContentTable,
  ownerId: string
): Promise<object[]> {
  return db.selectAll(
    'SELECT c.* FROM ?? c JOIN workspaces w ON w.id = c.workspace_id WHERE w.owner_id = ?',
    [table, ownerId]
  )
}

export async function deleteOwnedContent(
  db: Database,
  table: ContentTable,
  ownerId: string
): Promise<void> {
  await db.execute(
    'DELETE c FROM ?? c JOIN workspaces w ON w.id = c.workspace_id WHERE w.owner_id = ?',
    [table, ownerId]
  )
}
