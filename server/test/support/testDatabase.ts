import { randomBytes } from 'node:crypto'

import { DEFAULT_DATABASE_URL, withDatabaseName } from '../../dev/database.ts'

/** Returns the URL of a uniquely named database on the server that `DATABASE_URL` points to. */
export function createTestDatabaseUrl(): string {
  const serverUrl = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL
  return withDatabaseName(serverUrl, `pugad_test_${randomBytes(6).toString('hex')}`)
}
