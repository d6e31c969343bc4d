import type { Database } from '../../database/database.ts'
import type { Faq } from './schemas.ts'

/** `propertyId` adds that property's FAQs to the workspace-wide ones. Undefined selects all. */
export function selectFaqs(
  db: Database,
  { workspaceId, propertyId }: { workspaceId: string; propertyId?: string | null },
  { beforeId, limit }: { beforeId: string; limit: number }
): Promise<Faq[]> {
  return db.selectAll(
    `SELECT * FROM faqs
     WHERE workspace_id = ? AND (? OR property_id IS NULL OR property_id = ?) AND id < ?
     ORDER BY id DESC LIMIT ?`,
    [workspaceId, propertyId === undefined, propertyId ?? '', beforeId, limit]
  )
}

export function selectApplicableFaqs(
  db: Database,
  workspaceId: string,
  propertyId: string
): Promise<Faq[]> {
  return db.selectAll(
    `SELECT * FROM faqs WHERE workspace_id = ? AND (property_id IS NULL OR property_id = ?)
     ORDER BY id`,
    [workspaceId, propertyId]
  )
}

export function selectFaq(db: Database, id: string): Promise<Faq | undefined> {
  return db.selectOne('SELECT * FROM faqs WHERE id = ?', [id])
}

/** Counts the other FAQs with the same workspace and property as `faq`. */
export async function countSiblingFaqs(db: Database, faq: Faq): Promise<number> {
  const row = await db.selectOne<{ faqCount: number }>(
    'SELECT COUNT(*) AS faq_count FROM faqs WHERE workspace_id = ? AND property_id <=> ? AND id <> ?',
    [faq.workspaceId, faq.propertyId, faq.id]
  )
  return row?.faqCount ?? 0
}

export async function insertFaq(db: Database, faq: Faq): Promise<void> {
  await db.execute(
    'INSERT INTO faqs (id, workspace_id, property_id, question, answer) VALUES (?)',
    [[faq.id, faq.workspaceId, faq.propertyId, faq.question, faq.answer]]
  )
}

export async function updateFaq(db: Database, faq: Faq): Promise<void> {
  await db.execute('UPDATE faqs SET property_id = ?, question = ?, answer = ? WHERE id = ?', [
    faq.propertyId,
    faq.question,
    faq.answer,
    faq.id
  ])
}

export async function deleteFaq(db: Database, id: string): Promise<void> {
  await db.execute('DELETE FROM faqs WHERE id = ?', [id])
}
