import type { Schema } from '@/lib/api/types'

const property = {
  id: 'property-1',
  title: "Ladies' bedspace near UST",
  pricePhp: 3800,
  photoUrl: null
}

const progress = {
  id: 'inquiry-1',
  stage: 'applied',
  isWithdrawn: false,
  moveInDate: '2099-02-01',
  months: 12,
  occupants: 1,
  viewingAt: null,
  updatedAt: '2027-01-10T02:00:00.000Z'
} as const

const detail = { property, propertyId: property.id, message: 'Hi po!', lease: null }
const firstMove = { fromStage: null, toStage: 'applied', createdAt: progress.updatedAt } as const

export const card: Schema<'InquiryCard'> = {
  ...progress,
  propertyTitle: property.title,
  declinedFromStage: null,
  renter: { id: 'renter-1', name: 'Bea Santos', avatarUrl: null },
  idStatus: 'verified',
  assignee: null
}

export const inquiry: Schema<'Inquiry'> = {
  ...card,
  ...detail,
  workspaceId: 'workspace-1',
  renterId: 'renter-1',
  assigneeId: null,
  notes: '',
  hasSignedLease: false,
  history: [{ ...firstMove, id: 'move-1', authorName: 'Bea Santos' }]
}

export const application: Schema<'Application'> = {
  ...progress,
  ...detail,
  address: 'Dapitan St, Manila',
  bookingId: null,
  history: [firstMove]
}

export const listing = { ...property, workspaceId: 'workspace-1', photos: [], vacantFrom: null }

export const workload: Schema<'Workload'> = {
  unassignedCount: 4,
  assignees: [
    { id: 'staff-1', name: 'Cora Reyes', avatarUrl: null, openCount: 0 },
    { id: 'staff-2', name: 'Ramon Mendoza', avatarUrl: null, openCount: 7 }
  ]
}

/** Friday, January 16, at 1:30 PM in Manila. */
export const slot: Schema<'ViewingSlot'> = {
  id: 'slot-1',
  propertyId: property.id,
  startsAt: '2099-01-16T05:30:00.000Z',
  capacity: 2,
  booked: 1
}
