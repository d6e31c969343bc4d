import type { Context } from '../../context.ts'
import { runInTransaction } from '../../database/transaction.ts'
import { getDueDateOnOrAfter, sumLineItems, type LineItem } from '../../rules/billing.ts'
import { addDays, addMonths, toManilaDate, type CalendarDate } from '../../rules/calendar.ts'
import { getLeaseRecord, requireLeaseParty, type LeaseRecord } from '../leases/access.ts'
import { sendNotifications, signalDataChanged } from '../notifications/delivery.ts'
import { listAdminIds } from '../workspaces/service.ts'
import { selectLastScheduledDueDate } from './billQueries.ts'
import { issueBills, requireBillableLease } from './bills.ts'
import { billingErrors } from './errors.ts'
import { scheduleOfferTemplate } from './notifications.ts'
import { advanceSchedules } from './scheduledBills.ts'
import * as queries from './scheduleQueries.ts'
import type { LeaseBilling, ScheduleBody } from './schemas.ts'

// A lease that began longer ago than this belongs to a tenant who has already moved in.
const NEW_LEASE_DAYS = 14

type ScheduleStart = NonNullable<LeaseBilling['offer']> & {
  earliestDate: CalendarDate
  /** The first due date from today on, which a request without `firstDueDate` gets. */
  nextDueDate: CalendarDate
}

async function getScheduleStart(context: Context, lease: LeaseRecord): Promise<ScheduleStart> {
  const today = toManilaDate(context.clock.now())
  const lastBilledDate = await selectLastScheduledDueDate(context.db, lease.id)
  const earliestDate = lastBilledDate ? addDays(lastBilledDate, 1) : lease.startDate
  const startDate = earliestDate > today ? earliestDate : today
  const nextDueDate = getDueDateOnOrAfter(startDate, lease.dueDay)

  const isNewLease = lease.startDate >= addDays(today, -NEW_LEASE_DAYS)
  // A new lease's first due date may have just passed; skipping it would drop a month's rent.
  const firstDueDate = isNewLease ? getDueDateOnOrAfter(earliestDate, lease.dueDay) : nextDueDate
  // A renewal's deposit was collected under the lease that it renews.
  const moveIn =
    lastBilledDate || lease.previousLeaseId ? null : { dueDate: startDate, isSuggested: isNewLease }
  return { earliestDate, nextDueDate, firstDueDate, moveIn }
}

function toSchedule(row: queries.ScheduleRow): LeaseBilling['schedule'] {
  const items: LineItem[] = JSON.parse(row.itemsJson)
  const reminderDays: number[] = JSON.parse(row.reminderDaysJson)
  return { ...row, items, reminderDays, totalPhp: sumLineItems(items) }
}

export async function getLeaseBilling(
  context: Context,
  userId: string,
  leaseId: string
): Promise<LeaseBilling> {
  const { lease } = await requireLeaseParty(context, userId, leaseId, 'readAll')
  const [row] = await queries.selectSchedules(context.db, [leaseId])
  if (row) return { ...lease, schedule: toSchedule(row), offer: null }
  const start = await getScheduleStart(context, lease)
  return { ...lease, schedule: null, offer: start.firstDueDate <= lease.endDate ? start : null }
}

async function createSchedule(
  transaction: Context,
  lease: LeaseRecord,
  body: ScheduleBody
): Promise<void> {
  const start = await getScheduleStart(transaction, lease)
  if (body.includeMoveInBill && !start.moveIn) throw billingErrors.move_in_already_billed()
  const moveIn = body.includeMoveInBill ? start.moveIn : null
  const firstDueDate = body.firstDueDate ?? (moveIn ? start.firstDueDate : start.nextDueDate)
  const isValidDate =
    firstDueDate >= start.earliestDate &&
    firstDueDate <= lease.endDate &&
    firstDueDate === getDueDateOnOrAfter(firstDueDate, lease.dueDay)
  if (!isValidDate) {
    throw body.firstDueDate
      ? billingErrors.invalid_first_due_date('firstDueDate')
      : billingErrors.no_due_date_left()
  }
  if (moveIn) {
    const deposit = lease.depositPhp > 0 ? [{ label: 'Deposit', amountPhp: lease.depositPhp }] : []
    await issueBills(transaction, [
      {
        lease,
        kind: 'move_in',
        items: [...deposit, ...body.items],
        reminderDays: body.reminderDays,
        dueDate: moveIn.dueDate,
        scheduledDueDate: firstDueDate
      }
    ])
  }
  const nextDueDate = addMonths(firstDueDate, moveIn ? 1 : 0)
  await queries.insertSchedule(transaction.db, lease.id, body, firstDueDate, nextDueDate)
}

/** Creates the lease's schedule, or changes the terms of the bills that it has yet to issue. */
export function saveSchedule(
  context: Context,
  userId: string,
  leaseId: string,
  body: ScheduleBody
): Promise<LeaseBilling> {
  return runInTransaction(context, async (transaction) => {
    await queries.lockLeaseSchedule(transaction.db, leaseId)
    const lease = await requireBillableLease(transaction, userId, leaseId)
    const [schedule] = await queries.selectSchedules(transaction.db, [leaseId])
    if (!schedule) await createSchedule(transaction, lease, body)
    // A bill that the job is late for keeps the terms that it was due under.
    await advanceSchedules(transaction, [leaseId])
    if (schedule) await queries.updateScheduleTerms(transaction.db, leaseId, body)
    signalDataChanged(transaction, [lease.tenantId])
    return getLeaseBilling(transaction, userId, leaseId)
  })
}

export async function stopSchedule(
  context: Context,
  userId: string,
  leaseId: string
): Promise<void> {
  const lease = await requireBillableLease(context, userId, leaseId)
  await queries.deleteSchedule(context.db, leaseId)
  signalDataChanged(context, [lease.tenantId])
}

export async function offerSchedule(transaction: Context, leaseId: string): Promise<void> {
  const lease = await getLeaseRecord(transaction, leaseId)
  const adminIds = await listAdminIds(transaction, lease.workspaceId)
  const request = { params: lease, path: `/leases/${leaseId}`, actorId: lease.tenantId }
  const requests = adminIds.map((userId) => ({ ...request, userId }))
  await sendNotifications(transaction, scheduleOfferTemplate, requests)
}
