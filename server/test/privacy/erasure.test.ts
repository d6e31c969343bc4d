import { readdir } from 'node:fs/promises'

import { describe, expect, test } from 'vitest'

import { seedSampleContent } from '../../dev/seed/sampleContent.ts'
import { ensureTestLogins } from '../../dev/testLogins.ts'
import { createSession } from '../../src/modules/accounts/sessions.ts'
import { setUserStatus } from '../../src/modules/accounts/service.ts'
import { DAY_MS } from '../../src/rules/calendar.ts'
import { startTestServer } from '../support/testServer.ts'

const RETAINED_DOCUMENT_TABLES = ['lease_documents']

const server = await startTestServer()
const { db, config } = server.context
await seedSampleContent(server.context)
const logins = await ensureTestLogins(server.context)

async function findTablesContaining(text) {
  const tables = await db.selectAll(
    'SELECT table_name AS name FROM information_schema.tables WHERE table_schema = DATABASE()'
  )
  const names = []
  for (const { name } of tables) {
    if (JSON.stringify(await db.selectAll('SELECT * FROM ??', [name])).includes(text))
      names.push(name)
  }
  return names.filter((name) => !RETAINED_DOCUMENT_TABLES.includes(name))
}

function sumPayments() {
  return db.selectAll(
    'SELECT status, SUM(amount_php) AS total_php FROM payments GROUP BY status ORDER BY status'
  )
}

const token = await createSession(server.context, logins.renter.id)
const exportResponse = await server.api.get('/me/export').auth(token, { type: 'bearer' })
const paymentTotals = await sumPayments()
const erasedUsers = [logins.renter, logins.landlord, logins.agent]
const uploads = await db.selectAll('SELECT id FROM media WHERE uploader_id IN (?)', [
  [logins.renter.id, logins.landlord.id]
])

for (const { id } of erasedUsers) await setUserStatus(server.context, id, 'deleting')
server.clock.advance(14 * DAY_MS)
await server.drainOutbox()
await server.runJob('erase-users')
await server.drainOutbox()

test("the export has the user's records and no secret", () => {
  expect(exportResponse.body.account.email).toBe(logins.renter.email)
  expect(Object.keys(exportResponse.body)).toEqual(
    expect.arrayContaining(['leases', 'payments', 'messages'])
  )
  expect(exportResponse.text).not.toMatch(/argon2|tokenHash/)
})

describe('after the erasure job', () => {
  test.each(erasedUsers.flatMap(({ name, email }) => [name, email]))(
    'no table contains %s',
    async (text) => {
      expect(await findTablesContaining(text)).toEqual([])
    }
  )

  test("no bucket holds the users' images", async () => {
    const filePaths = await readdir(config.MEDIA_DIRECTORY, { recursive: true })

    expect(uploads.length).toBeGreaterThan(0)
    expect(filePaths.filter((path) => uploads.some(({ id }) => path.includes(id)))).toEqual([])
  })

  test('payment totals are unchanged', async () => {
    expect(paymentTotals.length).toBeGreaterThan(0)
    expect(await sumPayments()).toEqual(paymentTotals)
  })
})
