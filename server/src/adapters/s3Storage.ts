import { NoSuchKey, S3 } from '@aws-sdk/client-s3'

import type { Config } from '../config.ts'
import type { MediaStorage } from './mediaStorage.ts'

const OPERATION_TIMEOUT_MS = 10_000

function createRequestOptions(): { abortSignal: AbortSignal } {
  return { abortSignal: AbortSignal.timeout(OPERATION_TIMEOUT_MS) }
}

/** Both buckets must exist. Neither needs anonymous access: the server relays every read. */
export function createS3Storage(config: Config): MediaStorage {
  const bucketNames = { public: config.S3_PUBLIC_BUCKET, private: config.S3_PRIVATE_BUCKET }
  const client = new S3({
    endpoint: config.S3_ENDPOINT,
    region: config.S3_REGION,
    credentials: {
      accessKeyId: config.S3_ACCESS_KEY_ID ?? '',
      secretAccessKey: config.S3_SECRET_ACCESS_KEY ?? ''
    },
    forcePathStyle: true,
    // Several S3-compatible stores reject the checksum headers that the SDK sends by default.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED'
  })

  return {
    async put(bucket, key, bytes, contentType) {
      await client.putObject(
        { Bucket: bucketNames[bucket], Key: key, Body: bytes, ContentType: contentType },
        createRequestOptions()
      )
    },
    async get(bucket, key) {
      try {
        const { Body } = await client.getObject(
          { Bucket: bucketNames[bucket], Key: key },
          createRequestOptions()
        )
        return Body && Buffer.from(await Body.transformToByteArray())
      } catch (error) {
        if (error instanceof NoSuchKey) return undefined
        throw error
      }
    },
    async delete(bucket, key) {
      await client.deleteObject({ Bucket: bucketNames[bucket], Key: key }, createRequestOptions())
    }
  }
}
