import { z } from 'zod'

import { createTextInput, idOutput, instantOutput } from '../../http/fields.ts'
import { MAX_REJECT_REASON_LENGTH } from '../../rules/moderation.ts'

const mediaUrlInput = z.string().min(1).max(500)

export const idSubmissionBody = z.object({ frontUrl: mediaUrlInput, selfieUrl: mediaUrlInput })

export const decisionBody = z
  .object({ approved: z.boolean(), reason: createTextInput(MAX_REJECT_REASON_LENGTH).nullish() })
  .refine(({ approved, reason }) => approved || reason, {
    path: ['reason'],
    error: 'reject_reason_required'
  })

export const idSubmissionSchema = z
  .object({
    id: idOutput,
    userId: idOutput,
    frontUrl: z.string(),
    selfieUrl: z.string(),
    status: z.enum(['pending', 'verified', 'rejected']),
    createdAt: instantOutput
  })
  .meta({ id: 'IdSubmission' })

export const queuedIdSubmissionSchema = z
  .object({ ...idSubmissionSchema.shape, userName: z.string() })
  .meta({ id: 'QueuedIdSubmission' })

export type IdSubmissionBody = z.output<typeof idSubmissionBody>
export type DecisionBody = z.output<typeof decisionBody>
export type IdSubmission = z.output<typeof idSubmissionSchema>
export type QueuedIdSubmission = z.output<typeof queuedIdSubmissionSchema>
