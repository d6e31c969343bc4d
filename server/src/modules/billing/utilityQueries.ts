import type { Database } from '../../database/database.ts'
import type { DateRange } from '../../rules/vacancy.ts'

export type OccupancyRow = DateRange & {
  leaseId: string
  tenantId: string
  tenantName: string
  unitLabel: string | null
}

/** Returns the signed leases that overlap `period`, earliest first. */
export function selectOccupancies(
  db: Database,
  propertyId: string,
  period: DateRange
): Promise<OccupancyRow[]> {
  return db.selectAll(
    `SELECT l.id AS lease_id, l.tenant_id, l.tenant_name, l.unit_label, l.start_date, l.end_date
     FROM leases l
     WHERE l.property_id = ? AND l.tenant_signed_at IS NOT NULL
       AND l.start_date <= ? AND l.end_date >= ? AND l.end_date >= l.start_date
     ORDER BY l.start_date, l.id`,
    [propertyId, period.endDate, period.startDate]
  )
}
