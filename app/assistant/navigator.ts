import { TASK_SCREEN_OPTIONS, type Flow } from '@/lib/navigation/flow'

import { AssistantSettingsScreen } from './AssistantSettingsScreen'
import { FaqEditorScreen } from './FaqEditorScreen'
import { FaqsScreen } from './FaqsScreen'
import { OfficeHoursScreen } from './OfficeHoursScreen'
import { TemplateEditorScreen } from './TemplateEditorScreen'
import { TemplatesScreen } from './TemplatesScreen'

export const assistantFlow: Flow = {
  screens: {
    AssistantSettings: {
      component: AssistantSettingsScreen,
      path: 'assistant',
      requiresWorkspace: true
    },
    Faqs: { component: FaqsScreen },
    FaqEditor: { component: FaqEditorScreen, options: TASK_SCREEN_OPTIONS },
    Templates: { component: TemplatesScreen },
    TemplateEditor: { component: TemplateEditorScreen, options: TASK_SCREEN_OPTIONS },
    OfficeHours: { component: OfficeHoursScreen, options: TASK_SCREEN_OPTIONS }
  }
}
