import type { Context } from '../../context.ts'
import { runInTransaction } from '../../database/transaction.ts'
import { BILLING_LEAD_DAYS, listDueDates } from '../../rules/billing.ts'
import { addDays, addMonths, toManilaDate, type CalendarDate } from '../../rules/calendar.ts'
import type { BillDraft } from './billQueries.ts'
import { issueBills } from './bills.ts'
import { MIN_DATE } from './criteria.ts'
import { groupIdsByValue } from './groupIds.ts'
import * as queries from './scheduleQueries.ts'

// Larger batches outlive minor garbage collections, which raises peak memory.
const BATCH_SIZE = 100

function getLastBillableDate({ clock }: Context): CalendarDate {
  return addDays(toManilaDate(clock.now()), BILLING_LEAD_DAYS)
}

function createDraft(schedule: queries.ScheduleRow, dueDate: CalendarDate): BillDraft {
  return {
    lease: { id: schedule.leaseId, workspaceId: schedule.workspaceId, tenantId: schedule.tenantId },
    kind: 'scheduled',
    items: JSON.parse(schedule.itemsJson),
    reminderDays: JSON.parse(schedule.reminderDaysJson),
    dueDate,
    scheduledDueDate: dueDate
  }
}

/** Issues every bill that these schedules owe by now. The caller holds the schedules' locks. */
export async function advanceSchedules(transaction: Context, leaseIds: string[]): Promise<void> {
  const lastBillableDate = getLastBillableDate(transaction)
  const drafts: BillDraft[] = []
  const nextDueDates: [string, CalendarDate | null][] = []
  for (const schedule of await queries.selectSchedules(transaction.db, leaseIds)) {
    const { leaseId, nextDueDate, endDate, isStopped } = schedule
    if (isStopped || !nextDueDate) continue
    const lastDate = endDate < lastBillableDate ? endDate : lastBillableDate
    const dueDates = listDueDates(nextDueDate, lastDate)
    drafts.push(...dueDates.map((dueDate) => createDraft(schedule, dueDate)))
    const followingDate = addMonths(nextDueDate, dueDates.length)
    nextDueDates.push([leaseId, followingDate <= endDate ? followingDate : null])
  }
  await issueBills(transaction, drafts)
  for (const [nextDueDate, ids] of groupIdsByValue(nextDueDates)) {
    await queries.updateNextDueDate(transaction.db, ids, nextDueDate)
  }
}

/** Returns the last key of the batch, or undefined when no schedule was due. */
function advanceBatch(
  context: Context,
  after: queries.ScheduleKey
): Promise<queries.ScheduleKey | undefined> {
  return runInTransaction(context, async (transaction) => {
    const lastBillableDate = getLastBillableDate(transaction)
    const keys = await queries.lockDueSchedules(transaction.db, lastBillableDate, after, BATCH_SIZE)
    const leaseIds = keys.map(({ leaseId }) => leaseId)
    if (leaseIds.length > 0) await advanceSchedules(transaction, leaseIds)
    return keys.at(-1)
  })
}

export async function createScheduledBills(context: Context): Promise<void> {
  // Stopped schedules stay due, so the loop needs a cursor to get past them.
  let cursor: queries.ScheduleKey | undefined = { nextDueDate: MIN_DATE, leaseId: '' }
  while (cursor) cursor = await advanceBatch(context, cursor)
}
