import { readFileSync } from 'node:fs'

import { afterAll, expect, test } from 'vitest'

import { dropDatabase, prepareDatabase } from '../../dev/database.ts'
import { migrateDatabase, openConnection } from '../../src/database/migrate.ts'
import { createTestDatabaseUrl } from '../support/testDatabase.ts'

const RELEASE_SCHEMA_VERSION = '16'

const databaseUrl = createTestDatabaseUrl()
await prepareDatabase(databaseUrl, RELEASE_SCHEMA_VERSION)
const connection = await openConnection(databaseUrl)
afterAll(async () => {
  await connection.end()
  await dropDatabase(databaseUrl)
})

async function selectRows(sql: string, values: unknown[] = []) {
  return (await connection.query(sql, values))[0]
}

const releaseRows = readFileSync(new URL('../releases/1.0.0/rows.sql', import.meta.url))
await connection.query(`SET foreign_key_checks = 0; ${releaseRows}`)
// Release 1.0.0 left a paid bill unmarked when its lease was shortened.
const [uncoveredBill] = await selectRows(
  `SELECT id FROM bills WHERE kind = 'scheduled' AND state = 'paid'
   ORDER BY scheduled_due_date DESC LIMIT 1`
)
await connection.query(
  `UPDATE leases l JOIN bills b ON b.lease_id = l.id
   SET l.end_date = b.scheduled_due_date - INTERVAL 1 DAY WHERE b.id = ?`,
  [uncoveredBill.id]
)
await migrateDatabase(databaseUrl)

test("every stored lease gets its tenant's name and its listing's title", async () => {
  expect(await selectRows('SELECT tenant_name, property_title FROM leases ORDER BY id')).toEqual(
    await selectRows(
      `SELECT u.name AS tenant_name, p.title AS property_title FROM leases l
       JOIN users u ON u.id = l.tenant_id JOIN properties p ON p.id = l.property_id ORDER BY l.id`
    )
  )
})

test('only the payment of rent after the end of its lease is marked for refund', async () => {
  expect(await selectRows('SELECT bill_id FROM payments WHERE is_refund_required')).toEqual([
    { bill_id: uncoveredBill.id }
  ])
})

test('the totals equal the stored bills, less the refund', async () => {
  expect(
    await selectRows(
      `SELECT state, SUM(total_php) AS total_php FROM bill_totals GROUP BY state ORDER BY state`
    )
  ).toEqual(
    await selectRows(
      'SELECT state, SUM(total_php) AS total_php FROM bills WHERE id <> ? GROUP BY state ORDER BY state',
      [uncoveredBill.id]
    )
  )
})
