import type { Context } from '../../context.ts'
import { toPropertySummary, type PropertySummary } from '../properties/summary.ts'

type PropertyColumns = {
  propertyId: string
  propertyTitle: string
  pricePhp: number
  coverPhotoId: string | null
}

/** Returns the property of a lease's or an invitation's row. */
export function toLeasedProperty(context: Context, row: PropertyColumns): PropertySummary {
  const { propertyId: id, propertyTitle: title, pricePhp, coverPhotoId } = row
  return toPropertySummary(context, { id, title, pricePhp, coverPhotoId })
}
