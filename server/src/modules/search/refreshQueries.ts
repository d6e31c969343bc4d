import type { Database } from '../../database/database.ts'
import type { CalendarDate } from '../../rules/calendar.ts'
import type { DateRange, Vacancy } from '../../rules/vacancy.ts'

export type SourceRow = Vacancy & {
  id: string
  capacity: number
  externalOccupantCount: number
  availableFrom: CalendarDate
}

export type StateRow = {
  id: string
  isPublic: boolean
  isVerified: boolean
  isStoredAsVerified: boolean
  address: string
  cityName: string | null
  locality: string
}

// With few workspaces the optimizer would start from them and read all of their properties.
const PROPERTIES_WITH_OWNER = `properties p FORCE INDEX (PRIMARY)
  STRAIGHT_JOIN workspaces w ON w.id = p.workspace_id
  STRAIGHT_JOIN users workspace_owner ON workspace_owner.id = w.owner_id`
const IS_PUBLIC = "p.status = 'published' AND workspace_owner.status = 'active'"
const HOLDS_BED = "status IN ('invited', 'active')"

/** The expression that fills each rewritten column of `property_search`. */
const SEARCH_COLUMNS = {
  city_code: 'p.city_code',
  type: 'p.type',
  gender_policy: 'p.gender_policy',
  is_verified: 'p.is_verified',
  is_promoted: 'p.is_promoted',
  price_php: 'p.price_php',
  amenity_mask: 'p.amenity_mask',
  vacant_from: 'p.vacant_from',
  lat_e6: 'ROUND(p.lat * 1000000)',
  lng_e6: 'ROUND(p.lng * 1000000)',
  lat_band: 'FLOOR(ROUND(p.lat * 1000000) / 10000)',
  title: 'p.title',
  locality: 'p.locality',
  deposit_php: 'p.deposit_php',
  capacity: 'p.capacity',
  vacancy_count: 'p.vacancy_count',
  photo_count: '(SELECT COUNT(*) FROM property_photos photo WHERE photo.property_id = p.id)',
  cover_photo_id: 'p.cover_photo_id'
}

const UPSERT_SEARCH_ROWS = `
  INSERT INTO property_search (property_id, published_at, ${Object.keys(SEARCH_COLUMNS).join()})
  SELECT p.id, ?, ${Object.values(SEARCH_COLUMNS).join()}
  FROM ${PROPERTIES_WITH_OWNER}
  WHERE p.id IN (?) AND ${IS_PUBLIC} ORDER BY p.id
  ON DUPLICATE KEY UPDATE ${Object.entries(SEARCH_COLUMNS)
    .map(([column, expression]) => `property_search.${column} = ${expression}`)
    .join()}`

export function lockProperties(db: Database, propertyIds: string[]): Promise<SourceRow[]> {
  return db.selectAll(
    `SELECT id, capacity, external_occupant_count, available_from, vacancy_count, vacant_from
     FROM properties WHERE id IN (?) ORDER BY id FOR UPDATE`,
    [propertyIds]
  )
}

export function selectHoldingLeases(
  db: Database,
  propertyIds: string[]
): Promise<(DateRange & { propertyId: string })[]> {
  return db.selectAll(
    `SELECT property_id, start_date, end_date FROM leases WHERE property_id IN (?) AND ${HOLDS_BED}`,
    [propertyIds]
  )
}

export async function updateVacancy(
  db: Database,
  propertyId: string,
  { vacancyCount, vacantFrom }: Vacancy
): Promise<void> {
  await db.execute('UPDATE properties SET vacancy_count = ?, vacant_from = ? WHERE id = ?', [
    vacancyCount,
    vacantFrom,
    propertyId
  ])
}

/** A plain read: joining `users` in an UPDATE would lock the owner after the property. */
export function selectStates(db: Database, propertyIds: string[]): Promise<StateRow[]> {
  return db.selectAll(
    `SELECT p.id, ${IS_PUBLIC} AS is_public, p.address, p.locality,
       p.is_verified AS is_stored_as_verified,
       (SELECT name FROM cities WHERE code = p.city_code) AS city_name,
       p.status IN ('published', 'paused') AND workspace_owner.id_status = 'verified' AS is_verified
     FROM ${PROPERTIES_WITH_OWNER} WHERE p.id IN (?)`,
    [propertyIds]
  )
}

export async function updateLocality(
  db: Database,
  propertyId: string,
  locality: string
): Promise<void> {
  await db.execute('UPDATE properties SET locality = ? WHERE id = ?', [locality, propertyId])
}

export async function updateVerified(
  db: Database,
  propertyIds: string[],
  verifiedIds: string[]
): Promise<void> {
  // The empty string keeps the list valid when no listing is verified.
  await db.execute('UPDATE properties SET is_verified = id IN (?) WHERE id IN (?)', [
    ['', ...verifiedIds],
    propertyIds
  ])
}

export async function deleteSearchRows(db: Database, propertyIds: string[]): Promise<void> {
  await db.execute('DELETE FROM property_search WHERE property_id IN (?)', [propertyIds])
}

export async function upsertSearchRows(
  db: Database,
  propertyIds: string[],
  publishedAt: Date
): Promise<void> {
  await db.execute(UPSERT_SEARCH_ROWS, [publishedAt, propertyIds])
}

export function selectOwnedProperties(db: Database, ownerId: string): Promise<{ id: string }[]> {
  return db.selectAll(
    'SELECT p.id FROM workspaces w JOIN properties p ON p.workspace_id = w.id WHERE w.owner_id = ?',
    [ownerId]
  )
}

export function selectWorkspaceProperties(
  db: Database,
  workspaceId: string
): Promise<{ id: string }[]> {
  return db.selectAll('SELECT id FROM properties WHERE workspace_id = ?', [workspaceId])
}

export function selectPropertiesWithLapsedLeases(
  db: Database,
  today: CalendarDate
): Promise<{ id: string }[]> {
  return db.selectAll(
    `SELECT DISTINCT property_id AS id FROM leases WHERE ${HOLDS_BED} AND end_date < ?`,
    [today]
  )
}
