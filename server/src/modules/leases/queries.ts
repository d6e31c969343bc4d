import type { Database } from '../../database/database.ts'
import type { CalendarDate } from '../../rules/calendar.ts'
import type { LeaseEndReason, LeaseStatus, LeaseTerms } from '../../rules/leases.ts'

type LeaseRow = LeaseTerms & {
  id: string
  workspaceId: string
  propertyId: string
  tenantId: string
  inquiryId: string | null
  previousLeaseId: string | null
  originalEndDate: CalendarDate | null
  status: LeaseStatus
  endReason: LeaseEndReason | null
  holdExpiresAt: Date | null
  tenantSignedAt: Date | null
  createdAt: Date
}

export type LeaseRecord = LeaseRow & {
  tenantName: string
  propertyTitle: string
  workspaceName: string
}

type NewLease = Omit<LeaseRow, 'originalEndDate' | 'status' | 'endReason' | 'tenantSignedAt'>

type Occupancy = Pick<LeaseRow, 'tenantId' | 'unitLabel' | 'startDate' | 'endDate'>

/** Matches a lease `l` that holds a bed between its dates: awaiting signature, or was in force. */
const HOLDS_BED = `(l.status <> 'ended' OR l.tenant_signed_at IS NOT NULL)
  AND l.end_date >= l.start_date`

export function selectLease(db: Database, leaseId: string): Promise<LeaseRecord | undefined> {
  return db.selectOne(
    `SELECT l.*, w.name AS workspace_name FROM leases l JOIN workspaces w ON w.id = l.workspace_id
     WHERE l.id = ?`,
    [leaseId]
  )
}

export async function lockLease(db: Database, leaseId: string): Promise<void> {
  await db.selectOne('SELECT id FROM leases WHERE id = ? FOR UPDATE', [leaseId])
}

/** The share lock keeps a concurrent rename from failing the foreign keys on the copied names. */
export async function insertLease(db: Database, lease: NewLease): Promise<void> {
  await db.execute(
    `INSERT INTO leases (id, workspace_id, property_id, tenant_id, inquiry_id, previous_lease_id,
       unit_label, start_date, end_date, rent_php, deposit_php, due_day, status, hold_expires_at,
       created_at, tenant_name, property_title)
     SELECT ?, u.name, p.title FROM users u JOIN properties p ON p.id = ? WHERE u.id = ?
     LOCK IN SHARE MODE`,
    [
      [
        ...[lease.id, lease.workspaceId, lease.propertyId, lease.tenantId, lease.inquiryId],
        ...[lease.previousLeaseId, lease.unitLabel, lease.startDate, lease.endDate, lease.rentPhp],
        ...[lease.depositPhp, lease.dueDay, 'invited', lease.holdExpiresAt, lease.createdAt]
      ],
      lease.propertyId,
      lease.tenantId
    ]
  )
}

export function selectOverlappingLeases(
  db: Database,
  propertyId: string,
  { startDate, endDate }: Pick<LeaseTerms, 'startDate' | 'endDate'>
): Promise<Occupancy[]> {
  return db.selectAll(
    `SELECT l.tenant_id, l.unit_label, l.start_date, l.end_date FROM leases l
     WHERE l.property_id = ? AND l.end_date >= ? AND l.start_date <= ? AND ${HOLDS_BED}`,
    [propertyId, startDate, endDate]
  )
}

/** `previous_lease_id` is mostly NULL, so its statistics would make the optimizer scan the table. */
export function selectRenewal(db: Database, leaseId: string): Promise<{ id: string } | undefined> {
  return db.selectOne(
    `SELECT l.id FROM leases l FORCE INDEX (renewals) WHERE l.previous_lease_id = ? AND ${HOLDS_BED}`,
    [leaseId]
  )
}

export function selectCurrentInquiryLease(
  db: Database,
  inquiryId: string
): Promise<{ id: string } | undefined> {
  return db.selectOne('SELECT id FROM leases WHERE inquiry_id = ? AND is_current', [inquiryId])
}

export async function updateLeaseSigned(
  db: Database,
  leaseId: string,
  signedAt: Date
): Promise<void> {
  await db.execute(
    `UPDATE leases SET status = 'active', tenant_signed_at = ?, hold_expires_at = NULL
     WHERE id = ?`,
    [signedAt, leaseId]
  )
}

export async function updateLeaseEnded(
  db: Database,
  leaseId: string,
  endReason: LeaseEndReason
): Promise<void> {
  await db.execute(
    "UPDATE leases SET status = 'ended', end_reason = ?, hold_expires_at = NULL WHERE id = ?",
    [endReason, leaseId]
  )
}

export async function updateEndDate(
  db: Database,
  lease: LeaseRow,
  endDate: CalendarDate
): Promise<void> {
  await db.execute('UPDATE leases SET original_end_date = ?, end_date = ? WHERE id = ?', [
    lease.originalEndDate ?? lease.endDate,
    endDate,
    lease.id
  ])
}

export async function updateUnitLabel(
  db: Database,
  leaseId: string,
  unitLabel: string | null
): Promise<void> {
  await db.execute('UPDATE leases SET unit_label = ? WHERE id = ?', [unitLabel, leaseId])
}

/** Returns the leases whose hold or last day has passed and that are not yet `ended`. */
export function selectLapsedLeases(
  db: Database,
  now: Date,
  today: CalendarDate
): Promise<{ id: string }[]> {
  return db.selectAll(
    `SELECT id FROM leases WHERE hold_expires_at <= ?
     UNION ALL SELECT id FROM leases WHERE status = 'active' AND end_date < ?`,
    [now, today]
  )
}

/** Returns the current leases in which the user is the tenant or owns the workspace. */
export function selectCurrentLeasesOfParty(
  db: Database,
  userId: string
): Promise<{ id: string }[]> {
  return db.selectAll(
    `SELECT id FROM leases WHERE tenant_id = ? AND is_current = TRUE
     UNION SELECT l.id FROM workspaces w JOIN leases l ON l.workspace_id = w.id
     WHERE w.owner_id = ? AND l.is_current = TRUE`,
    [userId, userId]
  )
}

export function selectActiveUser(
  db: Database,
  userId: string
): Promise<{ id: string } | undefined> {
  return db.selectOne("SELECT id FROM users WHERE id = ? AND status = 'active'", [userId])
}
