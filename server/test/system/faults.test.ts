import { once } from 'node:events'
import { request } from 'node:http'
import { setTimeout as sleep } from 'node:timers/promises'

import { expect, test } from 'vitest'

import { startSmtpCatcher } from '../../dev/smtpCatcher.ts'
import { createId } from '../../src/database/ids.ts'
import { createRentItems, createTenancy } from '../support/billing.ts'
import { launchServer } from '../support/launchServer.ts'
import { createUser } from '../support/users.ts'
import { waitUntilSucceeds } from './processes.ts'
import { getFreePort, startInstance, startMysql } from './services.ts'

const WRITER_COUNT = 8
const WRITES_PER_WRITER = 25

const mysql = await startMysql()
const fixtures = await launchServer({
  environment: mysql.environment,
  dependencies: { clock: { now: () => new Date() } }
})
const smtpPort = await getFreePort()
const instance = await startInstance({
  ...mysql.environment,
  SMTP_URL: `smtp://127.0.0.1:${smtpPort}`,
  RATE_LIMIT_MULTIPLIER: '1000'
})

/**
 * Issues bills from concurrent writers that retry each one until it is acknowledged, and runs
 * `causeFault` partway. Returns the acknowledged and stored ids, and every response status.
 */
async function issueBillsDuring(causeFault) {
  const { landlord, lease } = await createTenancy(fixtures)
  const api = instance.createClient(landlord)
  const acknowledgedIds = []
  const statuses = new Set()

  async function issueBills() {
    for (let index = 0; index < WRITES_PER_WRITER; index++) {
      const bill = {
        items: createRentItems(100),
        dueDate: '2099-01-05',
        idempotencyKey: createId()
      }
      await waitUntilSucceeds(async () => {
        const { status, body } = await api.post(`/leases/${lease.id}/bills`, bill)
        statuses.add(status)
        expect(status).toBe(200)
        acknowledgedIds.push(body.id)
      })
    }
  }

  const writers = Promise.all(Array.from({ length: WRITER_COUNT }, issueBills))
  while (acknowledgedIds.length < 30) await sleep(5)
  await causeFault()
  await writers
  const rows = await waitUntilSucceeds(() =>
    fixtures.context.db.selectAll('SELECT id FROM bills WHERE lease_id = ? ORDER BY id', [lease.id])
  )
  return {
    acknowledgedIds: acknowledgedIds.sort(),
    storedIds: rows.map(({ id }) => id),
    statuses: [...statuses].sort()
  }
}

test('killing the server under load loses and doubles nothing', async () => {
  const { acknowledgedIds, storedIds } = await issueBillsDuring(async () => {
    await instance.stop('SIGKILL')
    await instance.start()
  })

  expect(storedIds).toHaveLength(WRITER_COUNT * WRITES_PER_WRITER)
  expect(storedIds).toEqual(acknowledgedIds)
})

test('killing MySQL under load gives 503, then recovers with nothing lost or doubled', async () => {
  const { acknowledgedIds, storedIds, statuses } = await issueBillsDuring(async () => {
    await mysql.stop('SIGKILL')
    await mysql.start()
  })

  expect(statuses).toEqual([200, 503])
  expect(storedIds).toEqual(acknowledgedIds)
})

test('a frozen MySQL gives 503 instead of a hang', async () => {
  mysql.sendSignal('SIGSTOP')
  const { status } = await instance.api.get('/health')
  mysql.sendSignal('SIGCONT')

  expect(status).toBe(503)
  await expect.poll(async () => (await instance.api.get('/health')).status).toBe(200)
})

test('an email requested while SMTP is down arrives once when it returns', async () => {
  const { email } = await createUser(fixtures)
  await instance.api.post('/auth/reset', { identifier: email }).expect(200)
  await expect.poll(instance.getOutput).toContain('Outbox task failed')

  const recipients = []
  const smtpCatcher = await startSmtpCatcher(({ to }) => recipients.push(to), smtpPort)
  await expect
    .poll(() =>
      fixtures.context.db.selectAll('SELECT id FROM outbox WHERE payload LIKE ?', [`%${email}%`])
    )
    .toEqual([])
  await smtpCatcher.stop()

  expect(recipients.filter((to) => to === email)).toHaveLength(1)
})

test('SIGTERM lets a request in flight finish, then exits with 0', async () => {
  const body = JSON.stringify({ identifier: 'bea@example.com' })
  const headers = {
    'content-type': 'application/json',
    'content-length': body.length,
    expect: '100-continue'
  }
  const slowRequest = request(`${instance.url}/auth/reset`, { method: 'POST', headers })
  await once(slowRequest, 'continue')

  const exit = instance.stop('SIGTERM')
  await sleep(500)
  slowRequest.end(body)

  const [response] = await once(slowRequest, 'response')
  expect(response.statusCode).toBe(200)
  expect(await exit).toBe(0)
})
