import type { Flow } from '@/lib/navigation/flow'

export const accountFlow: Flow = { screens: {} }
