import type { Flow } from '@/lib/navigation/flow'

export const safetyFlow: Flow = { screens: {} }
