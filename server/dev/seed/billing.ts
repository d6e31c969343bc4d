import type { Context } from '../../src/context.ts'
import { requireFound } from '../../src/http/errors.ts'
import type { User } from '../../src/modules/accounts/schemas.ts'
import { createStatement, voidBill } from '../../src/modules/billing/bills.ts'
import { savePayoutAccount } from '../../src/modules/billing/payouts.ts'
import { createScheduledBills } from '../../src/modules/billing/scheduledBills.ts'
import { saveSchedule } from '../../src/modules/billing/schedules.ts'
import { billUtilitySplit } from '../../src/modules/billing/utilities.ts'
import { startPayment } from '../../src/modules/payments/checkout.ts'
import { applyPaymentEvent } from '../../src/modules/payments/settlement.ts'
import { getMonthRange, shiftMonth } from '../../src/rules/billing.ts'
import { addDays, toInstant, toManilaDate, type CalendarDate } from '../../src/rules/calendar.ts'
import { toSessionUser, type SeedContext } from './seedContext.ts'

const LATE_PAYER = 'Paolo Garcia'
const CASH_PAYER = 'Joy Domingo'

type SampleLease = {
  id: string
  propertyId: string
  tenantId: string
  tenantName: string
  ownerId: string
  startDate: CalendarDate
  rentPhp: number
}

function withClock(context: Context, date: CalendarDate, time: string): Context {
  return { ...context, clock: { now: () => toInstant(date, time) } }
}

/** Settles the bills that are due within two days of `date`, as each tenant habitually does. */
async function settleBills(context: Context, leases: SampleLease[], date: CalendarDate) {
  const today = toManilaDate(context.clock.now())
  const bills = await context.db.selectAll<{ id: string; leaseId: string }>(
    "SELECT id, lease_id FROM bills WHERE state = 'open' AND due_date <= ?",
    [addDays(date, 2)]
  )
  const pastContext = withClock(context, date, '19:24')
  for (const { id, leaseId } of bills) {
    const { tenantId, tenantName, ownerId } = requireFound(leases.find((row) => row.id === leaseId))
    if (tenantName === LATE_PAYER && date > addDays(today, -30)) continue
    if (tenantName === CASH_PAYER) {
      await voidBill(pastContext, ownerId, id, { reason: 'settled_outside', note: 'Paid in cash' })
    } else {
      const method = Number(date.slice(5, 7)) % 3 === 0 ? 'wallet' : 'qr'
      const { providerRef } = await startPayment(pastContext, tenantId, id, method)
      await applyPaymentEvent(pastContext, { providerRef, status: 'succeeded' })
    }
  }
}

/** Runs each day from the first lease's start until yesterday. */
async function replayHistory(context: Context, leases: SampleLease[]): Promise<void> {
  const today = toManilaDate(context.clock.now())
  for (let date = leases[0]?.startDate ?? today; date < today; date = addDays(date, 1)) {
    const pastContext = withClock(context, date, '08:00')
    for (const { id, ownerId, rentPhp } of leases.filter(({ startDate }) => startDate === date)) {
      const items = [
        { label: 'Rent', amountPhp: rentPhp },
        { label: 'Water', amountPhp: 150 }
      ]
      const body = { items, reminderDays: [3], includeMoveInBill: false }
      await saveSchedule(pastContext, ownerId, id, body)
    }
    await createScheduledBills(pastContext)
    await settleBills(context, leases, date)
  }
  // The replay's notifications and emails would otherwise all arrive at start-up.
  const cutoff = toInstant(addDays(today, -10))
  await context.db.execute(
    "DELETE FROM notifications WHERE category = 'billing' AND created_at < ?",
    [cutoff]
  )
  await context.db.execute('DELETE FROM outbox WHERE run_at < ?', [toInstant(today)])
}

async function seedOpenBills(context: Context, lease: SampleLease): Promise<void> {
  const today = toManilaDate(context.clock.now())
  const [startDate, endDate] = getMonthRange(shiftMonth(today.slice(0, 7), -1))
  await billUtilitySplit(context, lease.ownerId, lease.propertyId, {
    utility: 'electricity',
    startDate,
    endDate,
    dueDate: addDays(today, 9),
    meter: { previousReading: 18_204, currentReading: 18_437, ratePhp: 13.18 }
  })
  await createStatement(context, lease.ownerId, lease.id, {
    items: [
      { label: 'Wi-Fi', amountPhp: 250 },
      { label: 'Laundry', amountPhp: 420 },
      { label: 'Aircon cleaning', amountPhp: 180 }
    ],
    dueDate: addDays(today, 4),
    reminderDays: [3, 1]
  })
}

async function seedPayoutAccount(context: Context, owner: User, reference: string): Promise<void> {
  const { id } = requireFound(owner.workspaces[0])
  await savePayoutAccount(context, toSessionUser(owner), id, reference)
}

export async function seedBilling({ context, logins }: SeedContext): Promise<void> {
  const leases = await context.db.selectAll<SampleLease>(
    `SELECT l.id, l.property_id, l.tenant_id, u.name AS tenant_name, w.owner_id, l.start_date,
       l.rent_php
     FROM leases l JOIN users u ON u.id = l.tenant_id JOIN workspaces w ON w.id = l.workspace_id
     WHERE l.tenant_signed_at IS NOT NULL AND w.owner_id IN (?) ORDER BY l.start_date`,
    [[logins.landlord.id, logins.admin.id]]
  )
  await seedPayoutAccount(context, logins.landlord, 'reyes-residences')
  await seedPayoutAccount(context, logins.admin, 'katipunan-studios')
  await replayHistory(context, leases)
  const renterLease = leases.find(({ tenantId }) => tenantId === logins.renter.id)
  await seedOpenBills(context, requireFound(renterLease))
}
