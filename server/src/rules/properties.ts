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
