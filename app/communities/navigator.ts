import { TASK_SCREEN_OPTIONS, type Flow } from '@/lib/navigation/flow'

import { CommunityDirectoryScreen } from './CommunityDirectoryScreen'
import { CommunityScreen } from './CommunityScreen'
import { ComposePostScreen } from './ComposePostScreen'
import { CreateCommunityScreen } from './CreateCommunityScreen'
import { EditCommunityScreen } from './EditCommunityScreen'

export const communitiesFlow: Flow = {
  screens: {
    CommunityDirectory: { component: CommunityDirectoryScreen, path: 'communities' },
    Community: { component: CommunityScreen, path: 'communities/:communityId' },
    ComposePost: { component: ComposePostScreen, options: TASK_SCREEN_OPTIONS },
    CreateCommunity: { component: CreateCommunityScreen, options: TASK_SCREEN_OPTIONS },
    EditCommunity: { component: EditCommunityScreen, options: TASK_SCREEN_OPTIONS }
  }
}
