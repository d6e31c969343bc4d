import type { Database } from '../../database/database.ts'
import type { Stage } from '../../rules/pipeline.ts'

/** Ordered by property, so that callers take the property locks in a consistent order. */
export function selectRenterInquiryIds(
  db: Database,
  renterId: string,
  stages: readonly Stage[]
): Promise<{ id: string }[]> {
  return db.selectAll(
    'SELECT id FROM inquiries WHERE renter_id = ? AND stage IN (?) ORDER BY property_id',
    [renterId, stages]
  )
}

export async function clearAssignee(
  db: Database,
  userId: string,
  workspaceId: string | null
): Promise<void> {
  await db.execute(
    `UPDATE inquiries SET assignee_id = NULL
     WHERE assignee_id = ? AND workspace_id = COALESCE(?, workspace_id)`,
    [userId, workspaceId]
  )
}

/** Staff notes describe the renter, so they are erased with the renter's own answers. */
export async function clearRenterDetails(db: Database, renterId: string): Promise<void> {
  await db.execute(
    `UPDATE inquiries SET message = '', notes = '', move_in_date = NULL, months = NULL,
       occupants = NULL WHERE renter_id = ?`,
    [renterId]
  )
}

export function selectExportedInquiries(db: Database, renterId: string): Promise<object[]> {
  return db.selectAll(
    `SELECT i.id, i.property_id, p.title AS property_title, i.stage, i.is_withdrawn,
       i.move_in_date, i.months, i.occupants, i.message, i.created_at, i.updated_at
     FROM inquiries i JOIN properties p ON p.id = i.property_id
     WHERE i.renter_id = ? ORDER BY i.id`,
    [renterId]
  )
}
