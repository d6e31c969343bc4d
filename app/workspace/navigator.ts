import type { Flow } from '@/lib/navigation/flow'

export const workspaceFlow: Flow = { screens: {} }
