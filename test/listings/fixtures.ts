import type { Schema } from '@/lib/api/types'

export function createProperty(overrides: Partial<Schema<'Property'>> = {}): Schema<'Property'> {
  return {
    id: 'property-1',
    workspaceId: 'workspace-1',
    workspaceName: 'Reyes Residences',
    title: 'Sunny room off Taft',
    description: '',
    type: 'room',
    address: 'Estrada St, Malate',
    cityCode: '1380600000',
    city: 'Manila',
    cityDetails: {
      code: '1380600000',
      name: 'Manila',
      province: 'Metro Manila',
      lat: 14.6,
      lng: 120.98,
      isHighlyUrbanized: true
    },
    lat: 14.56,
    lng: 120.99,
    pricePhp: 7500,
    depositPhp: 15_000,
    moveInTotalPhp: 22_500,
    genderPolicy: 'any',
    amenities: ['wifi'],
    rules: '',
    photos: ['photo-1.jpg', 'photo-2.jpg'],
    thumbnails: ['photo-1.card.webp', 'photo-2.card.webp'],
    capacity: 4,
    externalOccupantCount: 1,
    vacancyCount: 3,
    availableFrom: '2027-01-01',
    vacantFrom: '2027-01-01',
    status: 'published',
    verified: true,
    promoted: false,
    aiEnabled: false,
    rejectReason: null,
    submittedAt: null,
    isSaved: false,
    shareUrl: 'https://pugad.test/listings/property-1',
    owner: {
      id: 'staff-1',
      name: 'Cora Reyes',
      avatarUrl: null,
      isIdVerified: true,
      joinedYear: 2025
    },
    updatedAt: '2027-01-10T00:00:00.000Z',
    ...overrides
  }
}
