import type { Flow } from '@/lib/navigation/flow'

export const assistantFlow: Flow = { screens: {} }
