import type { Context, SessionUser } from '../../context.ts'
import { commonErrors, requireFound } from '../../http/errors.ts'
import { toManilaDate } from '../../rules/calendar.ts'
import { decodeAmenities, getMoveInTotal } from '../../rules/properties.ts'
import { toUserSummary } from '../accounts/service.ts'
import { getMediaUrl } from '../media/urls.ts'
import { selectDetail, type DetailRow } from './readQueries.ts'
import type { Property } from './schemas.ts'

function toCity(row: DetailRow): Property['cityDetails'] {
  if (row.cityCode === null || row.cityName === null) return null
  return {
    code: row.cityCode,
    name: row.cityName,
    province: row.cityProvince,
    lat: row.cityLat,
    lng: row.cityLng,
    isHighlyUrbanized: row.isCityHighlyUrbanized
  }
}

function toOwner(context: Context, row: DetailRow): Property['owner'] {
  const summary = toUserSummary(context, {
    id: row.ownerId,
    name: row.ownerName,
    avatarId: row.ownerAvatarId,
    idStatus: row.ownerIdStatus
  })
  return { ...summary, joinedYear: Number(toManilaDate(row.ownerCreatedAt).slice(0, 4)) }
}

/** A property that is not public is 404 except to its workspace, its tenants and moderators. */
export async function getProperty(
  context: Context,
  viewer: Pick<SessionUser, 'id' | 'roles'> | undefined,
  id: string
): Promise<Property> {
  const row = requireFound(await selectDetail(context.db, id, viewer?.id))
  const isStaffOrModerator = row.isMember || viewer?.roles.includes('moderator')
  if (!row.isPublic && !isStaffOrModerator && !row.isTenant) throw commonErrors.not_found()

  const photoIds = row.photoIds?.split(',') ?? []
  return {
    ...row,
    city: row.cityName,
    cityDetails: toCity(row),
    moveInTotalPhp: getMoveInTotal(row),
    amenities: decodeAmenities(row.amenityMask),
    photos: photoIds.map((photoId) => getMediaUrl(context, photoId, 'full')),
    thumbnails: photoIds.map((photoId) => getMediaUrl(context, photoId, 'card')),
    verified: row.isVerified,
    promoted: row.isPromoted,
    aiEnabled: row.isAiEnabled,
    rejectReason: isStaffOrModerator ? row.rejectReason : null,
    shareUrl: `${context.publicUrl}/listings/${id}`,
    owner: toOwner(context, row)
  }
}
