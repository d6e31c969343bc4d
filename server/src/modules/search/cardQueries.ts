import { format } from 'mysql2'

import type { Database } from '../../database/database.ts'
import type { CalendarDate } from '../../rules/calendar.ts'
import type { GenderPolicy, PropertyType } from '../../rules/properties.ts'

export type CardRow = {
  id: string
  publishSequence: number
  title: string
  locality: string
  type: PropertyType
  genderPolicy: GenderPolicy
  pricePhp: number
  depositPhp: number
  capacity: number
  vacancyCount: number
  vacantFrom: CalendarDate | null
  coverPhotoId: string | null
  photoCount: number
  isVerified: boolean
  isPromoted: boolean
  isSaved: boolean
}

const IS_SAVED_SQL =
  'EXISTS (SELECT 1 FROM saved_properties WHERE user_id = ? AND property_id = s.property_id)'

/** Returns the columns that select a `CardRow` from `property_search s`. */
export function getCardColumns(viewerId: string | null): string {
  return `s.property_id AS id, s.publish_sequence, s.title, s.locality,
    s.type, s.gender_policy, s.price_php, s.deposit_php, s.capacity, s.vacancy_count,
    s.vacant_from, s.cover_photo_id, s.photo_count, s.is_verified, s.is_promoted,
    ${viewerId ? format(IS_SAVED_SQL, [viewerId]) : 'FALSE'} AS is_saved`
}

export function selectCardsByIds(
  db: Database,
  propertyIds: string[],
  viewerId: string | null
): Promise<CardRow[]> {
  return db.selectAll(
    `SELECT ${getCardColumns(viewerId)} FROM property_search s WHERE s.property_id IN (?)`,
    [propertyIds]
  )
}
