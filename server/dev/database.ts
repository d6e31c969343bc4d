import { escapeId } from 'mysql2'

import { getDatabaseName, migrateDatabase, openConnection } from '../src/database/migrate.ts'

export const DEFAULT_DATABASE_URL = 'mysql://root@127.0.0.1:3306/pugad'

/** Returns `databaseUrl` with its database name replaced. */
export function withDatabaseName(databaseUrl: string, databaseName: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: `/${databaseName}` }).href
}

async function executeOnServer(databaseUrl: string, sql: string): Promise<void> {
  const connection = await openConnection(withDatabaseName(databaseUrl, ''))
  await connection.query(sql).finally(() => connection.end())
}

/** Creates the database when it is missing, and migrates it. */
export async function prepareDatabase(databaseUrl: string, targetVersion?: string): Promise<void> {
  const name = escapeId(getDatabaseName(databaseUrl))
  await executeOnServer(
    databaseUrl,
    `CREATE DATABASE IF NOT EXISTS ${name} CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci`
  )
  await migrateDatabase(databaseUrl, targetVersion)
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = escapeId(getDatabaseName(databaseUrl))
  await executeOnServer(databaseUrl, `DROP DATABASE IF EXISTS ${name}`)
}
