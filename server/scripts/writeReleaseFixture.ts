import { copyFile, mkdir, readdir, writeFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import { fileURLToPath } from 'node:url'

import mysql, { type RowDataPacket } from 'mysql2/promise'

import { loadEnvironment } from '../dev/config.ts'
import { seedSampleContent } from '../dev/seed/sampleContent.ts'
import { requireFound } from '../src/http/errors.ts'
import { launchServer } from '../test/support/launchServer.ts'
import { createTestClock } from '../test/support/testClock.ts'

/** Returns every row as SQL, except the cities, which a migration supplies. */
async function dumpRows(databaseUrl: string): Promise<string> {
  const connection = await mysql.createConnection({
    uri: databaseUrl,
    dateStrings: true,
    jsonStrings: true
  })
  const [tables] = await connection.query<RowDataPacket[]>(
    `SELECT table_name AS name, GROUP_CONCAT(column_name ORDER BY ordinal_position) AS columnList
     FROM information_schema.columns
     WHERE table_schema = DATABASE() AND table_name <> 'cities' AND extra NOT LIKE '%L GENERATED%'
       AND extra NOT LIKE 'STORED%'
     GROUP BY table_name ORDER BY table_name`
  )
  const statements: string[] = []
  for (const { name, columnList } of tables) {
    const columns = columnList.split(',')
    const [rows] = await connection.query<RowDataPacket[]>(
      { sql: 'SELECT ?? FROM ??', rowsAsArray: true },
      [columns, name]
    )
    if (rows.length === 0) continue
    const values = rows.map((row) => mysql.format('(?)', [row])).join(',\n')
    statements.push(`${mysql.format('REPLACE INTO ?? (??) VALUES', [name, columns])}\n${values};\n`)
  }
  await connection.end()
  return statements.join('')
}

const version = process.argv[2]
if (!version) throw new Error('Usage: writeReleaseFixture.ts <version>')
const outputDirectory = fileURLToPath(new URL(`../test/releases/${version}`, import.meta.url))

loadEnvironment()
const server = await launchServer({ dependencies: { clock: createTestClock() } })
const { db, config } = server.context
await seedSampleContent(server.context)
await server.drainOutbox()

const manifest = requireFound(
  await db.selectOne<{ leaseFileId: string; photoId: string }>(
    `SELECT (SELECT MAX(version) FROM schema_versions) AS schema_version, l.id AS lease_id,
       l.property_id, p.title, p.cover_photo_id AS photo_id, u.email AS tenant_email,
       (SELECT file_id FROM lease_documents WHERE lease_id = l.id) AS lease_file_id,
       (SELECT COUNT(*) FROM bills b WHERE b.lease_id = l.id) AS bill_count
     FROM leases l JOIN properties p ON p.id = l.property_id JOIN users u ON u.id = l.tenant_id
     WHERE u.email = 'renter@pugad.test' AND l.status = 'active'`
  )
)
await mkdir(outputDirectory, { recursive: true })
await writeFile(join(outputDirectory, 'manifest.json'), `${JSON.stringify(manifest, null, 2)}\n`)
await writeFile(join(outputDirectory, 'rows.sql'), await dumpRows(config.DATABASE_URL))

// One photo and one lease stand for the media layout; the rest would add megabytes.
for (const path of await readdir(config.MEDIA_DIRECTORY, { recursive: true })) {
  if (!path.includes(manifest.photoId) && !path.includes(manifest.leaseFileId)) continue
  const destination = join(outputDirectory, 'media', path)
  await mkdir(dirname(destination), { recursive: true })
  await copyFile(join(config.MEDIA_DIRECTORY, path), destination)
}
await server.stop()
