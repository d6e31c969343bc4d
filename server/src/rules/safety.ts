export const REPORT_SUBJECT_TYPES = ['property', 'user', 'post', 'message'] as const
export const REPORT_REASONS = [
  'scam',
  'harassment',
  'misleading',
  'inappropriate',
  'spam',
  'other'
] as const
export const REPORT_ACTIONS = ['dismiss', 'remove', 'suspend'] as const

export type ReportSubjectType = (typeof REPORT_SUBJECT_TYPES)[number]
export type ReportReason = (typeof REPORT_REASONS)[number]
export type ReportAction = (typeof REPORT_ACTIONS)[number]

export const MAX_REPORT_TEXT_LENGTH = 500
