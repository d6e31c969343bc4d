import type { Flow } from '@/lib/navigation/flow'

export const notificationsFlow: Flow = { screens: {} }
