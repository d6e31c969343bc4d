import { fileURLToPath } from 'node:url'

import mysql, { type Connection, type RowDataPacket } from 'mysql2/promise'
import Postgrator from 'postgrator'

import { ConfigError } from '../config.ts'
import { getErrorCode } from './database.ts'

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url))
const LOCK_TIMEOUT_SECONDS = 600

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1))
}

export async function openConnection(databaseUrl: string): Promise<Connection> {
  try {
    return await mysql.createConnection({
      uri: databaseUrl,
      charset: 'UTF8MB4_UNICODE_520_CI',
      multipleStatements: true
    })
  } catch (error) {
    throw new ConfigError(
      `Cannot connect to MySQL at ${new URL(databaseUrl).host} (${String(getErrorCode(error))}). ` +
        'Start it, or set DATABASE_URL=mysql://user:password@host:3306/pugad.'
    )
  }
}

/** Applies pending migrations under an advisory lock, so instances may start together. */
export async function migrateDatabase(databaseUrl: string, targetVersion = 'max'): Promise<void> {
  const connection = await openConnection(databaseUrl)
  try {
    const [[lock]] = await connection.query<RowDataPacket[]>(
      "SELECT GET_LOCK(MD5(CONCAT('migrations:', DATABASE())), ?) AS is_acquired",
      [LOCK_TIMEOUT_SECONDS]
    )
    if (!lock?.is_acquired) {
      throw new Error(`Migration lock not acquired within ${LOCK_TIMEOUT_SECONDS} seconds`)
    }
    await new Postgrator({
      driver: 'mysql',
      database: getDatabaseName(databaseUrl),
      migrationPattern: `${MIGRATIONS_DIRECTORY.replaceAll('\\', '/')}/*.sql`,
      schemaTable: 'schema_versions',
      newline: 'LF',
      execQuery: async (sql) => ({ rows: (await connection.query<RowDataPacket[]>(sql))[0] })
    }).migrate(targetVersion)
  } finally {
    await connection.end()
  }
}
