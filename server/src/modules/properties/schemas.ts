import { z } from 'zod'

import {
  createLineInput,
  createTextInput,
  dateInput,
  dateOutput,
  idOutput,
  instantInput,
  instantOutput,
  pesosInput
} from '../../http/fields.ts'
import { pageQuery } from '../../http/pagination.ts'
import {
  AMENITIES,
  GENDER_POLICIES,
  MAX_ADDRESS_LENGTH,
  MAX_CAPACITY,
  MAX_DESCRIPTION_LENGTH,
  MAX_PHOTO_COUNT,
  MAX_RULES_LENGTH,
  MAX_TITLE_LENGTH,
  PIN_BOUNDS,
  PROPERTY_STATUSES,
  PROPERTY_TYPES,
  PUBLISH_REQUIREMENTS
} from '../../rules/properties.ts'
import { userSummarySchema } from '../accounts/schemas.ts'
import { cityCodeInput, citySchema } from '../cities/service.ts'
import { decisionBody } from '../verification/schemas.ts'
import { propertySummarySchema } from './summary.ts'

function createCoordinateInput(min: number, max: number): z.ZodNullable<z.ZodNumber> {
  const error = 'pin_outside_philippines'
  return z.number().min(min, error).max(max, error).nullable()
}

export const propertyBody = z
  .object({
    title: createLineInput(MAX_TITLE_LENGTH),
    description: createTextInput(MAX_DESCRIPTION_LENGTH),
    type: z.enum(PROPERTY_TYPES),
    address: createLineInput(MAX_ADDRESS_LENGTH),
    cityCode: cityCodeInput.nullable(),
    lat: createCoordinateInput(PIN_BOUNDS.south, PIN_BOUNDS.north),
    lng: createCoordinateInput(PIN_BOUNDS.west, PIN_BOUNDS.east),
    pricePhp: pesosInput,
    depositPhp: pesosInput,
    genderPolicy: z.enum(GENDER_POLICIES),
    amenities: z.array(z.enum(AMENITIES)).max(AMENITIES.length),
    rules: createTextInput(MAX_RULES_LENGTH),
    photos: z.array(z.string().max(500)).max(MAX_PHOTO_COUNT, 'too_many_photos'),
    capacity: z.int().min(1).max(MAX_CAPACITY),
    externalOccupantCount: z.int().min(0).max(MAX_CAPACITY),
    availableFrom: dateInput,
    promoted: z.boolean(),
    aiEnabled: z.boolean()
  })
  .partial()
  .meta({ id: 'PropertyChanges' })

export const propertyDecisionBody = decisionBody.safeExtend({ updatedAt: instantInput.optional() })

export const workspacePropertiesQuery = pageQuery.extend({
  status: z.enum(PROPERTY_STATUSES).optional()
})

const sharedFields = {
  type: z.enum(PROPERTY_TYPES),
  status: z.enum(PROPERTY_STATUSES),
  promoted: z.boolean(),
  aiEnabled: z.boolean(),
  depositPhp: z.int(),
  capacity: z.int(),
  vacancyCount: z.int(),
  rejectReason: z.string().nullable(),
  submittedAt: instantOutput.nullable()
}

export const propertySchema = z
  .object({
    id: idOutput,
    workspaceId: idOutput,
    workspaceName: z.string(),
    title: z.string(),
    description: z.string(),
    address: z.string(),
    cityCode: z.string().nullable(),
    city: z.string().nullable(),
    cityDetails: citySchema.nullable(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    pricePhp: z.int(),
    moveInTotalPhp: z.int(),
    genderPolicy: z.enum(GENDER_POLICIES),
    amenities: z.array(z.enum(AMENITIES)),
    rules: z.string(),
    photos: z.array(z.string()),
    /** The card-size version of each of `photos`. */
    thumbnails: z.array(z.string()),
    externalOccupantCount: z.int(),
    availableFrom: dateOutput,
    vacantFrom: dateOutput.nullable(),
    verified: z.boolean(),
    isSaved: z.boolean(),
    shareUrl: z.string(),
    owner: z.object({ ...userSummarySchema.shape, joinedYear: z.int() }),
    updatedAt: instantOutput,
    ...sharedFields
  })
  .meta({ id: 'Property' })

export const workspacePropertySchema = z
  .object({
    ...propertySummarySchema.shape,
    ...sharedFields,
    unmetRequirements: z.array(z.enum(PUBLISH_REQUIREMENTS))
  })
  .meta({ id: 'WorkspaceProperty' })

export const propertyStatsSchema = z
  .object({
    countByStatus: z.object({
      draft: z.int(),
      review: z.int(),
      published: z.int(),
      paused: z.int()
    }),
    /** Over published and paused properties; null when there are none. */
    occupancyPercent: z.int().nullable()
  })
  .meta({ id: 'PropertyStats' })

export const queuedPropertySchema = z
  .object({
    ...propertySummarySchema.shape,
    cityName: z.string().nullable(),
    ownerName: z.string(),
    submittedAt: instantOutput
  })
  .meta({ id: 'QueuedProperty' })

export type PropertyChanges = z.output<typeof propertyBody>
export type WorkspacePropertiesQuery = z.output<typeof workspacePropertiesQuery>
export type Property = z.output<typeof propertySchema>
export type WorkspaceProperty = z.output<typeof workspacePropertySchema>
export type PropertyStats = z.output<typeof propertyStatsSchema>
export type QueuedProperty = z.output<typeof queuedPropertySchema>
