import type { Amenity, PropertyType } from '@/server/src/rules/properties'

import type { IconName } from './icons'

export const AMENITY_ICONS: Record<Amenity, IconName> = {
  wifi: 'wifi',
  aircon: 'snow-outline',
  private_bathroom: 'water-outline',
  cooking: 'restaurant-outline',
  cctv: 'videocam-outline',
  study_area: 'book-outline',
  laundry: 'shirt-outline',
  furnished: 'bed-outline',
  parking: 'car-outline',
  pets_allowed: 'paw-outline',
  security_guard: 'shield-outline',
  water_included: 'rainy-outline',
  electricity_included: 'flash-outline',
  refrigerator: 'cube-outline',
  locker: 'lock-closed-outline',
  no_curfew: 'moon-outline'
}

export const PROPERTY_TYPE_ICONS: Record<PropertyType, IconName> = {
  bed: 'bed-outline',
  room: 'enter-outline',
  unit: 'business-outline'
}
