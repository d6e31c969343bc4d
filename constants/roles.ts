export const SIGN_UP_ROLE_ICONS = { renter: 'key-outline', landlord: 'business-outline' } as const

export const WORKSPACE_ROLE_ICONS = {
  admin: 'key-outline',
  agent: 'headset-outline',
  viewer: 'eye-outline'
} as const
