import { z } from 'zod'

import {
  createTextInput,
  dateInput,
  dateOutput,
  idInput,
  idOutput,
  instantOutput
} from '../../http/fields.ts'
import { pageQuery } from '../../http/pagination.ts'
import {
  MAX_APPLICATION_MESSAGE_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_OCCUPANT_COUNT,
  MAX_STAY_MONTHS,
  STAGES,
  type Stage
} from '../../rules/pipeline.ts'
import { idStatusOutput, userSummarySchema } from '../accounts/schemas.ts'
import { propertySummarySchema } from '../properties/summary.ts'

const stageSchema = z.enum(STAGES).meta({ id: 'Stage' })
const personSchema = userSummarySchema.omit({ isIdVerified: true }).meta({ id: 'InquiryPerson' })

const progressFields = {
  id: idOutput,
  stage: stageSchema,
  isWithdrawn: z.boolean(),
  moveInDate: dateOutput.nullable(),
  months: z.int().nullable(),
  occupants: z.int().nullable(),
  /** The start of the latest booked viewing, past or upcoming. */
  viewingAt: instantOutput.nullable(),
  updatedAt: instantOutput
}

const detailFields = {
  propertyId: idOutput,
  property: propertySummarySchema,
  message: z.string(),
  /** The newest lease that is signed or awaiting a signature. */
  lease: z.object({ id: idOutput, isSigned: z.boolean() }).nullable()
}

const moveFields = {
  fromStage: z.enum(STAGES).nullable(),
  toStage: stageSchema,
  createdAt: instantOutput
}

export const inquiryCardSchema = z
  .object({
    ...progressFields,
    propertyTitle: z.string(),
    declinedFromStage: z.enum(STAGES).nullable(),
    renter: personSchema,
    idStatus: idStatusOutput,
    assignee: personSchema.nullable()
  })
  .meta({ id: 'InquiryCard' })

export const inquirySchema = z
  .object({
    ...inquiryCardSchema.shape,
    ...detailFields,
    workspaceId: idOutput,
    renterId: idOutput,
    assigneeId: idOutput.nullable(),
    notes: z.string(),
    hasSignedLease: z.boolean(),
    /** Oldest first. */
    history: z.array(z.object({ ...moveFields, id: idOutput, authorName: z.string() }))
  })
  .meta({ id: 'Inquiry' })

export const applicationCardSchema = z
  .object({ ...progressFields, property: propertySummarySchema })
  .meta({ id: 'ApplicationCard' })

/** The renter's view of an inquiry. It has no notes, assignee or staff names. */
export const applicationSchema = z
  .object({
    ...progressFields,
    ...detailFields,
    address: z.string(),
    /** The booking of a viewing that has not started yet. */
    bookingId: idOutput.nullable(),
    /** Oldest first. */
    history: z.array(z.object(moveFields))
  })
  .meta({ id: 'Application' })

// An object rather than `z.record`, whose keys OpenAPI would describe as optional.
const stageCountFields = Object.fromEntries(STAGES.map((stage) => [stage, z.int()]))
export const stageCountsSchema = z
  .object(stageCountFields as Record<Stage, z.ZodInt>)
  .meta({ id: 'StageCounts' })

export const workloadSchema = z
  .object({
    unassignedCount: z.int(),
    assignees: z.array(personSchema.extend({ openCount: z.int() }))
  })
  .meta({ id: 'Workload' })

export const activitySchema = z.object({ newInquiryCount: z.int(), upcomingViewingCount: z.int() })

export const boardFilterQuery = z.object({
  propertyId: idInput.optional(),
  /** A member's id, or `none` for unassigned inquiries. */
  assigneeId: z.union([idInput, z.literal('none')]).optional()
})

export const columnQuery = pageQuery.extend({ ...boardFilterQuery.shape, stage: z.enum(STAGES) })

export const applicationBody = z.object({
  moveInDate: dateInput,
  months: z.int().min(1).max(MAX_STAY_MONTHS),
  occupants: z.int().min(1).max(MAX_OCCUPANT_COUNT),
  message: createTextInput(MAX_APPLICATION_MESSAGE_LENGTH).default('')
})

export const stageMoveBody = z.object({
  stage: z.enum(STAGES),
  /** The stage that the caller saw. The move is refused if the inquiry has left it. */
  fromStage: z.enum(STAGES).optional()
})

export const notesBody = z.object({
  notes: createTextInput(MAX_NOTES_LENGTH),
  /** The notes that the caller edited. The write is refused if they have changed since. */
  previousNotes: z.string().max(MAX_NOTES_LENGTH).optional()
})

export type InquiryCard = z.output<typeof inquiryCardSchema>
export type Inquiry = z.output<typeof inquirySchema>
export type ApplicationCard = z.output<typeof applicationCardSchema>
export type Application = z.output<typeof applicationSchema>
export type StageCounts = z.output<typeof stageCountsSchema>
export type Workload = z.output<typeof workloadSchema>
export type Activity = z.output<typeof activitySchema>
export type BoardFilter = z.output<typeof boardFilterQuery>
export type ColumnQuery = z.output<typeof columnQuery>
export type ApplicationBody = z.output<typeof applicationBody>
export type StageMoveBody = z.output<typeof stageMoveBody>
export type NotesBody = z.output<typeof notesBody>
