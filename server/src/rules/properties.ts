export const PROPERTY_TYPES = ['bed', 'room', 'unit'] as const
export const GENDER_POLICIES = ['any', 'male', 'female'] as const
export const PROPERTY_STATUSES = ['draft', 'review', 'published', 'paused'] as const

/** The index of an amenity is its bit in the stored `amenity_mask`: append only. */
export const AMENITIES = [
  'wifi',
  'aircon',
  'private_bathroom',
  'cooking',
  'cctv',
  'study_area',
  'laundry',
  'furnished',
  'parking',
  'pets_allowed',
  'security_guard',
  'water_included',
  'electricity_included',
  'refrigerator',
  'locker',
  'no_curfew'
] as const

export type PropertyType = (typeof PROPERTY_TYPES)[number]
export type GenderPolicy = (typeof GENDER_POLICIES)[number]
export type PropertyStatus = (typeof PROPERTY_STATUSES)[number]
export type Amenity = (typeof AMENITIES)[number]

export function encodeAmenities(amenities: readonly Amenity[]): number {
  return amenities.reduce((mask, amenity) => mask | (1 << AMENITIES.indexOf(amenity)), 0)
}

export function decodeAmenities(mask: number): Amenity[] {
  return AMENITIES.filter((_, index) => mask & (1 << index))
}

export const MAX_TITLE_LENGTH = 100
export const MAX_ADDRESS_LENGTH = 200
export const MAX_DESCRIPTION_LENGTH = 3000
export const MAX_RULES_LENGTH = 3000
export const MAX_PHOTO_COUNT = 20
export const MAX_CAPACITY = 500

/** Encloses the Philippines, Kalayaan included. */
export const PIN_BOUNDS = { south: 4, north: 21.5, west: 114, east: 127 }

export function getMoveInTotal(terms: { pricePhp: number; depositPhp: number }): number {
  return terms.pricePhp + terms.depositPhp
}

/** Each requirement is also an error code. */
export const PUBLISH_REQUIREMENTS = [
  'photo_required',
  'price_required',
  'pin_required',
  'title_required',
  'city_required'
] as const

export type PublishRequirement = (typeof PUBLISH_REQUIREMENTS)[number]

type Pin = { lat: number | null; lng: number | null }

/** Returns what a property still lacks before it can be sent to review. */
export function listUnmetRequirements(
  property: Pin & { hasPhoto: boolean; pricePhp: number; title: string; cityCode: string | null }
): PublishRequirement[] {
  const isMet: Record<PublishRequirement, boolean> = {
    photo_required: property.hasPhoto,
    price_required: property.pricePhp > 0,
    pin_required: property.lat !== null && property.lng !== null,
    title_required: property.title !== '',
    city_required: property.cityCode !== null
  }
  return PUBLISH_REQUIREMENTS.filter((requirement) => !isMet[requirement])
}

export function isApproved(status: PropertyStatus): boolean {
  return status === 'published' || status === 'paused'
}

type Location = Pin & { address: string; cityCode: string | null }

/** A changed location sends an approved property back to review. */
export function hasLocationChanged(before: Location, after: Location): boolean {
  return (
    before.address !== after.address ||
    before.cityCode !== after.cityCode ||
    before.lat !== after.lat ||
    before.lng !== after.lng
  )
}

/** An added photo sends an approved property back to review. Photos are ids or URLs. */
export function hasAddedPhoto(photosBefore: string[], photosAfter: string[]): boolean {
  return photosAfter.some((photo) => !photosBefore.includes(photo))
}
