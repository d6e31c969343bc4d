import type { Schema } from '@/lib/api/types'

export type AssistantParams = {
  AssistantSettings: undefined
  Faqs: { propertyId?: string } | undefined
  /** With `propertyId`, the user chooses between that listing and all listings. */
  FaqEditor: { workspaceId: string; faq?: Schema<'Faq'>; propertyId?: string; question?: string }
  Templates: undefined
  TemplateEditor: { workspaceId: string; template?: Schema<'Template'> }
  OfficeHours: undefined
  Notifications: undefined
  NotificationPreferences: undefined
}
