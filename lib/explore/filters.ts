import { z } from 'zod'

import { formatShortDate, getToday } from '@/lib/dates'
import { optionalPesos } from '@/lib/formRules'
import { i18n } from '@/lib/i18n'
import { joinDetails } from '@/lib/text'
import { formatPesos } from '@/server/src/rules/money'
import { AMENITIES, GENDER_POLICIES, PROPERTY_TYPES } from '@/server/src/rules/properties'

import { formatCompactPesoRange, formatCompactPesos } from './compactPesos'

/** Turns the filter sheet's values into the filters of a search. */
export const filtersSchema = z
  .object({
    minPricePhp: optionalPesos,
    maxPricePhp: optionalPesos,
    type: z.enum([...PROPERTY_TYPES, '']).transform((type) => type || undefined),
    genderPolicy: z
      .enum(GENDER_POLICIES)
      .transform((value) => (value === 'any' ? undefined : value)),
    amenities: z.array(z.enum(AMENITIES)).transform((list) => (list.length > 0 ? list : undefined)),
    verifiedOnly: z.boolean().transform((isOn) => isOn || undefined),
    moveInDate: z.string().transform((date) => date || undefined)
  })
  .refine(({ minPricePhp = 0, maxPricePhp = Infinity }) => minPricePhp <= maxPricePhp, {
    path: ['maxPricePhp'],
    error: 'price_range_reversed'
  })

export type FilterValues = z.input<typeof filtersSchema>

/** A filter that is off is undefined. */
export type Filters = Partial<z.output<typeof filtersSchema>>

function formatOptionalPesos(amountPhp: number | undefined): string {
  return amountPhp === undefined ? '' : formatPesos(amountPhp)
}

/** A stored date may have passed, and the server then searches for today. */
function getMoveInDate({ moveInDate }: Filters): string {
  if (!moveInDate) return ''
  return moveInDate < getToday() ? getToday() : moveInDate
}

export function toFilterValues(filters: Filters): FilterValues {
  return {
    minPricePhp: formatOptionalPesos(filters.minPricePhp),
    maxPricePhp: formatOptionalPesos(filters.maxPricePhp),
    type: filters.type ?? '',
    genderPolicy: filters.genderPolicy ?? 'any',
    amenities: filters.amenities ?? [],
    verifiedOnly: filters.verifiedOnly ?? false,
    moveInDate: getMoveInDate(filters)
  }
}

/** The price range counts as one filter, and each amenity as one. */
export function countFilters(filters: Filters): number {
  const { minPricePhp, maxPricePhp, amenities = [], ...otherFilters } = filters
  const values = [minPricePhp ?? maxPricePhp, ...amenities, ...Object.values(otherFilters)]
  return values.filter((value) => value !== undefined).length
}

function formatPriceRange({ minPricePhp, maxPricePhp }: Filters): string | undefined {
  if (maxPricePhp === undefined) {
    return minPricePhp === undefined ? undefined : `${formatCompactPesos(minPricePhp)}+`
  }
  if (minPricePhp !== undefined) return formatCompactPesoRange(minPricePhp, maxPricePhp)
  return i18n.t('explore:filters.priceUpTo', { maximum: formatCompactPesos(maxPricePhp) })
}

/** "Jul 1 · Up to ₱8k". It names only the filters that are set, to fit a 320 pt screen. */
export function summarizeFilters(filters: Filters): string {
  const moveInDate = getMoveInDate(filters)
  const summary = joinDetails([
    moveInDate && formatShortDate(moveInDate),
    formatPriceRange(filters)
  ])
  return summary || i18n.t('explore:filters.anyDateOrPrice')
}

/** "214 rentals", or "1,000+ rentals" when the server stopped counting. */
export function formatResultCount(result: { count: number; isCapped: boolean }): string {
  const total = result.count.toLocaleString('en-US') + (result.isCapped ? '+' : '')
  return i18n.t('explore:results.count', { count: result.count, total })
}
