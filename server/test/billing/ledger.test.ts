import fc from 'fast-check'
import { expect, test } from 'vitest'

import { addMonths, DAY_MS, MINUTE_MS, toInstant } from '../../src/rules/calendar.ts'
import {
  createBill,
  createTenancy,
  getDashboard,
  listBills,
  listTransactions,
  saveSchedule,
  sendWebhook,
  type Tenancy
} from '../support/billing.ts'
import { startTestServer } from '../support/testServer.ts'

const server = await startTestServer()

const START_DATE = '2027-01-11'
const END_INSTANT = toInstant(addMonths(START_DATE, 14))
const JOB_NAMES = ['create-scheduled-bills', 'send-bill-reminders', 'expire-pending-payments']
// Each dashboard covers six months, so these three cover the whole simulation.
const DASHBOARD_MONTHS = ['2027-06', '2027-12', '2028-06']

const stepArbitrary = fc.record({
  action: fc.constantFrom('jobs', 'jobs', 'pay', 'pay', 'webhook', 'webhook', 'void', 'statement'),
  // Most steps follow within the payment window; the long gaps are outages.
  delayMs: fc.constantFrom(0, MINUTE_MS, 20 * MINUTE_MS, DAY_MS, 9 * DAY_MS, 45 * DAY_MS),
  index: fc.nat(1000),
  isFirstVariant: fc.boolean()
})

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never

async function runJobs(): Promise<void> {
  await Promise.all([...JOB_NAMES, ...JOB_NAMES].map(server.runJob))
}

async function runStep(tenancy: Tenancy, step: Step, succeededRefs: Set<string>): Promise<void> {
  const { action, index, isFirstVariant } = step
  const bills = await listBills(tenancy)
  const payments = await listTransactions(tenancy)
  const bill = bills[index % bills.length]
  const payment = payments[index % payments.length]

  if (action === 'jobs') await runJobs()
  if (action === 'statement') await createBill(tenancy, index + 1)
  if (action === 'pay' && bill) {
    const method = isFirstVariant ? 'qr' : 'wallet'
    const { status } = await tenancy.tenant.api.post(`/bills/${bill.id}/payments`, { method })
    expect(status).toBe(['paid', 'void'].includes(bill.status) ? 409 : 200)
  }
  if (action === 'void' && bill) {
    const reason = isFirstVariant ? 'cancelled' : 'settled_outside'
    const { status } = await tenancy.landlord.api.post(`/bills/${bill.id}/void`, { reason })
    expect(status).toBe(['unpaid', 'overdue'].includes(bill.status) ? 200 : 409)
  }
  if (action === 'webhook' && payment) {
    await sendWebhook(server, payment, isFirstVariant ? 'succeeded' : 'failed')
    if (isFirstVariant) succeededRefs.add(payment.providerRef)
  }
}

function sumBy<Item>(items: Item[], getAmount: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getAmount(item), 0)
}

async function expectBalancedLedger(tenancy: Tenancy, succeededRefs: Set<string>): Promise<void> {
  const bills = await listBills(tenancy)
  const received = (await listTransactions(tenancy)).filter(({ status }) => status === 'succeeded')
  const dashboards = await Promise.all(DASHBOARD_MONTHS.map((end) => getDashboard(tenancy, end)))
  const months = dashboards.flatMap((dashboard) => dashboard.months)

  const billedPhp = sumBy(bills, ({ totalPhp }) => totalPhp)
  const voidedPhp = sumBy(bills, ({ status, totalPhp }) => (status === 'void' ? totalPhp : 0))
  const collectedPhp = sumBy(months, (month) => month.collectedPhp)
  const outstandingPhp = sumBy(months, (month) => month.outstandingPhp)
  const keptPhp = sumBy(received, ({ refundRequired, amountPhp }) =>
    refundRequired ? 0 : amountPhp
  )

  expect(billedPhp - voidedPhp).toBe(collectedPhp + outstandingPhp)
  expect(collectedPhp).toBe(keptPhp)
  expect(new Set(received.map(({ providerRef }) => providerRef))).toEqual(succeededRefs)
}

test('over fourteen months, the ledger balances and a twelve-month lease gets twelve rent bills', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 50, maxLength: 70 })
  const dueDayArbitrary = fc.integer({ min: 1, max: 28 })

  await fc.assert(
    fc.asyncProperty(
      stepsArbitrary,
      dueDayArbitrary,
      fc.boolean(),
      async (steps, dueDay, includeMoveInBill) => {
        server.clock.set(toInstant(START_DATE))
        const terms = { startDate: '2027-01-15', endDate: '2028-01-14', dueDay }
        const tenancy = await createTenancy(server, terms)
        await saveSchedule(tenancy, { includeMoveInBill }).expect(200)
        const succeededRefs = new Set<string>()

        for (const step of steps) {
          const remainingMs = END_INSTANT.getTime() - server.clock.now().getTime()
          server.clock.advance(Math.min(step.delayMs, remainingMs))
          await runStep(tenancy, step, succeededRefs)
          await expectBalancedLedger(tenancy, succeededRefs)
        }
        server.clock.set(END_INSTANT)
        await runJobs()

        await expectBalancedLedger(tenancy, succeededRefs)
        const rentBills = (await listBills(tenancy)).filter(({ kind }) => kind !== 'statement')
        expect(rentBills).toHaveLength(12)
      }
    ),
    { seed: 2027, numRuns: 10, endOnFailure: true }
  )
}, 300_000)
