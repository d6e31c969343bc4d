export type AssistantParams = {
  AssistantSettings: undefined
  Faqs: { propertyId?: string } | undefined
  FaqEditor: { workspaceId: string; faqId?: string; propertyId?: string; question?: string }
  Templates: undefined
  OfficeHours: undefined
  Notifications: undefined
  NotificationPreferences: undefined
}
