import { TASK_SCREEN_OPTIONS, type Flow } from '@/lib/navigation/flow'

import { LifestyleEditorScreen } from './LifestyleEditorScreen'
import { RoommateProfileScreen } from './RoommateProfileScreen'
import { RoommateRequestsScreen } from './RoommateRequestsScreen'
import { RoommatesScreen } from './RoommatesScreen'

export const roommatesFlow: Flow = {
  tabs: { Roommates: RoommatesScreen },
  screens: {
    LifestyleEditor: { component: LifestyleEditorScreen, options: TASK_SCREEN_OPTIONS },
    RoommateProfile: { component: RoommateProfileScreen },
    RoommateRequests: { component: RoommateRequestsScreen, path: 'roommate-requests' }
  }
}
