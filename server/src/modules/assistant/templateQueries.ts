import type { Database } from '../../database/database.ts'
import type { Template } from './schemas.ts'

export function selectTemplates(
  db: Database,
  workspaceId: string,
  afterId: string,
  limit: number
): Promise<Template[]> {
  return db.selectAll(
    'SELECT * FROM templates WHERE workspace_id = ? AND id > ? ORDER BY id LIMIT ?',
    [workspaceId, afterId, limit]
  )
}

export function selectTemplate(db: Database, id: string): Promise<Template | undefined> {
  return db.selectOne('SELECT * FROM templates WHERE id = ?', [id])
}

export async function countTemplates(db: Database, workspaceId: string): Promise<number> {
  const row = await db.selectOne<{ templateCount: number }>(
    'SELECT COUNT(*) AS template_count FROM templates WHERE workspace_id = ?',
    [workspaceId]
  )
  return row?.templateCount ?? 0
}

export async function insertTemplate(db: Database, template: Template): Promise<void> {
  await db.execute('INSERT INTO templates (id, workspace_id, title, body) VALUES (?)', [
    [template.id, template.workspaceId, template.title, template.body]
  ])
}

export async function updateTemplate(db: Database, { id, title, body }: Template): Promise<void> {
  await db.execute('UPDATE templates SET title = ?, body = ? WHERE id = ?', [title, body, id])
}

export async function deleteTemplate(db: Database, id: string): Promise<void> {
  await db.execute('DELETE FROM templates WHERE id = ?', [id])
}
