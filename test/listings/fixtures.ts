import type { Schema } from '@/lib/api/types'

import { listingDetail } from '../support/explore'

export function createProperty(overrides: Partial<Schema<'Property'>> = {}): Schema<'Property'> {
  return {
    ...listingDetail,
    title: 'Sunny room off Taft',
    pricePhp: 7500,
    depositPhp: 15_000,
    photos: ['photo-1.jpg', 'photo-2.jpg'],
    capacity: 4,
    externalOccupantCount: 1,
    vacancyCount: 3,
    ...overrides
  }
}
