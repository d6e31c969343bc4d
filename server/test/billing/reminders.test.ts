import { describe, expect, test } from 'vitest'

import type { UpcomingReminder } from '../../src/modules/billing/schemas.ts'
import { MINUTE_MS, toInstant, toManilaDate } from '../../src/rules/calendar.ts'
import {
  createBill,
  createTenancy,
  payBill,
  saveSchedule,
  type Tenancy
} from '../support/billing.ts'
import { startTestServer } from '../support/testServer.ts'

const pushedTitles = new Map<string, string>()
const server = await startTestServer({
  dependencies: {
    pushSender: { send: async (_, userId, { title }) => void pushedTitles.set(title, userId) }
  }
})

type SentReminder = { date: string; title: string; localKey: string }

async function listSentReminders({ tenant }: Tenancy): Promise<SentReminder[]> {
  const rows = await server.context.db.selectAll<SentReminder & { createdAt: Date }>(
    `SELECT title, local_key, created_at FROM notifications
     WHERE user_id = ? AND local_key IS NOT NULL ORDER BY id`,
    [tenant.id]
  )
  return rows.map((row) => ({ ...row, date: toManilaDate(row.createdAt) }))
}

async function runJobAt(date: string, time = '09:00'): Promise<void> {
  server.clock.set(toInstant(date, time))
  await server.runJob('send-bill-reminders')
}

async function createBilledTenancy(reminderDays = [3]): Promise<Tenancy> {
  const tenancy = await createTenancy(server)
  await createBill(tenancy, 5000, { reminderDays })
  return tenancy
}

describe('sent by the server', () => {
  test('a job that runs every minute reminds on 03-02 and 03-05 only', async () => {
    const tenancy = await createBilledTenancy()

    server.clock.set(toInstant('2027-03-01'))
    while (server.clock.now() < toInstant('2027-03-06')) {
      await server.runJob('send-bill-reminders')
      server.clock.advance(MINUTE_MS)
    }

    expect(await listSentReminders(tenancy)).toMatchObject([
      { date: '2027-03-02', title: 'Your bill is due in 3 days' },
      { date: '2027-03-05', title: 'Your bill is due today' }
    ])
  }, 240_000)

  test('a server that was down on 03-02 sends one catch-up reminder on 03-03', async () => {
    const tenancy = await createBilledTenancy([5, 3])

    await runJobAt('2027-03-03', '08:00')
    await runJobAt('2027-03-03', '23:00')

    expect(await listSentReminders(tenancy)).toMatchObject([
      { date: '2027-03-03', title: 'Your bill is due in 2 days' }
    ])
  })

  test('concurrent runs send a reminder once', async () => {
    const tenancy = await createBilledTenancy()

    await Promise.all(Array.from({ length: 6 }, () => runJobAt('2027-03-02')))

    expect(await listSentReminders(tenancy)).toHaveLength(1)
  })

  test('an overdue bill gets one overdue notice in place of missed reminders', async () => {
    const tenancy = await createBilledTenancy()

    await runJobAt('2027-03-06')
    await runJobAt('2027-03-20')

    expect(await listSentReminders(tenancy)).toMatchObject([{ title: 'Your bill is overdue' }])
  })

  test('a paid bill gets no reminder', async () => {
    const tenancy = await createTenancy(server)
    await payBill(server, tenancy, (await createBill(tenancy)).id)

    await runJobAt('2027-03-05')

    expect(await listSentReminders(tenancy)).toEqual([])
  })

  test('a reminder also goes out by push and email', async () => {
    const { tenant } = await createBilledTenancy([1])

    await runJobAt('2027-03-04')
    await server.drainOutbox()

    const subject = 'Your bill is due tomorrow'
    expect(pushedTitles.get(subject)).toBe(tenant.id)
    expect(server.emails).toContainEqual(expect.objectContaining({ to: tenant.email, subject }))
  })
})

describe('scheduled on the phone', () => {
  async function listUpcoming({ tenant }: Tenancy): Promise<UpcomingReminder[]> {
    return (await tenant.api.get('/me/bill-reminders').expect(200)).body.items
  }

  test('the list covers bills that the schedule has yet to create', async () => {
    const tenancy = await createTenancy(server, { endDate: '2027-03-31' })
    await saveSchedule(tenancy).expect(200)

    expect((await listUpcoming(tenancy)).map(({ fireAt }) => fireAt)).toEqual([
      '2027-02-02T01:00:00.000Z',
      '2027-02-05T01:00:00.000Z',
      '2027-03-02T01:00:00.000Z',
      '2027-03-05T01:00:00.000Z'
    ])
  })

  test("a future bill's reminder has the key that the server later sends", async () => {
    const tenancy = await createTenancy(server)
    await saveSchedule(tenancy).expect(200)
    const [upcoming] = await listUpcoming(tenancy)
    server.clock.set(toInstant('2027-01-29'))
    await server.runJob('create-scheduled-bills')

    await runJobAt('2027-02-02')

    expect(await listSentReminders(tenancy)).toMatchObject([{ localKey: upcoming?.key }])
  })

  test('paying a bill removes its reminders', async () => {
    const tenancy = await createTenancy(server)

    await payBill(server, tenancy, (await createBill(tenancy)).id)

    expect(await listUpcoming(tenancy)).toEqual([])
  })
})
