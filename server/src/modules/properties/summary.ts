import { z } from 'zod'

import type { Context } from '../../context.ts'
import { idOutput } from '../../http/fields.ts'
import { getMediaUrl } from '../media/urls.ts'
import type { PropertyRow } from './queries.ts'

/** How another record refers to a property. */
export const propertySummarySchema = z
  .object({
    id: idOutput,
    title: z.string(),
    pricePhp: z.int(),
    photoUrl: z.string().nullable()
  })
  .meta({ id: 'PropertySummary' })

export type PropertySummary = z.output<typeof propertySummarySchema>

export function toPropertySummary(
  context: Context,
  row: Pick<PropertyRow, 'id' | 'title' | 'pricePhp' | 'coverPhotoId'>
): PropertySummary {
  const { id, title, pricePhp, coverPhotoId } = row
  const photoUrl = coverPhotoId && getMediaUrl(context, coverPhotoId, 'card')
  return { id, title, pricePhp, photoUrl }
}
