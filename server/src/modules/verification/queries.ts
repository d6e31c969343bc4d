import type { Database } from '../../database/database.ts'
import type { IdSubmission } from './schemas.ts'

export type SubmissionRow = Pick<IdSubmission, 'id' | 'userId' | 'status' | 'createdAt'> & {
  frontId: string
  selfieId: string
}

export type ModerationDecision = {
  moderatorId: string
  subjectType: string
  subjectId: string
  decision: string
  reason?: string | null
}

const SUBMISSION_COLUMNS = 's.id, s.user_id, s.front_id, s.selfie_id, s.status, s.created_at'

export async function replaceSubmission(db: Database, row: SubmissionRow): Promise<void> {
  await db.execute('DELETE FROM id_submissions WHERE user_id = ?', [row.userId])
  await db.execute(
    'INSERT INTO id_submissions (id, user_id, front_id, selfie_id, status, created_at) VALUES (?)',
    [[row.id, row.userId, row.frontId, row.selfieId, row.status, row.createdAt]]
  )
}

export function selectSubmission(db: Database, id: string): Promise<SubmissionRow | undefined> {
  return db.selectOne(`SELECT ${SUBMISSION_COLUMNS} FROM id_submissions s WHERE s.id = ?`, [id])
}

export function selectUserSubmission(
  db: Database,
  userId: string
): Promise<(SubmissionRow & { reviewedAt: Date | null }) | undefined> {
  return db.selectOne(
    `SELECT ${SUBMISSION_COLUMNS}, s.reviewed_at FROM id_submissions s WHERE s.user_id = ?`,
    [userId]
  )
}

export function selectPendingSubmissions(
  db: Database,
  moderatorId: string,
  afterId: string,
  limit: number
): Promise<(SubmissionRow & { userName: string })[]> {
  return db.selectAll(
    `SELECT ${SUBMISSION_COLUMNS}, u.name AS user_name
     FROM id_submissions s STRAIGHT_JOIN users u ON u.id = s.user_id
     WHERE s.status = 'pending' AND s.id > ? AND s.user_id <> ? AND u.status = 'active'
     ORDER BY s.id LIMIT ?`,
    [afterId, moderatorId, limit]
  )
}

/** Returns false when the submission is no longer pending. */
export async function updatePendingSubmission(
  db: Database,
  id: string,
  review: { status: 'verified' | 'rejected'; reviewedBy: string; reviewedAt: Date }
): Promise<boolean> {
  const rowCount = await db.execute(
    `UPDATE id_submissions SET status = ?, reviewed_by = ?, reviewed_at = ?
     WHERE id = ? AND status = 'pending'`,
    [review.status, review.reviewedBy, review.reviewedAt, id]
  )
  return rowCount > 0
}

export async function insertDecision(
  db: Database,
  row: ModerationDecision & { id: string; createdAt: Date }
): Promise<void> {
  const { id, moderatorId, subjectType, subjectId, decision, reason = null, createdAt } = row
  await db.execute(
    `INSERT INTO moderation_decisions
       (id, moderator_id, subject_type, subject_id, decision, reason, created_at) VALUES (?)`,
    [[id, moderatorId, subjectType, subjectId, decision, reason, createdAt]]
  )
}

export async function clearDecisionReasons(db: Database, subjectIds: string[]): Promise<void> {
  await db.execute('UPDATE moderation_decisions SET reason = NULL WHERE subject_id IN (?)', [
    subjectIds
  ])
}
