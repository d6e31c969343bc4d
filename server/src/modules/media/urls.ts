import type { Context } from '../../context.ts'

/** `full` is at most 1600 px on its longer side; `card` is the version for lists and avatars. */
type MediaSize = 'full' | 'card'

const MEDIA_URL_PATTERN = /\/([0-9a-f-]{36})(?:\.jpg|\.card\.webp)?$/

/** The storage key, which is also the last segment of a public image's URL. */
export function getMediaKey(mediaId: string, size: MediaSize): string {
  return `${mediaId}${size === 'card' ? '.card.webp' : '.jpg'}`
}

export function getMediaUrl({ publicUrl }: Context, mediaId: string, size: MediaSize): string {
  return `${publicUrl}/media/${getMediaKey(mediaId, size)}`
}

export function getIdDocumentUrl({ publicUrl }: Context, mediaId: string): string {
  return `${publicUrl}/moderation/id-documents/${mediaId}`
}

/** Ignores the origin, because one server can be reached under several host names. */
export function parseMediaId(url: string): string | undefined {
  return MEDIA_URL_PATTERN.exec(url)?.[1]
}
