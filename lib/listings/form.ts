import type { Control } from 'react-hook-form'
import { z } from 'zod'

import type { Schema } from '@/lib/api/types'
import { getToday } from '@/lib/dates'
import { createOptionalText, optionalPesos } from '@/lib/formRules'
import { formatPesos } from '@/server/src/rules/money'
import {
  AMENITIES,
  GENDER_POLICIES,
  hasAddedPhoto,
  hasLocationChanged,
  isApproved,
  listUnmetRequirements,
  MAX_ADDRESS_LENGTH,
  MAX_CAPACITY,
  MAX_DESCRIPTION_LENGTH,
  MAX_RULES_LENGTH,
  MAX_TITLE_LENGTH,
  PROPERTY_TYPES,
  type PublishRequirement
} from '@/server/src/rules/properties'

export type DraftPhoto = {
  /** The URI to display, which also identifies the photo. */
  uri: string
  /** Null until the photo is uploaded. */
  url: string | null
  /** True when `uri` is the draft's own copy on the phone. */
  isLocal: boolean
  uploadedAt?: number
}

type PropertyChanges = Schema<'PropertyChanges'>

function createCountText(minimum: number): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .regex(/^\d*$/, 'whole_number')
    .transform(Number)
    .pipe(z.number().min(minimum, 'too_small').max(MAX_CAPACITY, 'too_large'))
}

const pesosOrZero = optionalPesos.transform((amountPhp) => amountPhp ?? 0)

/** Accepts an incomplete draft; `listBlockingErrors` adds what publishing needs. */
export const listingSchema = z
  .object({
    type: z.enum(PROPERTY_TYPES),
    title: createOptionalText(MAX_TITLE_LENGTH),
    description: createOptionalText(MAX_DESCRIPTION_LENGTH),
    genderPolicy: z.enum(GENDER_POLICIES),
    city: z.custom<Schema<'City'>>().nullable(),
    address: createOptionalText(MAX_ADDRESS_LENGTH),
    pin: z.object({ lat: z.number(), lng: z.number() }).nullable(),
    photos: z.array(z.custom<DraftPhoto>()),
    pricePhp: pesosOrZero,
    depositPhp: pesosOrZero,
    capacity: createCountText(1),
    externalOccupantCount: createCountText(0),
    availableFrom: z.string(),
    amenities: z.array(z.enum(AMENITIES)),
    rules: createOptionalText(MAX_RULES_LENGTH),
    promoted: z.boolean(),
    /** The property when editing began. Stored with the draft, which may be resumed days later. */
    original: z.custom<Schema<'Property'>>().nullable()
  })
  .refine(({ capacity, externalOccupantCount }) => externalOccupantCount <= capacity, {
    path: ['externalOccupantCount'],
    error: 'occupants_exceed_capacity'
  })

export type ListingValues = z.input<typeof listingSchema>
export type ParsedListing = z.output<typeof listingSchema>
export type ListingControl = Control<ListingValues, unknown, ParsedListing>
type ListingError = { field: keyof ListingValues; code: string }

export const PENDING_PHOTOS_ERROR: ListingError = { field: 'photos', code: 'photos_not_uploaded' }

const FIELD_BY_REQUIREMENT: Record<PublishRequirement, keyof ListingValues> = {
  photo_required: 'photos',
  price_required: 'pricePhp',
  pin_required: 'pin',
  title_required: 'title',
  city_required: 'city'
}

export function getInitialValues(property: Schema<'Property'> | null): ListingValues {
  const { lat = null, lng = null, photos = [], thumbnails = [] } = property ?? {}
  return {
    type: property?.type ?? 'room',
    title: property?.title ?? '',
    description: property?.description ?? '',
    genderPolicy: property?.genderPolicy ?? 'any',
    city: property?.cityDetails ?? null,
    address: property?.address ?? '',
    pin: lat === null || lng === null ? null : { lat, lng },
    photos: photos.map((url, index) => ({ uri: thumbnails[index] ?? url, url, isLocal: false })),
    pricePhp: property?.pricePhp ? formatPesos(property.pricePhp) : '',
    depositPhp: property?.depositPhp ? formatPesos(property.depositPhp) : '',
    capacity: String(property?.capacity ?? 1),
    externalOccupantCount: String(property?.externalOccupantCount ?? 0),
    availableFrom: property?.availableFrom ?? getToday(),
    amenities: property?.amenities ?? [],
    rules: property?.rules ?? '',
    promoted: property?.promoted ?? false,
    original: property
  }
}

/** Returns only what the user changed, so that saving never reverts a teammate's edit. */
export function getChanges(listing: ParsedListing): PropertyChanges {
  const { city, pin, photos, original, ...sameNameFields } = listing
  const fields = {
    ...sameNameFields,
    cityCode: city?.code ?? null,
    lat: pin?.lat ?? null,
    lng: pin?.lng ?? null,
    photos: photos.flatMap(({ url }) => url ?? [])
  } satisfies PropertyChanges
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) =>
        JSON.stringify(value) !== JSON.stringify(original?.[name as keyof typeof fields])
    )
  )
}

/** `mustBeComplete` adds the publishing requirements. */
export function listBlockingErrors(
  listing: ParsedListing,
  mustBeComplete: boolean
): ListingError[] {
  const { photos, pin, city } = listing
  if (photos.some(({ url }) => !url)) return [PENDING_PHOTOS_ERROR]
  if (!mustBeComplete) return []
  return listUnmetRequirements({
    ...listing,
    ...(pin ?? { lat: null, lng: null }),
    hasPhoto: photos.length > 0,
    cityCode: city?.code ?? null
  }).map((code) => ({ field: FIELD_BY_REQUIREMENT[code], code }))
}

export function willReturnToReview(
  property: Schema<'Property'>,
  changes: PropertyChanges
): boolean {
  const edited = { ...property, ...changes }
  return (
    isApproved(property.status) &&
    (hasLocationChanged(property, edited) || hasAddedPhoto(property.photos, edited.photos))
  )
}
