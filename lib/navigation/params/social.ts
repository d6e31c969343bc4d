export type SocialParams = {
  RoommateRequests: undefined
  RoommateProfile: { userId: string }
  Community: { communityId: string }
  Report: { subjectType: 'property' | 'user' | 'post' | 'message'; subjectId: string }
  BlockedUsers: undefined
  ReportQueue: undefined
  CreateCommunity: undefined
}
