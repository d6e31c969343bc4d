export const WORKSPACE_ROLE_ICONS = {
  admin: 'key-outline',
  agent: 'headset-outline',
  viewer: 'eye-outline'
} as const
