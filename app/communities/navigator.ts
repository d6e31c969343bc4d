import type { Flow } from '@/lib/navigation/flow'

export const communitiesFlow: Flow = { screens: {} }
