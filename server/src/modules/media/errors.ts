import { defineErrors } from '../../http/errors.ts'

export const mediaErrors = defineErrors({
  invalid_image: [400, 'That file is not a photo we can read. Use a JPEG, PNG or WebP image'],
  unknown_media: [400, 'That photo is no longer available. Upload it again'],
  image_too_large: [413, 'Use a photo of at most 10 MB and 50 megapixels']
})
