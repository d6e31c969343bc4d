import type { Context } from '../../context.ts'
import { createId } from '../../database/ids.ts'
import type { MediaPurpose } from '../../rules/media.ts'
import { mediaErrors } from './errors.ts'
import { encodeCardImage, encodeFullImage } from './images.ts'
import * as queries from './queries.ts'
import { getIdDocumentUrl, getMediaKey, getMediaUrl, parseMediaId } from './urls.ts'

/** Validates `bytes` by decoding, and stores them. An ID image goes to the private bucket. */
export async function storeImage(
  context: Context,
  userId: string,
  purpose: MediaPurpose,
  bytes: Buffer
): Promise<{ id: string; url: string }> {
  const { db, clock, mediaStorage } = context
  const fullImage = await encodeFullImage(bytes)
  const id = createId()
  // The row comes first, so that the cleanup job finds the files of an interrupted upload.
  await queries.insertMedia(db, { id, uploaderId: userId, purpose, createdAt: clock.now() })
  if (purpose === 'id_document') {
    await mediaStorage.put('private', getMediaKey(id, 'full'), fullImage, 'image/jpeg')
    return { id, url: getIdDocumentUrl(context, id) }
  }
  const cardImage = await encodeCardImage(fullImage)
  await Promise.all([
    mediaStorage.put('public', getMediaKey(id, 'full'), fullImage, 'image/jpeg'),
    mediaStorage.put('public', getMediaKey(id, 'card'), cardImage, 'image/webp')
  ])
  return { id, url: getMediaUrl(context, id, 'full') }
}

function requireMediaId(url: string, field: string): string {
  const mediaId = parseMediaId(url)
  if (!mediaId) throw mediaErrors.unknown_media(field)
  return mediaId
}

/** Returns the id in `url`, or throws a 400 under `field` unless the user uploaded it for `purpose`. */
export async function requireOwnMediaId(
  { db }: Context,
  userId: string,
  url: string,
  purpose: MediaPurpose,
  field: string
): Promise<string> {
  const media = await queries.lockOwnMedia(db, requireMediaId(url, field), userId, purpose)
  if (!media) throw mediaErrors.unknown_media(field)
  return media.id
}

/** Returns the distinct ids in `urls`, in order, or throws a 400 unless the workspace owns each. */
export async function requireWorkspacePhotoIds(
  { db }: Context,
  workspaceId: string,
  urls: string[],
  field: string
): Promise<string[]> {
  const mediaIds = [...new Set(urls.map((url) => requireMediaId(url, field)))]
  if (mediaIds.length === 0) return mediaIds
  const photos = await queries.lockWorkspacePhotos(db, mediaIds, workspaceId)
  if (photos.length < mediaIds.length) throw mediaErrors.unknown_media(field)
  return mediaIds
}
