import sharp from 'sharp'

import { MAX_IMAGE_SIDE_PX } from '../../rules/media.ts'
import { mediaErrors } from './errors.ts'

const MAX_PIXEL_COUNT = 50_000_000
const MAX_CARD_BYTES = 50_000
const CARD_SIDE_PX = 800
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp', 'heif']

// No image is processed twice, so the operation cache would only hold memory.
sharp.cache(false)

function throwInvalidImage(): never {
  throw mediaErrors.invalid_image('file')
}

/** Decodes an upload into an upright JPEG of at most 1600 px with no metadata. */
export async function encodeFullImage(upload: Buffer): Promise<Buffer> {
  if (upload.length === 0) throwInvalidImage()
  const image = sharp(upload, { limitInputPixels: false, failOn: 'error' })
  const { format, width, height } = await image.metadata().catch(throwInvalidImage)
  if (!ACCEPTED_FORMATS.includes(format)) throwInvalidImage()
  if (width * height > MAX_PIXEL_COUNT) throw mediaErrors.image_too_large('file')
  return image
    .autoOrient()
    .resize(MAX_IMAGE_SIDE_PX, MAX_IMAGE_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82, progressive: true })
    .toBuffer()
    .catch(throwInvalidImage)
}

/** Returns a WebP version of at most 50 KB, shrinking a detailed image until it fits. */
export async function encodeCardImage(fullImage: Buffer): Promise<Buffer> {
  for (let side = CARD_SIDE_PX; ; side = Math.round(side * 0.8)) {
    const card = await sharp(fullImage)
      .resize(side, side, { fit: 'inside', withoutEnlargement: true })
      .webp({ quality: 68 })
      .toBuffer()
    if (card.length <= MAX_CARD_BYTES) return card
  }
}
