import { z } from 'zod'

import { createTextInput, idInput, idOutput, instantOutput } from '../../http/fields.ts'
import {
  MAX_REPORT_TEXT_LENGTH,
  REPORT_ACTIONS,
  REPORT_REASONS,
  REPORT_SUBJECT_TYPES
} from '../../rules/safety.ts'
import { userSummarySchema } from '../accounts/schemas.ts'

const optionalTextInput = createTextInput(MAX_REPORT_TEXT_LENGTH).default('')

export const reportBody = z
  .object({
    subjectType: z.enum(REPORT_SUBJECT_TYPES),
    subjectId: idInput,
    reason: z.enum(REPORT_REASONS),
    details: optionalTextInput
  })
  .refine(({ reason, details }) => reason !== 'other' || details !== '', {
    path: ['details'],
    error: 'required'
  })

export const reportDecisionBody = z
  .object({ action: z.enum(REPORT_ACTIONS), reason: optionalTextInput })
  .refine(({ action, reason }) => action === 'dismiss' || reason !== '', {
    path: ['reason'],
    error: 'required'
  })

export const reportSchema = z
  .object({
    id: idOutput,
    subjectType: z.enum(REPORT_SUBJECT_TYPES),
    subjectId: idOutput,
    content: z.string(),
    reason: z.enum(REPORT_REASONS),
    details: z.string(),
    reporterName: z.string(),
    reportedUser: userSummarySchema,
    /** Open reports of the same subject, this one included. */
    reportCount: z.number(),
    createdAt: instantOutput
  })
  .meta({ id: 'Report' })

export const suspensionSchema = z
  .object({ id: idOutput, user: userSummarySchema, reason: z.string(), createdAt: instantOutput })
  .meta({ id: 'Suspension' })

export type ReportBody = z.output<typeof reportBody>
export type ReportDecisionBody = z.output<typeof reportDecisionBody>
export type Report = z.output<typeof reportSchema>
export type Suspension = z.output<typeof suspensionSchema>
