import type { Request, Response } from 'express'
import multer, { MulterError } from 'multer'

import { commonErrors } from '../../http/errors.ts'
import { MAX_LEASE_FILE_BYTES } from '../../rules/leases.ts'
import { leaseErrors } from './errors.ts'

const parseUpload = multer({
  limits: { fileSize: MAX_LEASE_FILE_BYTES, files: 1, fields: 0 }
}).single('file')

/** Returns the bytes of the multipart field `file`. */
export async function readUploadedFile(request: Request, response: Response): Promise<Buffer> {
  const error = await new Promise((resolve) => parseUpload(request, response, resolve))
  if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
    throw leaseErrors.lease_file_too_large('file')
  }
  if (error) throw commonErrors.malformed_request()
  if (!request.file) throw commonErrors.required('file')
  return request.file.buffer
}
