import type { Flow } from '@/lib/navigation/flow'

export const leasesFlow: Flow = { screens: {} }
