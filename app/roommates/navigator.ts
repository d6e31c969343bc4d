import type { Flow } from '@/lib/navigation/flow'

export const roommatesFlow: Flow = { screens: {} }
