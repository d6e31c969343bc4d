import type { Flow } from '@/lib/navigation/flow'

import { ThreadScreen } from './ThreadScreen'

export const chatFlow: Flow = {
  screens: { Thread: { component: ThreadScreen, path: 'conversations/:conversationId' } }
}
