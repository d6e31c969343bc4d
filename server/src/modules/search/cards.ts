import { z } from 'zod'

import type { Context } from '../../context.ts'
import { dateOutput, idOutput } from '../../http/fields.ts'
import { GENDER_POLICIES, getMoveInTotal, PROPERTY_TYPES } from '../../rules/properties.ts'
import { getMediaUrl } from '../media/urls.ts'
import { selectCardsByIds, type CardRow } from './cardQueries.ts'

export const propertyCardSchema = z
  .object({
    id: idOutput,
    title: z.string(),
    locality: z.string(),
    type: z.enum(PROPERTY_TYPES),
    genderPolicy: z.enum(GENDER_POLICIES),
    pricePhp: z.number(),
    moveInTotalPhp: z.number(),
    capacity: z.number(),
    vacancyCount: z.number(),
    vacantFrom: dateOutput.nullable(),
    photoUrl: z.string().nullable(),
    photoCount: z.number(),
    verified: z.boolean(),
    promoted: z.boolean(),
    isSaved: z.boolean()
  })
  .meta({ id: 'ListingCard' })

export type ListingCard = z.output<typeof propertyCardSchema>

export function toCard(context: Context, row: CardRow): ListingCard {
  return {
    id: row.id,
    title: row.title,
    locality: row.locality,
    type: row.type,
    genderPolicy: row.genderPolicy,
    pricePhp: row.pricePhp,
    moveInTotalPhp: getMoveInTotal(row),
    capacity: row.capacity,
    vacancyCount: row.vacancyCount,
    vacantFrom: row.vacantFrom,
    photoUrl: row.coverPhotoId && getMediaUrl(context, row.coverPhotoId, 'card'),
    photoCount: row.photoCount,
    verified: row.isVerified,
    promoted: row.isPromoted,
    isSaved: row.isSaved
  }
}

/** Returns the cards of the public listings among `propertyIds`, in the order of `propertyIds`. */
export async function getCardsByIds(
  context: Context,
  propertyIds: string[],
  viewerId?: string
): Promise<ListingCard[]> {
  if (propertyIds.length === 0) return []
  const rows = await selectCardsByIds(context.db, propertyIds, viewerId ?? null)
  const cardsById = new Map(rows.map((row) => [row.id, toCard(context, row)]))
  return propertyIds.flatMap((id) => cardsById.get(id) ?? [])
}
