import { z } from 'zod'

import { booleanQuery, createTextInput, idInput, idOutput, pesosInput } from '../../http/fields.ts'
import { pageQuery } from '../../http/pagination.ts'
import {
  DEDUCTION_FACTORS,
  GENDERS,
  GUEST_FREQUENCIES,
  LIFESTYLE_BADGES,
  MAX_BIO_LENGTH,
  REQUEST_FILTERS,
  SLEEP_TIMES
} from '../../rules/roommates.ts'
import { cityCodeInput, citySchema } from '../cities/service.ts'

export const lifestyleProfileBody = z
  .object({
    sleep: z.enum(SLEEP_TIMES),
    cleanliness: z.int('cleanliness_range').min(1).max(5),
    smoking: z.boolean(),
    pets: z.boolean(),
    guests: z.enum(GUEST_FREQUENCIES),
    budgetMin: pesosInput,
    budgetMax: pesosInput,
    cityCode: cityCodeInput,
    isVisible: z.boolean(),
    bio: createTextInput(MAX_BIO_LENGTH).default(''),
    gender: z.enum(GENDERS).nullable().default(null),
    isSameGenderOnly: z.boolean().default(false)
  })
  .refine(({ budgetMin, budgetMax }) => budgetMin <= budgetMax, {
    path: ['budgetMin'],
    error: 'budget_range_reversed'
  })
  .refine(({ gender, isSameGenderOnly }) => gender !== null || !isSameGenderOnly, {
    path: ['gender'],
    error: 'gender_required'
  })

const answerFields = {
  sleep: z.enum(SLEEP_TIMES),
  cleanliness: z.number(),
  smoking: z.boolean(),
  pets: z.boolean(),
  guests: z.enum(GUEST_FREQUENCIES),
  budgetMin: z.number(),
  budgetMax: z.number(),
  bio: z.string(),
  gender: z.enum(GENDERS).nullable(),
  badges: z.array(z.enum(LIFESTYLE_BADGES))
}

export const lifestyleProfileSchema = z
  .object({
    ...answerFields,
    cityCode: z.string(),
    city: citySchema,
    isVisible: z.boolean(),
    isSameGenderOnly: z.boolean()
  })
  .meta({ id: 'LifestyleProfile' })

const deductionSchema = z.object({
  factor: z.enum(DEDUCTION_FACTORS),
  points: z.number(),
  /** The match's answer against the caller's. Late sleep, smoking and pets count as higher. */
  direction: z.enum(['higher', 'lower'])
})

const connectionSchema = z
  .object({
    /** From the caller's side: `declined` means that the other user declined. */
    status: z.enum(['none', 'sent', 'received', 'connected', 'declined']),
    requestId: idOutput.nullable(),
    conversationId: idOutput.nullable()
  })
  .meta({ id: 'RoommateConnection' })

export const matchSchema = z
  .object({
    ...answerFields,
    userId: idOutput,
    name: z.string(),
    avatarUrl: z.string().nullable(),
    cityName: z.string(),
    score: z.number(),
    deductions: z.array(deductionSchema),
    connection: connectionSchema
  })
  .meta({ id: 'RoommateMatch' })

export const matchesQuery = pageQuery.extend({
  verifiedOnly: booleanQuery.default(false),
  budgetOverlap: booleanQuery.default(false)
})

export const requestsQuery = pageQuery.extend({
  filter: z.enum(REQUEST_FILTERS).default('received')
})

export const requestBody = z.object({ userId: idInput })

export type LifestyleAnswers = z.output<typeof lifestyleProfileBody>
export type LifestyleProfile = z.output<typeof lifestyleProfileSchema>
export type Connection = z.output<typeof connectionSchema>
export type Match = z.output<typeof matchSchema>
export type MatchesQuery = z.output<typeof matchesQuery>
export type RequestsQuery = z.output<typeof requestsQuery>
