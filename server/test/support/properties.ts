import { fileURLToPath } from 'node:url'

import sharp from 'sharp'

import { createId } from '../../src/database/ids.ts'
import { runInTransaction } from '../../src/database/transaction.ts'
import { storeImage } from '../../src/modules/media/service.ts'
import { parseMediaId } from '../../src/modules/media/urls.ts'
import { getPropertyRecord, type PropertyRecord } from '../../src/modules/properties/access.ts'
import {
  insertEmptyProperty,
  replacePhotos,
  updateContent,
  type PropertyContent
} from '../../src/modules/properties/queries.ts'
import { setPropertyStatus } from '../../src/modules/properties/status.ts'
import { toManilaDate } from '../../src/rules/calendar.ts'
import type { MediaPurpose } from '../../src/rules/media.ts'
import { encodeAmenities, type Amenity, type PropertyStatus } from '../../src/rules/properties.ts'
import type { LaunchedServer } from './launchServer.ts'

export const MANILA_CODE = '1380600000'

export const SAMPLE_PHOTO_PATH = fileURLToPath(
  new URL('../../dev/photos/bed-bunk-1.jpg', import.meta.url)
)

const smallPhoto = sharp(SAMPLE_PHOTO_PATH).resize(480).toBuffer()

const DEFAULT_FIELDS = {
  title: "Ladies' bedspace near UST",
  description: 'A quiet, airconditioned room five minutes from the Dapitan gate.',
  type: 'bed',
  address: 'Dapitan St, Sampaloc',
  cityCode: MANILA_CODE,
  lat: 14.6112,
  lng: 120.9891,
  pricePhp: 5000,
  depositPhp: 10_000,
  genderPolicy: 'any',
  rules: 'Visitors in the lobby only.',
  capacity: 1,
  externalOccupantCount: 0
} as const

export type PropertyOverrides = Partial<
  Omit<PropertyContent, 'amenityMask' | 'isPromoted' | 'isAiEnabled'> & {
    amenities: Amenity[]
    promoted: boolean
    aiEnabled: boolean
    /** URLs from `createPhoto`. */
    photos: string[]
    status: PropertyStatus
  }
>

/** Stores a real photo as an upload of `user`, and returns its URL. */
export async function createPhoto(
  server: LaunchedServer,
  user: { id: string },
  purpose: MediaPurpose = 'property'
): Promise<string> {
  return (await storeImage(server.context, user.id, purpose, await smallPhoto)).url
}

/** Creates a published ₱5,000 bed in Manila with one photo, unless `overrides` says otherwise. */
export async function createProperty(
  server: LaunchedServer,
  landlord: { id: string; workspaceId: string },
  overrides: PropertyOverrides = {}
): Promise<PropertyRecord & { photos: string[] }> {
  const { amenities = ['wifi'], promoted = false, aiEnabled = false } = overrides
  const photos = overrides.photos ?? [await createPhoto(server, landlord)]
  const createdAt = server.context.clock.now()
  const row = {
    ...DEFAULT_FIELDS,
    availableFrom: toManilaDate(createdAt),
    ...overrides,
    id: createId(),
    workspaceId: landlord.workspaceId,
    amenityMask: encodeAmenities(amenities),
    isPromoted: promoted,
    isAiEnabled: aiEnabled,
    createdAt
  }
  await runInTransaction(server.context, async (transaction) => {
    await insertEmptyProperty(transaction.db, row)
    await updateContent(transaction.db, row.id, row, createdAt)
    await replacePhotos(
      transaction.db,
      row.id,
      photos.flatMap((url) => parseMediaId(url) ?? [])
    )
    await setPropertyStatus(transaction, row.id, overrides.status ?? 'published')
  })
  return { ...(await getPropertyRecord(server.context, row.id)), photos }
}
