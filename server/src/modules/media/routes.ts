import { z } from 'zod'

import { parseInput, requireFound } from '../../http/errors.ts'
import { idParams } from '../../http/fields.ts'
import { consumeRateLimit, type RateLimit } from '../../http/rateLimit.ts'
import { defineRoute } from '../../http/route.ts'
import { HOUR_MS } from '../../rules/calendar.ts'
import { MEDIA_PURPOSES } from '../../rules/media.ts'
import { storeImage } from './service.ts'
import { readUploadedFile } from './upload.ts'
import { getMediaKey } from './urls.ts'

const UPLOAD_LIMIT: RateLimit = { name: 'upload', maxCount: 300, windowMs: HOUR_MS }

const uploadFields = z.object({ purpose: z.enum(MEDIA_PURPOSES) })

export const mediaRoutes = [
  defineRoute({
    method: 'post',
    path: '/media',
    summary: 'Uploads an image',
    access: 'user',
    body: uploadFields.extend({ file: z.string().meta({ format: 'binary' }) }),
    bodyFormat: 'multipart',
    response: z.object({ url: z.string() }),
    handle: async ({ context, user, request, response }) => {
      await consumeRateLimit(context, UPLOAD_LIMIT, user.id)
      const bytes = await readUploadedFile(request, response)
      const { purpose } = parseInput(uploadFields, { ...request.body })
      return storeImage(context, user.id, purpose, bytes)
    }
  }),
  defineRoute({
    method: 'get',
    path: '/media/{fileName}',
    summary: 'A property photo or an avatar',
    access: 'public',
    params: z.object({ fileName: z.string().regex(/^[0-9a-f-]{36}\.(jpg|card\.webp)$/) }),
    responseContentType: 'image/*',
    handle: async ({ context, params: { fileName }, response }) => {
      const bytes = requireFound(await context.mediaStorage.get('public', fileName))
      // A week, so that shared caches drop an erased photo well within the 30 days promised.
      response.set('Cache-Control', 'public, max-age=604800, immutable').type(fileName).send(bytes)
    }
  }),
  defineRoute({
    method: 'get',
    path: '/moderation/id-documents/{id}',
    summary: 'An ID image or selfie',
    access: 'moderator',
    params: idParams,
    responseContentType: 'image/jpeg',
    handle: async ({ context, params, response }) => {
      const bytes = await context.mediaStorage.get('private', getMediaKey(params.id, 'full'))
      response.type('jpeg').send(requireFound(bytes))
    }
  })
]
