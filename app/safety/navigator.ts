import { TASK_SCREEN_OPTIONS, type Flow } from '@/lib/navigation/flow'

import { BlockedUsersScreen } from './BlockedUsersScreen'
import { ReportQueueScreen } from './ReportQueueScreen'
import { ReportScreen } from './ReportScreen'

export const safetyFlow: Flow = {
  screens: {
    Report: { component: ReportScreen, options: TASK_SCREEN_OPTIONS },
    BlockedUsers: { component: BlockedUsersScreen, path: 'blocked-users' },
    ReportQueue: { component: ReportQueueScreen, path: 'moderation/reports' }
  }
}
