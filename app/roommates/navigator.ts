import { TASK_SCREEN_OPTIONS, type Flow } from '@/lib/navigation/flow'

import { LifestyleEditorScreen } from './LifestyleEditorScreen'
import { RoommateProfileScreen } from './RoommateProfileScreen'
import { RoommateRequestsScreen } from './RoommateRequestsScreen'

export const roommatesFlow: Flow = {
  screens: {
    LifestyleEditor: { component: LifestyleEditorScreen, options: TASK_SCREEN_OPTIONS },
    RoommateProfile: { component: RoommateProfileScreen },
    RoommateRequests: { component: RoommateRequestsScreen, path: 'roommate-requests' }
  }
}
