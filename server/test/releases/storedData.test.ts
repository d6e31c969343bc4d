import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

import { describe, expect, test } from 'vitest'

import { prepareDatabase } from '../../dev/database.ts'
import { openConnection } from '../../src/database/migrate.ts'
import { createApiClient } from '../support/apiClient.ts'
import { createTestDatabaseUrl } from '../support/testDatabase.ts'
import { startTestServer } from '../support/testServer.ts'

const versions = readdirSync(import.meta.dirname).filter((name) => /^\d/.test(name))

/** Loads a release's rows into its own schema version, then lets the server migrate them. */
async function openRelease(version) {
  const directory = join(import.meta.dirname, version)
  const manifest = JSON.parse(readFileSync(join(directory, 'manifest.json'), 'utf8'))
  const DATABASE_URL = createTestDatabaseUrl()
  await prepareDatabase(DATABASE_URL, String(manifest.schemaVersion))
  const connection = await openConnection(DATABASE_URL)
  await connection.query(`SET foreign_key_checks = 0; ${readFileSync(join(directory, 'rows.sql'))}`)
  await connection.end()

  const server = await startTestServer({
    environment: { DATABASE_URL, MEDIA_DIRECTORY: join(directory, 'media') }
  })
  const credentials = { identifier: manifest.tenantEmail, password: 'pugad-dev-password' }
  const { body } = await server.api.post('/auth/sign-in', credentials).expect(200)
  return { manifest, api: createApiClient(() => server.url, body.token) }
}

describe.each(versions)('data stored by release %s', async (version) => {
  const { manifest, api } = await openRelease(version)

  test('a listing opens with its photo', async () => {
    const { body } = await api.get(`/properties/${manifest.propertyId}`)

    expect(body.title).toBe(manifest.title)
    expect((await fetch(body.photos[0])).status).toBe(200)
  })

  test('a signed lease opens as a PDF', async () => {
    const { body } = await api.get(`/leases/${manifest.leaseId}/pdf`).expect(200)

    expect(String(body.subarray(0, 5))).toBe('%PDF-')
  })

  test('the lease has all of its bills', async () => {
    const { body } = await api.get(`/leases/${manifest.leaseId}/bills`, { limit: 50 })

    expect(body.items).toHaveLength(manifest.billCount)
  })

  test.each([
    '/properties',
    '/conversations',
    '/me/payments',
    '/me/applications',
    '/me/notifications',
    '/roommates/matches',
    '/communities'
  ])('%s lists its records', async (path) => {
    expect((await api.get(path).expect(200)).body.items).not.toEqual([])
  })
})
