import type { Database } from '../../database/database.ts'
import type { OfficeDay } from '../../rules/officeHours.ts'

export function selectOfficeHours(db: Database, workspaceId: string): Promise<OfficeDay[]> {
  return db.selectAll(
    `SELECT day, open_time AS \`open\`, close_time AS \`close\` FROM office_hours
     WHERE workspace_id = ? ORDER BY day`,
    [workspaceId]
  )
}

/** Must run in a transaction. The workspace's row lock stops two saves from merging. */
export async function replaceOfficeHours(
  db: Database,
  workspaceId: string,
  officeHours: OfficeDay[]
): Promise<void> {
  await db.selectOne('SELECT id FROM workspaces WHERE id = ? FOR UPDATE', [workspaceId])
  await db.execute('DELETE FROM office_hours WHERE workspace_id = ?', [workspaceId])
  if (officeHours.length === 0) return
  await db.execute('INSERT INTO office_hours (workspace_id, day, open_time, close_time) VALUES ?', [
    officeHours.map(({ day, open, close }) => [workspaceId, day, open, close])
  ])
}
