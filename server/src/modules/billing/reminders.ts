import type { Context } from '../../context.ts'
import { runInTransaction } from '../../database/transaction.ts'
import { listDueDates, listReminderDates, sumLineItems } from '../../rules/billing.ts'
import {
  addDays,
  addMonths,
  countDaysBetween,
  toInstant,
  toManilaDate,
  type CalendarDate
} from '../../rules/calendar.ts'
import { sendNotifications } from '../notifications/delivery.ts'
import { selectRecipients } from '../notifications/deliveryQueries.ts'
import { groupIdsByValue } from './groupIds.ts'
import { billOverdueTemplate, billReminderTemplate } from './notifications.ts'
import * as queries from './reminderQueries.ts'
import { selectTenantSchedules, type ScheduleRow } from './scheduleQueries.ts'
import type { UpcomingReminder } from './schemas.ts'

const REMINDER_TIME = '09:00'
const BATCH_SIZE = 100
// Android allows an app 50 notification triggers.
const MAX_UPCOMING_COUNT = 40
const UPCOMING_MONTH_COUNT = 12

type ReminderTerms = { dueDate: CalendarDate; reminderDays: number[] }

/** A bill, or with a null `id` one that a schedule has yet to create. */
type RemindableBill = Omit<queries.RemindableBillRow, 'id' | 'reminderDaysJson'> &
  ReminderTerms & { id: string | null }

function toReminderInstant(date: CalendarDate): Date {
  return toInstant(date, REMINDER_TIME)
}

/** Returns the reminder dates, and then the date of the overdue notice. */
function listNoticeDates({ dueDate, reminderDays }: ReminderTerms): CalendarDate[] {
  return [...listReminderDates(dueDate, reminderDays), addDays(dueDate, 1)]
}

/** The notification of a new or edited bill replaces any reminder whose time has passed. */
export function getFirstReminderAt(terms: ReminderTerms, now: Date): Date | null {
  const instants = listNoticeDates(terms).map(toReminderInstant)
  return instants.find((instant) => instant > now) ?? null
}

function parseBill(row: queries.RemindableBillRow): RemindableBill & { id: string } {
  return { ...row, reminderDays: JSON.parse(row.reminderDaysJson) }
}

function getPath({ id, leaseId }: RemindableBill): string {
  return id ? `/bills/${id}` : `/leases/${leaseId}`
}

/** A scheduled bill's key omits its id, so that the key is the same before the bill exists. */
function getReminderKey(bill: RemindableBill, reminderDate: CalendarDate): string {
  const subject = bill.scheduledDueDate ? `${bill.leaseId}:${bill.scheduledDueDate}` : bill.id
  return `bill-reminder:${subject}:${reminderDate}`
}

/** Returns the number of bills handled. One notification covers all of a bill's missed dates. */
async function sendReminderBatch(transaction: Context): Promise<number> {
  const now = transaction.clock.now()
  const today = toManilaDate(now)
  const bills = (await queries.lockBillsToRemind(transaction.db, now, BATCH_SIZE)).map(parseBill)

  const requests = bills.map((bill) => {
    const reminderDate = listNoticeDates(bill).findLast((date) => date <= today) ?? today
    return {
      userId: bill.tenantId,
      params: { ...bill, daysLeft: countDaysBetween(today, bill.dueDate) },
      path: getPath(bill),
      localKey: getReminderKey(bill, reminderDate)
    }
  })
  const reminders = requests.filter(({ params }) => params.daysLeft >= 0)
  const overdueNotices = requests.filter(({ params }) => params.daysLeft < 0)
  await sendNotifications(transaction, billReminderTemplate, reminders)
  await sendNotifications(transaction, billOverdueTemplate, overdueNotices)

  const idsByNextDate = groupIdsByValue(
    bills.map((bill) => [bill.id, listNoticeDates(bill).find((date) => date > today)])
  )
  for (const [date, ids] of idsByNextDate) {
    await queries.updateNextReminder(transaction.db, ids, date ? toReminderInstant(date) : null)
  }
  return bills.length
}

export async function sendBillReminders(context: Context): Promise<void> {
  let billCount = BATCH_SIZE
  while (billCount === BATCH_SIZE) billCount = await runInTransaction(context, sendReminderBatch)
}

function listFutureBills(schedule: ScheduleRow, lastDate: CalendarDate): RemindableBill[] {
  const { leaseId, tenantId, nextDueDate, endDate, isStopped } = schedule
  if (isStopped || !nextDueDate) return []
  const totalPhp = sumLineItems(JSON.parse(schedule.itemsJson))
  const reminderDays: number[] = JSON.parse(schedule.reminderDaysJson)
  return listDueDates(nextDueDate, endDate < lastDate ? endDate : lastDate).map((dueDate) => ({
    ...{ id: null, leaseId, tenantId, totalPhp, reminderDays, dueDate },
    scheduledDueDate: dueDate
  }))
}

/** Returns the reminders that the tenant's phone should schedule, soonest first. */
export async function listUpcomingReminders(
  { db, clock }: Context,
  tenantId: string
): Promise<UpcomingReminder[]> {
  const [recipient] = await selectRecipients(db, [tenantId], 'billing')
  if (!recipient?.isPushEnabled) return []
  const now = clock.now()
  const today = toManilaDate(now)
  const rows = await queries.selectUpcomingBills(db, tenantId, today, MAX_UPCOMING_COUNT)
  const futureBills = (await selectTenantSchedules(db, tenantId)).flatMap((schedule) =>
    listFutureBills(schedule, addMonths(today, UPCOMING_MONTH_COUNT))
  )
  const formatReminder = billReminderTemplate[recipient.language]
  return [...rows.map(parseBill), ...futureBills]
    .flatMap((bill) =>
      listReminderDates(bill.dueDate, bill.reminderDays).map((date) => ({
        ...formatReminder({ ...bill, daysLeft: countDaysBetween(date, bill.dueDate) }),
        key: getReminderKey(bill, date),
        fireAt: toReminderInstant(date),
        path: getPath(bill)
      }))
    )
    .filter(({ fireAt }) => fireAt > now)
    .sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime())
    .slice(0, MAX_UPCOMING_COUNT)
}
