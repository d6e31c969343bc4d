import type { Flow } from '@/lib/navigation/flow'

export const exploreFlow: Flow = { screens: {} }
