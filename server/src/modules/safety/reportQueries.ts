import type { Database } from '../../database/database.ts'
import type { UserRow } from '../accounts/queries.ts'
import type { ReportBody } from './schemas.ts'

export type ReportRow = ReportBody & {
  id: string
  reporterId: string
  reportedUserId: string
  content: string
  createdAt: Date
}

type QueuedReportRow = ReportRow &
  Pick<UserRow, 'name' | 'avatarId' | 'idStatus'> & { reporterName: string; reportCount: number }

/** A repeated report updates the reason and keeps its first content and queue position. */
export async function upsertReport(db: Database, report: ReportRow): Promise<void> {
  const { id, reporterId, subjectType, subjectId, reportedUserId } = report
  const { content, reason, details, createdAt } = report
  await db.execute(
    `INSERT INTO reports (id, reporter_id, subject_type, subject_id, reported_user_id, content,
       reason, details, created_at)
     VALUES (?) ON DUPLICATE KEY UPDATE reason = VALUES(reason), details = VALUES(details)`,
    [[id, reporterId, subjectType, subjectId, reportedUserId, content, reason, details, createdAt]]
  )
}

// True when the moderator made report `r`, is its subject, or works for the reported listing's
// workspace. Takes the moderator's id twice.
const INVOLVES_MODERATOR = `(? IN (r.reporter_id, r.reported_user_id) OR EXISTS (
  SELECT 1 FROM properties p JOIN members m ON m.workspace_id = p.workspace_id
  WHERE r.subject_type = 'property' AND p.id = r.subject_id AND m.user_id = ?))`

/** Oldest first, without the reports that involve the moderator. */
export function selectReportQueue(
  db: Database,
  moderatorId: string,
  afterId: string,
  limit: number
): Promise<QueuedReportRow[]> {
  return db.selectAll(
    `SELECT r.*, reporter.name AS reporter_name, u.name, u.avatar_id, u.id_status,
       (SELECT COUNT(*) FROM reports same
        WHERE same.subject_id = r.subject_id AND same.subject_type = r.subject_type) AS report_count
     FROM reports r
     JOIN users reporter ON reporter.id = r.reporter_id
     JOIN users u ON u.id = r.reported_user_id
     WHERE r.id > ? AND NOT ${INVOLVES_MODERATOR} ORDER BY r.id LIMIT ?`,
    [afterId, moderatorId, moderatorId, limit]
  )
}

export function selectReport(
  db: Database,
  moderatorId: string,
  reportId: string
): Promise<(ReportRow & { isModeratorInvolved: boolean }) | undefined> {
  return db.selectOne(
    `SELECT r.*, ${INVOLVES_MODERATOR} AS is_moderator_involved FROM reports r WHERE r.id = ?`,
    [moderatorId, moderatorId, reportId]
  )
}

/** Returns the number of reports deleted. */
export function deleteSubjectReports(db: Database, report: ReportRow): Promise<number> {
  return db.execute('DELETE FROM reports WHERE subject_id = ? AND subject_type = ?', [
    report.subjectId,
    report.subjectType
  ])
}

export function selectUserReports(
  db: Database,
  reporterId: string
): Promise<(ReportBody & { createdAt: Date })[]> {
  return db.selectAll(
    `SELECT subject_type, subject_id, reason, details, created_at FROM reports
     WHERE reporter_id = ? ORDER BY id`,
    [reporterId]
  )
}

export async function deleteUserReports(db: Database, userId: string): Promise<void> {
  await db.execute('DELETE FROM reports WHERE reporter_id = ?', [userId])
  await db.execute('DELETE FROM reports WHERE reported_user_id = ?', [userId])
}
