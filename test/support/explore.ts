import type { Schema } from '@/lib/api/types'

import { mockApi } from './mockApi'

export const manila: Schema<'City'> = {
  code: '1380600000',
  name: 'Manila',
  province: 'Metro Manila',
  lat: 14.6,
  lng: 120.98,
  isHighlyUrbanized: true
}

const sharedFields = {
  id: 'property-1',
  title: "Ladies' bedspace near UST",
  type: 'bed',
  genderPolicy: 'female',
  pricePhp: 3800,
  moveInTotalPhp: 11_400,
  capacity: 12,
  vacancyCount: 3,
  vacantFrom: '2020-01-01',
  verified: true,
  promoted: false,
  isSaved: false
} as const

export const listingCard: Schema<'ListingCard'> = {
  ...sharedFields,
  locality: 'Sampaloc, Manila',
  photoUrl: 'https://pugad.test/1.card.webp',
  photoCount: 2
}

export const listingDetail: Schema<'Property'> = {
  ...sharedFields,
  workspaceId: 'workspace-1',
  workspaceName: 'Reyes Residences',
  description: 'Five minutes from the Dapitan gate.',
  address: 'Dapitan St, Sampaloc',
  cityCode: manila.code,
  city: manila.name,
  cityDetails: manila,
  lat: 14.6112,
  lng: 120.9891,
  depositPhp: 7600,
  amenities: ['wifi', 'aircon', 'cctv', 'study_area', 'laundry'],
  rules: 'Gate closes at 10 PM.',
  photos: ['https://pugad.test/1.jpg', 'https://pugad.test/2.jpg'],
  thumbnails: ['https://pugad.test/1.card.webp', 'https://pugad.test/2.card.webp'],
  externalOccupantCount: 9,
  availableFrom: '2020-01-01',
  shareUrl: 'https://pugad.test/listings/property-1',
  owner: {
    id: 'staff-1',
    name: 'Cora Reyes',
    avatarUrl: null,
    isIdVerified: true,
    joinedYear: 2025
  },
  status: 'published',
  aiEnabled: false,
  rejectReason: null,
  submittedAt: null,
  updatedAt: '2027-01-01T00:00:00.000Z'
}

/** Returns the query string fields of the app's latest GET request to `url`. */
export function getLastQuery(url: string): unknown {
  return mockApi.history.get.findLast((request) => request.url === url)?.params
}
