import type { Flow } from '@/lib/navigation/flow'

export const chatFlow: Flow = { screens: {} }
