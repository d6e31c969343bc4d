import { promisify } from 'node:util'

import type { Request, Response } from 'express'
import multer, { MulterError } from 'multer'

import { commonErrors, type ApiError } from '../../http/errors.ts'
import { mediaErrors } from './errors.ts'

const MAX_FILE_BYTES = 10 * 1024 * 1024
const MAX_ENVELOPE_BYTES = 16 * 1024

const parseMultipart = promisify(
  multer({ limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 5, fieldSize: 100 } }).single(
    'file'
  )
)

/** Returns the `file` part, and leaves the text fields in `request.body`. */
export async function readUploadedFile(
  request: Request,
  response: Response,
  createTooLargeError: (field: string) => ApiError = mediaErrors.image_too_large
): Promise<Buffer> {
  if (Number(request.headers['content-length']) > MAX_FILE_BYTES + MAX_ENVELOPE_BYTES) {
    throw createTooLargeError('file')
  }
  try {
    await parseMultipart(request, response)
  } catch (error) {
    const isTooLarge = error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE'
    throw isTooLarge ? createTooLargeError('file') : commonErrors.malformed_request()
  }
  if (!request.file) throw commonErrors.required('file')
  return request.file.buffer
}
