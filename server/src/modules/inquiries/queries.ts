import type { Database } from '../../database/database.ts'
import { isOpenStage, type Stage } from '../../rules/pipeline.ts'
import type { WorkspaceRole } from '../../rules/workspaces.ts'

export type InquiryRecord = {
  id: string
  workspaceId: string
  propertyId: string
  renterId: string
  assigneeId: string | null
  stage: Stage
  isOpen: boolean
  isWithdrawn: boolean
  moveInDate: string | null
  months: number | null
  occupants: number | null
  message: string
  notes: string
  createdAt: Date
  updatedAt: Date
  renterName: string
  propertyTitle: string
}

export type StageMove = {
  id: string
  inquiryId: string
  authorId: string
  fromStage: Stage | null
  toStage: Stage
  createdAt: Date
}

const SELECT_RECORD = `SELECT i.*, u.name AS renter_name, p.title AS property_title
  FROM inquiries i JOIN users u ON u.id = i.renter_id JOIN properties p ON p.id = i.property_id`

export function selectInquiry(db: Database, id: string): Promise<InquiryRecord | undefined> {
  return db.selectOne(`${SELECT_RECORD} WHERE i.id = ?`, [id])
}

export function selectOpenInquiry(
  db: Database,
  propertyId: string,
  renterId: string
): Promise<InquiryRecord | undefined> {
  return db.selectOne(
    `${SELECT_RECORD} WHERE i.renter_id = ? AND i.property_id = ? AND i.is_open = TRUE`,
    [renterId, propertyId]
  )
}

/** FOR UPDATE does not extend to a subquery, so the inquiry's own row stays unlocked. */
export async function lockInquiryProperty(db: Database, inquiryId: string): Promise<void> {
  await db.selectOne(
    'SELECT id FROM properties WHERE id = (SELECT property_id FROM inquiries WHERE id = ?) FOR UPDATE',
    [inquiryId]
  )
}

export async function insertInquiry(
  db: Database,
  inquiry: Pick<
    InquiryRecord,
    'id' | 'workspaceId' | 'propertyId' | 'renterId' | 'stage' | 'createdAt'
  >
): Promise<void> {
  const { id, workspaceId, propertyId, renterId, stage, createdAt } = inquiry
  await db.execute(
    `INSERT INTO inquiries
       (id, workspace_id, property_id, renter_id, stage, is_open, created_at, updated_at) VALUES (?)`,
    [
      [
        id,
        workspaceId,
        propertyId,
        renterId,
        stage,
        isOpenStage(stage) || null,
        createdAt,
        createdAt
      ]
    ]
  )
}

export async function updateStage(
  db: Database,
  { inquiryId, toStage, createdAt }: Omit<StageMove, 'id'>,
  isWithdrawn: boolean
): Promise<void> {
  await db.execute(
    'UPDATE inquiries SET stage = ?, is_open = ?, is_withdrawn = ?, updated_at = ? WHERE id = ?',
    [toStage, isOpenStage(toStage) || null, isWithdrawn, createdAt, inquiryId]
  )
}

export async function insertStageMove(db: Database, move: StageMove): Promise<void> {
  await db.execute(
    `INSERT INTO inquiry_moves (id, inquiry_id, author_id, from_stage, to_stage, created_at)
     VALUES (?)`,
    [[move.id, move.inquiryId, move.authorId, move.fromStage, move.toStage, move.createdAt]]
  )
}

export async function updateAssignee(
  db: Database,
  inquiryId: string,
  assigneeId: string | null
): Promise<void> {
  await db.execute('UPDATE inquiries SET assignee_id = ? WHERE id = ?', [assigneeId, inquiryId])
}

/** Returns the members who can read an inquiry with this assignee. */
export function selectReaders(
  db: Database,
  { workspaceId, assigneeId }: Pick<InquiryRecord, 'workspaceId' | 'assigneeId'>
): Promise<{ userId: string; role: WorkspaceRole }[]> {
  return db.selectAll(
    `SELECT user_id, role FROM members
     WHERE workspace_id = ? AND (role <> 'agent' OR user_id = ?)`,
    [workspaceId, assigneeId]
  )
}

/** The shared lock keeps the member from being removed until the assignment commits. */
export function lockMember(
  db: Database,
  workspaceId: string,
  userId: string
): Promise<{ role: WorkspaceRole } | undefined> {
  return db.selectOne(
    'SELECT role FROM members WHERE workspace_id = ? AND user_id = ? LOCK IN SHARE MODE',
    [workspaceId, userId]
  )
}
