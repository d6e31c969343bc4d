import type { Context } from '../../context.ts'
import { getErrorCode } from '../../database/database.ts'
import { createId } from '../../database/ids.ts'
import { runInTransaction } from '../../database/transaction.ts'
import { publishEvent } from '../../events.ts'
import { toManilaDate } from '../../rules/calendar.ts'
import {
  encodeAmenities,
  hasAddedPhoto,
  hasLocationChanged,
  isApproved
} from '../../rules/properties.ts'
import { getPeakOccupancy } from '../../rules/vacancy.ts'
import { requireCity } from '../cities/service.ts'
import { requireWorkspacePhotoIds } from '../media/service.ts'
import { requirePermission } from '../workspaces/service.ts'
import { getPropertyRecord, runOnManagedProperty } from './access.ts'
import { propertyErrors } from './errors.ts'
import { requirePublishable } from './publishing.ts'
import * as queries from './queries.ts'
import type { PropertyChanges } from './schemas.ts'
import { setPropertyStatus } from './status.ts'

function mergeChanges(
  content: queries.PropertyContent,
  { amenities, promoted, aiEnabled, ...sameNameFields }: PropertyChanges
): queries.PropertyContent {
  return {
    ...content,
    ...sameNameFields,
    amenityMask: amenities ? encodeAmenities(amenities) : content.amenityMask,
    isPromoted: promoted ?? content.isPromoted,
    isAiEnabled: aiEnabled ?? content.isAiEnabled
  }
}

async function requireSpaceForOccupants(
  { db, clock }: Context,
  propertyId: string,
  { capacity, externalOccupantCount }: queries.PropertyContent
): Promise<void> {
  if (externalOccupantCount > capacity) {
    throw propertyErrors.occupants_exceed_capacity('externalOccupantCount')
  }
  const today = toManilaDate(clock.now())
  const heldRanges = await queries.selectHeldRanges(db, propertyId, today)
  if (getPeakOccupancy(heldRanges, today, '9999-12-31') + externalOccupantCount > capacity) {
    throw propertyErrors.capacity_below_leases('capacity')
  }
}

/** Returns true when `urls` holds a photo that the property did not have. */
async function savePhotos(
  context: Context,
  { id, workspaceId, coverPhotoId }: queries.PropertyRow,
  urls: string[]
): Promise<boolean> {
  const photoIds = await requireWorkspacePhotoIds(context, workspaceId, urls, 'photos')
  const oldPhotoIds = coverPhotoId ? await queries.selectPhotoIds(context.db, id) : []
  await queries.replacePhotos(context.db, id, photoIds)
  return hasAddedPhoto(oldPhotoIds, photoIds)
}

async function applyChanges(
  context: Context,
  property: queries.PropertyRow,
  changes: PropertyChanges
): Promise<void> {
  const { db, clock } = context
  const { id, status } = property
  const content = mergeChanges(property, changes)
  if (changes.cityCode) await requireCity(context, changes.cityCode, 'cityCode')
  if (changes.capacity !== undefined || changes.externalOccupantCount !== undefined) {
    await requireSpaceForOccupants(context, id, content)
  }
  const hasPhoto = changes.photos ? changes.photos.length > 0 : property.coverPhotoId !== null
  if (status !== 'draft') requirePublishable(content, hasPhoto)

  await queries.updateContent(db, id, content, clock.now())
  const hasNewPhoto = changes.photos ? await savePhotos(context, property, changes.photos) : false
  if (isApproved(status) && (hasNewPhoto || hasLocationChanged(property, content))) {
    await setPropertyStatus(context, id, 'review')
  } else {
    await publishEvent(context, 'propertyChanged', { propertyId: id })
  }
}

async function insertDraft({ db, clock }: Context, workspaceId: string): Promise<string> {
  const id = createId()
  const createdAt = clock.now()
  const availableFrom = toManilaDate(createdAt)
  await queries.insertEmptyProperty(db, { id, workspaceId, availableFrom, createdAt })
  return id
}

/** Returns the id of the new draft. */
export function createDraft(
  context: Context,
  userId: string,
  workspaceId: string,
  fields: PropertyChanges
): Promise<string> {
  return runInTransaction(context, async (transaction) => {
    await requirePermission(transaction, userId, workspaceId, 'manage')
    const id = await insertDraft(transaction, workspaceId)
    await applyChanges(transaction, await getPropertyRecord(transaction, id), fields)
    return id
  })
}

export function updateProperty(
  context: Context,
  userId: string,
  id: string,
  changes: PropertyChanges
): Promise<void> {
  return runOnManagedProperty(context, userId, id, (transaction, property) =>
    applyChanges(transaction, property, changes)
  )
}

/** Returns the id of an unoccupied draft with the same content and photos. */
export function duplicateProperty(context: Context, userId: string, id: string): Promise<string> {
  return runOnManagedProperty(context, userId, id, async (transaction, source) => {
    const { db, clock } = transaction
    const copyId = await insertDraft(transaction, source.workspaceId)
    await queries.updateContent(db, copyId, { ...source, externalOccupantCount: 0 }, clock.now())
    await queries.replacePhotos(db, copyId, await queries.selectPhotoIds(db, id))
    await publishEvent(transaction, 'propertyChanged', { propertyId: copyId })
    return copyId
  })
}

export function deleteDraft(context: Context, userId: string, id: string): Promise<void> {
  return runOnManagedProperty(context, userId, id, async ({ db }, { status }) => {
    if (status !== 'draft') throw propertyErrors.property_in_use()
    try {
      await queries.deleteProperty(db, id)
    } catch (error) {
      const isReferenced = getErrorCode(error) === 'ER_ROW_IS_REFERENCED_2'
      throw isReferenced ? propertyErrors.property_in_use() : error
    }
  })
}
