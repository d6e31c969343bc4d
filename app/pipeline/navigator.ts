import type { Flow } from '@/lib/navigation/flow'

export const pipelineFlow: Flow = { screens: {} }
