import type { Flow } from '@/lib/navigation/flow'

export const verificationFlow: Flow = { screens: {} }
