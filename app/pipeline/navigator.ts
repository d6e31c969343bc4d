import { TASK_SCREEN_OPTIONS, type Flow } from '@/lib/navigation/flow'

import { ApplicationScreen } from './ApplicationScreen'
import { ApplicationsScreen } from './ApplicationsScreen'
import { ApplyScreen } from './ApplyScreen'
import { InquiryScreen } from './InquiryScreen'
import { NewViewingSlotScreen } from './NewViewingSlotScreen'
import { UpcomingViewingsScreen } from './UpcomingViewingsScreen'
import { ViewingSlotsScreen } from './ViewingSlotsScreen'

export const pipelineFlow: Flow = {
  screens: {
    Apply: { component: ApplyScreen, options: TASK_SCREEN_OPTIONS },
    Application: { component: ApplicationScreen, path: 'applications/:inquiryId' },
    Applications: { component: ApplicationsScreen },
    Inquiry: { component: InquiryScreen, path: 'inquiries/:inquiryId' },
    ViewingSlots: { component: ViewingSlotsScreen },
    NewViewingSlot: { component: NewViewingSlotScreen, options: TASK_SCREEN_OPTIONS },
    UpcomingViewings: { component: UpcomingViewingsScreen }
  }
}
