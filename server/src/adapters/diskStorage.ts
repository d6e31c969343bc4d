import { mkdir, readFile, rm, writeFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'

import { getErrorCode } from '../database/database.ts'
import type { MediaStorage } from './mediaStorage.ts'

/** Stores each bucket as a subdirectory of `rootDirectory`. */
export function createDiskStorage(rootDirectory: string): MediaStorage {
  return {
    async put(bucket, key, bytes) {
      const path = join(rootDirectory, bucket, key)
      await mkdir(dirname(path), { recursive: true, mode: 0o700 })
      await writeFile(path, bytes, { flush: true })
    },
    async get(bucket, key) {
      try {
        return await readFile(join(rootDirectory, bucket, key))
      } catch (error) {
        if (getErrorCode(error) === 'ENOENT') return undefined
        throw error
      }
    },
    delete: (bucket, key) => rm(join(rootDirectory, bucket, key), { force: true })
  }
}
