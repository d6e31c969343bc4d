import type { Schema } from '@/lib/api/types'

import { manila } from './explore'

export const lifestyleProfile: Schema<'LifestyleProfile'> = {
  sleep: 'early',
  cleanliness: 5,
  smoking: false,
  pets: false,
  guests: 'rare',
  budgetMin: 3000,
  budgetMax: 5000,
  bio: '',
  gender: null,
  badges: ['early_bird', 'very_tidy', 'non_smoker', 'rarely_hosts'],
  cityCode: manila.code,
  city: manila,
  isVisible: true,
  isSameGenderOnly: false
}

export const match: Schema<'RoommateMatch'> = {
  ...lifestyleProfile,
  userId: 'user-2',
  name: 'Paolo G.',
  avatarUrl: null,
  cityName: 'Manila',
  score: 50,
  deductions: [
    { factor: 'cleanliness', points: 30, direction: 'lower' },
    { factor: 'smoking', points: 20, direction: 'higher' }
  ],
  connection: { status: 'none', requestId: null, conversationId: null }
}

export const community: Schema<'CommunityDetail'> = {
  id: 'community-1',
  name: 'University Belt',
  kind: 'school',
  description: '',
  cityCode: manila.code,
  cityName: manila.name,
  city: manila,
  memberCount: 1284,
  isJoined: false
}

export const otherUser: Schema<'UserSummary'> = {
  id: 'user-2',
  name: 'Paolo G.',
  avatarUrl: null,
  isIdVerified: false
}
