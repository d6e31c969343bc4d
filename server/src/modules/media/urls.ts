import type { Context } from '../../context.ts'

/** `full` is at most 1600 px on its longer side; `card` is the version for lists and avatars. */
export function getMediaUrl(
  { publicUrl }: Context,
  mediaId: string,
  size: 'full' | 'card'
): string {
  return `${publicUrl}/media/${mediaId}${size === 'card' ? '.card.webp' : '.jpg'}`
}
