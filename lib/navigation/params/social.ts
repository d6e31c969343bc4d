import type { ReportSubjectType } from '@/server/src/rules/safety'

export type SocialParams = {
  LifestyleEditor: undefined
  RoommateRequests: undefined
  RoommateProfile: { userId: string }
  /** The Communities tab as a stack screen, for the Managing mode. */
  CommunityDirectory: undefined
  Community: { communityId: string }
  ComposePost: { communityId: string }
  CreateCommunity: undefined
  EditCommunity: { communityId: string }
  Report: { subjectType: ReportSubjectType; subjectId: string }
  BlockedUsers: undefined
  ReportQueue: undefined
}
