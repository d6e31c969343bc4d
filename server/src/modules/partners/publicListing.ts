import type { Context } from '../../context.ts'
import { formatPesos } from '../../rules/money.ts'
import { decodeAmenities, type Amenity, type PropertyType } from '../../rules/properties.ts'
import { getMediaUrl } from '../media/urls.ts'
import type { PublicListingRow } from './listingQueries.ts'

const TYPE_LABELS: Record<PropertyType, string> = { bed: 'Bedspace', room: 'Room', unit: 'Unit' }

/** What Pugad tells the outside world about a listing: the JSON feed's item. */
export type PublicListing = Omit<
  PublicListingRow,
  'publishSequence' | 'amenityMask' | 'isVerified' | 'photoIds'
> & { url: string; summary: string; amenities: Amenity[]; verified: boolean; photos: string[] }

export function toPublicListing(context: Context, row: PublicListingRow): PublicListing {
  const { id, type, city, province, pricePhp } = row
  return {
    id,
    url: `${context.publicUrl}/listings/${id}`,
    title: row.title,
    summary: `${TYPE_LABELS[type]} for rent in ${city}, ${province} at ${formatPesos(pricePhp)} a month.`,
    description: row.description,
    rules: row.rules,
    type,
    genderPolicy: row.genderPolicy,
    address: row.address,
    city,
    province,
    lat: row.lat,
    lng: row.lng,
    pricePhp,
    depositPhp: row.depositPhp,
    amenities: decodeAmenities(row.amenityMask),
    vacancyCount: row.vacancyCount,
    vacantFrom: row.vacantFrom,
    verified: row.isVerified,
    photos: (row.photoIds?.split(',') ?? []).map((photoId) =>
      getMediaUrl(context, photoId, 'full')
    ),
    publishedAt: row.publishedAt
  }
}
