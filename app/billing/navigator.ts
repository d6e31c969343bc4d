import type { Flow } from '@/lib/navigation/flow'

export const billingFlow: Flow = { screens: {} }
