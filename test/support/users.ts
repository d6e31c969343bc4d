import type { Schema } from '@/lib/api/types'

export const renter: Schema<'User'> = {
  id: 'renter-1',
  name: 'Bea Santos',
  email: 'bea@example.com',
  phone: null,
  avatarUrl: null,
  roles: ['renter'],
  language: 'en',
  idStatus: 'verified',
  idRejectReason: null,
  createdAt: '2026-06-01T00:00:00.000Z',
  workspaces: []
}

/** Returns a member of `workspace-1`. */
export function createStaff(
  role: Schema<'Membership'>['role'],
  plan: Schema<'Membership'>['plan'] = 'enterprise'
): Schema<'User'> {
  return {
    ...renter,
    id: 'staff-1',
    name: 'Cora Reyes',
    email: 'cora@example.com',
    roles: ['landlord'],
    workspaces: [
      { id: 'workspace-1', name: 'Reyes Residences', role, plan, isOwner: role === 'admin' }
    ]
  }
}

export const landlord = createStaff('admin', 'solo')
