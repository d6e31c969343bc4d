import { expect, test } from 'vitest'

import { withConnection } from '../../src/database/database.ts'
import { startTestServer } from '../support/testServer.ts'

const server = await startTestServer()

test('a connection that refuses writes is not used again', async () => {
  const { pool, db } = server.context
  const write = withConnection(pool, async (connection) => {
    await connection.query('SET SESSION TRANSACTION READ ONLY')
    await connection.query('DELETE FROM rate_limits')
  })
  await expect(write).rejects.toMatchObject({ code: 'ER_CANT_EXECUTE_IN_READ_ONLY_TRANSACTION' })

  await expect(db.execute('DELETE FROM rate_limits')).resolves.toBe(0)
})

test('failed statements return their connections to the pool', async () => {
  const { db } = server.context
  const failures = Array.from({ length: 50 }, () => db.selectAll('SELECT * FROM missing_table'))
  await Promise.allSettled(failures)

  expect(await db.selectOne('SELECT 1 AS value')).toEqual({ value: 1 })
})
