import { z } from 'zod'

import {
  booleanQuery,
  createLineInput,
  createTextInput,
  idInput,
  idOutput
} from '../../http/fields.ts'
import { pageQuery } from '../../http/pagination.ts'
import * as limits from '../../rules/assistant.ts'
import { propertySummarySchema } from '../properties/summary.ts'

export const faqSchema = z
  .object({
    id: idOutput,
    workspaceId: idOutput,
    /** Null for an FAQ that applies to every property of the workspace. */
    propertyId: idOutput.nullable(),
    question: z.string(),
    answer: z.string()
  })
  .meta({ id: 'Faq' })

export const faqBody = z.object({
  question: createLineInput(limits.MAX_FAQ_QUESTION_LENGTH).min(1),
  answer: createTextInput(limits.MAX_FAQ_ANSWER_LENGTH).min(1),
  propertyId: idInput.nullish()
})

export const faqListQuery = pageQuery.extend({
  /** Selects the FAQs that apply to this property: its own and the workspace-wide ones. */
  propertyId: idInput.optional(),
  workspaceWideOnly: booleanQuery.optional()
})

export const templateSchema = z
  .object({ id: idOutput, workspaceId: idOutput, title: z.string(), body: z.string() })
  .meta({ id: 'Template' })

export const templateBody = z.object({
  title: createLineInput(limits.MAX_TEMPLATE_TITLE_LENGTH).min(1),
  body: createTextInput(limits.MAX_TEMPLATE_BODY_LENGTH).min(1)
})

const timeInput = z.string().regex(/^(?:[01]\d|2[0-3]):[0-5]\d$/)

const officeDaySchema = z
  .object({ day: z.int().min(0).max(6), open: timeInput, close: timeInput })
  .refine(({ open, close }) => open < close, { path: ['close'], error: 'office_close_before_open' })

export const officeHoursSchema = z
  .object({
    /** `day` is 0 for Sunday. An empty list means always open. */
    officeHours: z
      .array(officeDaySchema)
      .max(7)
      .refine(
        (days) => new Set(days.map(({ day }) => day)).size === days.length,
        'office_day_repeated'
      )
  })
  .meta({ id: 'OfficeHours' })

export const assistantPropertySchema = z
  .object({ ...propertySummarySchema.shape, aiEnabled: z.boolean(), faqCount: z.int() })
  .meta({ id: 'AssistantProperty' })

export const previewBody = z.object({
  question: createTextInput(limits.MAX_FAQ_QUESTION_LENGTH).min(1)
})

export const replyPreviewSchema = z
  .object({
    outcome: z.enum(['answered', 'unsure', 'failed']),
    /** What the renter would receive. Null when the assistant failed. */
    body: z.string().nullable(),
    /** The questions of the FAQs that the answer came from. */
    sourceLabel: z.string().nullable()
  })
  .meta({ id: 'AssistantReplyPreview' })

export type Faq = z.output<typeof faqSchema>
export type FaqInput = z.output<typeof faqBody>
export type FaqListQuery = z.output<typeof faqListQuery>
export type Template = z.output<typeof templateSchema>
export type TemplateInput = z.output<typeof templateBody>
export type AssistantProperty = z.output<typeof assistantPropertySchema>
