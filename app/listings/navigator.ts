import type { Flow } from '@/lib/navigation/flow'

export const listingsFlow: Flow = { screens: {} }
