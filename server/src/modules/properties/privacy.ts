import type { Context } from '../../context.ts'
import { deleteUnattachedMedia } from '../media/deletion.ts'
import { eraseDecisionReasons } from '../verification/decisions.ts'
import { lockPropertyRecord } from './access.ts'
import { getProperty } from './detail.ts'
import * as queries from './queries.ts'
import { propertySchema } from './schemas.ts'
import { setPropertyStatus } from './status.ts'

// The row remains because leases and bills refer to it.
const ERASED_CONTENT = {
  title: 'Deleted listing',
  description: '',
  address: '',
  rules: '',
  lat: null,
  lng: null,
  isPromoted: false,
  isAiEnabled: false
}

export async function eraseOwnedProperties(context: Context, ownerId: string): Promise<void> {
  const { db, clock } = context
  const propertyIds = await queries.selectOwnedPropertyIds(db, ownerId)
  const photoIds: string[] = []
  for (const id of propertyIds) {
    const property = await lockPropertyRecord(context, id)
    photoIds.push(...(await queries.selectPhotoIds(db, id)))
    await queries.replacePhotos(db, id, [])
    await queries.updateContent(db, id, { ...property, ...ERASED_CONTENT }, clock.now())
    await setPropertyStatus(context, id, 'draft')
  }
  await eraseDecisionReasons(context, propertyIds)
  await deleteUnattachedMedia(context, photoIds)
}

export async function exportOwnedProperties(
  context: Context,
  ownerId: string
): Promise<Record<string, unknown>> {
  const properties = []
  for (const id of await queries.selectOwnedPropertyIds(context.db, ownerId)) {
    properties.push(
      propertySchema.parse(await getProperty(context, { id: ownerId, roles: [] }, id))
    )
  }
  return { properties }
}
