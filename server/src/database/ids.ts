import { createHash, randomBytes } from 'node:crypto'

import { v7 as createUuidV7 } from 'uuid'

/** UUIDv7 values sort by creation time, so `ORDER BY id` pages a table chronologically. */
export function createId(): string {
  return createUuidV7()
}

export function createToken(): string {
  return randomBytes(32).toString('base64url')
}

/** Returns the SHA-256 hex digest under which a token is stored. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex')
}
