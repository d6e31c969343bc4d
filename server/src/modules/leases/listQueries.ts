import { toContainsPattern, type Database, type SqlValue } from '../../database/database.ts'
import type { IdStatus } from '../../rules/accounts.ts'
import type { CalendarDate } from '../../rules/calendar.ts'
import type { TenantFilter } from '../../rules/leases.ts'
import type { LeaseRecord } from './queries.ts'
import type { Lease, TenantCounts } from './schemas.ts'

export type LeaseSummaryRow = Omit<
  LeaseRecord,
  'workspaceId' | 'workspaceName' | 'inquiryId' | 'previousLeaseId' | 'tenantSignedAt' | 'createdAt'
> & {
  isCurrent: boolean
  isRenewed: boolean
  unitSortKey: string
  pricePhp: number
  coverPhotoId: string | null
  avatarId: string | null
  idStatus: IdStatus
}

type TenantSearch = {
  workspaceId: string
  filter: TenantFilter
  endingByDate: CalendarDate
  propertyId?: string
  words: string[]
  after?: [propertyId: string, unitSortKey: string, leaseId: string]
  limit: number
}

// The index is forced for the reason given at `selectRenewal`.
const IS_RENEWED = `EXISTS (SELECT 1 FROM leases r FORCE INDEX (renewals)
  WHERE r.previous_lease_id = l.id AND r.tenant_signed_at IS NOT NULL
    AND r.end_date >= r.start_date)`
const IS_ENDING = `(l.status = 'active' AND l.end_date <= ? AND NOT ${IS_RENEWED})`

// STRAIGHT_JOIN keeps `leases` first, so that its index supplies the order and LIMIT stops early.
const SELECT_SUMMARIES = `SELECT STRAIGHT_JOIN l.id, l.property_id, l.tenant_id, l.unit_label,
    l.start_date, l.end_date, l.original_end_date, l.rent_php, l.deposit_php, l.due_day, l.status,
    l.end_reason, l.hold_expires_at, l.is_current, l.unit_sort_key, ${IS_RENEWED} AS is_renewed,
    l.property_title, l.tenant_name, p.price_php, p.cover_photo_id, u.avatar_id, u.id_status
  FROM leases l`
const SUMMARY_JOINS = 'JOIN properties p ON p.id = l.property_id JOIN users u ON u.id = l.tenant_id'

export function selectLeaseSummary(
  db: Database,
  leaseId: string
): Promise<LeaseSummaryRow | undefined> {
  return db.selectOne(`${SELECT_SUMMARIES} ${SUMMARY_JOINS} WHERE l.id = ?`, [leaseId])
}

/** Current leases come first, and the newest first within each group. */
export function selectTenantLeases(
  db: Database,
  tenantId: string,
  after: [isCurrent: boolean, leaseId: string] | undefined,
  limit: number
): Promise<LeaseSummaryRow[]> {
  const afterCondition = 'AND (l.is_current < ? OR (l.is_current = ? AND l.id < ?))'
  return db.selectAll(
    `${SELECT_SUMMARIES} ${SUMMARY_JOINS} WHERE l.tenant_id = ? ${after ? afterCondition : ''}
     ORDER BY l.is_current DESC, l.id DESC LIMIT ?`,
    [tenantId, ...(after ? [after[0], ...after] : []), limit]
  )
}

export function selectWorkspaceLeases(
  db: Database,
  { workspaceId, filter, endingByDate, propertyId, words, after, limit }: TenantSearch
): Promise<LeaseSummaryRow[]> {
  const conditions: [sql: string, ...values: SqlValue[]][] = [
    ['l.workspace_id = ? AND l.is_current = ?', workspaceId, filter !== 'past']
  ]
  if (filter === 'unsigned') conditions.push(["l.status = 'invited'"])
  if (filter === 'ending') conditions.push([IS_ENDING, endingByDate])
  if (propertyId) conditions.push(['l.property_id = ?', propertyId])
  for (const word of words) {
    const pattern = toContainsPattern(word)
    const sql = '(l.tenant_name LIKE ? OR l.unit_label LIKE ? OR l.property_title LIKE ?)'
    conditions.push([sql, pattern, pattern, pattern])
  }
  if (after) {
    const [afterPropertyId, afterUnit, afterId] = after
    conditions.push([
      `(l.property_id > ? OR (l.property_id = ?
         AND (l.unit_sort_key > ? OR (l.unit_sort_key = ? AND l.id > ?))))`,
      ...[afterPropertyId, afterPropertyId, afterUnit, afterUnit, afterId]
    ])
  }
  return db.selectAll(
    `${SELECT_SUMMARIES} FORCE INDEX (tenant_list) ${SUMMARY_JOINS}
     WHERE ${conditions.map(([sql]) => sql).join(' AND ')}
     ORDER BY l.property_id, l.unit_sort_key, l.id LIMIT ?`,
    [...conditions.flatMap(([, ...values]) => values), limit]
  )
}

export function selectTenantCounts(
  db: Database,
  workspaceId: string,
  endingByDate: CalendarDate
): Promise<TenantCounts | undefined> {
  return db.selectOne(
    `SELECT COUNT(*) AS current_count,
       COUNT(IF(l.status = 'invited', 1, NULL)) AS unsigned_count,
       COUNT(IF(${IS_ENDING}, 1, NULL)) AS ending_count,
       (SELECT COUNT(*) FROM tenant_invitations WHERE workspace_id = ? AND status = 'pending')
         AS invitation_count
     FROM leases l FORCE INDEX (tenant_counts) WHERE l.workspace_id = ? AND l.is_current = TRUE`,
    [endingByDate, workspaceId, workspaceId]
  )
}

/** Returns the contact details of the lease's tenant or of its workspace's owner. */
export function selectPartyContact(
  db: Database,
  leaseId: string,
  party: 'tenant' | 'workspace'
): Promise<NonNullable<Lease['contact']> | undefined> {
  return db.selectOne(
    `SELECT u.name, u.email, u.phone FROM leases l
     JOIN workspaces w ON w.id = l.workspace_id JOIN users u ON u.id = ??
     WHERE l.id = ? AND u.status IN ('active', 'suspended')`,
    [party === 'tenant' ? 'l.tenant_id' : 'w.owner_id', leaseId]
  )
}

export function selectLeaseExport(db: Database, userId: string): Promise<unknown[]> {
  return db.selectAll(
    `SELECT l.id, IF(l.tenant_id = ?, 'tenant', 'landlord') AS role, l.property_title,
       l.unit_label, l.start_date, l.end_date, l.rent_php, l.deposit_php, l.due_day, l.status,
       l.end_reason, l.created_at AS landlord_signed_at, l.tenant_signed_at, d.tenant_signature,
       f.sha256
     FROM (
       SELECT id FROM leases WHERE tenant_id = ?
       UNION SELECT o.id FROM workspaces w JOIN leases o ON o.workspace_id = w.id
       WHERE w.owner_id = ?
     ) own
     JOIN leases l ON l.id = own.id
     LEFT JOIN lease_documents d ON d.lease_id = l.id
     LEFT JOIN lease_files f ON f.id = d.file_id
     ORDER BY l.id`,
    [userId, userId, userId]
  )
}
