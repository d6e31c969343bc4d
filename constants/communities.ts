import type { CommunityKind } from '@/server/src/rules/communities'

import type { IconName } from './icons'

export const COMMUNITY_ICONS: Record<CommunityKind, IconName> = {
  school: 'school',
  area: 'location'
}
