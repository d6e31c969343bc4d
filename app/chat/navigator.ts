import type { Flow } from '@/lib/navigation/flow'

import { InboxScreen } from './InboxScreen'
import { ThreadScreen } from './ThreadScreen'

export const chatFlow: Flow = {
  screens: { Thread: { component: ThreadScreen, path: 'conversations/:conversationId' } },
  tabs: { Inbox: InboxScreen }
}
