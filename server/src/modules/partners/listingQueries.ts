import type { Database } from '../../database/database.ts'
import type { CalendarDate } from '../../rules/calendar.ts'
import type { GenderPolicy, PropertyType } from '../../rules/properties.ts'

export type PublicListingRow = {
  id: string
  publishSequence: number
  publishedAt: Date
  title: string
  description: string
  rules: string
  type: PropertyType
  genderPolicy: GenderPolicy
  address: string
  city: string
  province: string
  lat: number
  lng: number
  pricePhp: number
  depositPhp: number
  amenityMask: number
  vacancyCount: number
  vacantFrom: CalendarDate | null
  isVerified: boolean
  /** Comma-separated, in display order. */
  photoIds: string | null
}

// Twenty photo ids fit within the default group_concat_max_len of 1,024 bytes.
const SELECT_LISTINGS = `
  SELECT p.id, s.publish_sequence, s.published_at, p.title, p.description, p.rules, p.type,
    p.gender_policy, p.address, c.name AS city, c.province, p.lat, p.lng, p.price_php,
    p.deposit_php, p.amenity_mask, p.vacancy_count, p.vacant_from, p.is_verified,
    (SELECT GROUP_CONCAT(media_id ORDER BY position) FROM property_photos
     WHERE property_id = p.id) AS photo_ids
  FROM property_search s
  STRAIGHT_JOIN properties p ON p.id = s.property_id
  STRAIGHT_JOIN cities c ON c.code = s.city_code`

export function selectPublicListing(
  db: Database,
  propertyId: string
): Promise<PublicListingRow | undefined> {
  return db.selectOne(`${SELECT_LISTINGS} WHERE s.property_id = ?`, [propertyId])
}

export function selectPromotedListings(
  db: Database,
  batch: { afterSequence: number; vacantBy: CalendarDate; rowCount: number }
): Promise<PublicListingRow[]> {
  return db.selectAll(
    `${SELECT_LISTINGS}
     WHERE s.is_promoted = TRUE AND s.publish_sequence > ?
       AND s.vacancy_count > 0 AND s.vacant_from <= ?
     ORDER BY s.publish_sequence LIMIT ?`,
    [batch.afterSequence, batch.vacantBy, batch.rowCount]
  )
}
