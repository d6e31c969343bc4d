import type { Context } from '../../context.ts'
import { getMonthRange, shiftMonth } from '../../rules/billing.ts'
import { toManilaDate, type CalendarDate } from '../../rules/calendar.ts'
import { sumOwedRefunds } from '../payments/queries.ts'
import { requirePermission } from '../workspaces/service.ts'
import { selectDailyTotals, type DailyTotalRow, type DueDateRange } from './listQueries.ts'
import { ALL_DATES } from './lists.ts'
import { getPayee } from './payouts.ts'
import type { Dashboard, MonthTotals } from './schemas.ts'

const CHART_MONTH_COUNT = 6

function sumRows(rows: DailyTotalRow[], field: 'totalPhp' | 'billCount'): number {
  return rows.reduce((sum, row) => sum + row[field], 0)
}

function groupRows(rows: DailyTotalRow[], today: CalendarDate) {
  const open = rows.filter(({ state }) => state === 'open')
  return {
    open,
    pastDue: open.filter(({ dueDate }) => dueDate < today),
    upcoming: open.filter(({ dueDate }) => dueDate >= today),
    paid: rows.filter(({ state }) => state === 'paid'),
    settled: rows.filter(({ state }) => state === 'settled')
  }
}

function getMonthTotals(rows: DailyTotalRow[], month: string, today: CalendarDate): MonthTotals {
  const monthRows = rows.filter(({ dueDate }) => dueDate.startsWith(month))
  const { open, pastDue, paid, settled } = groupRows(monthRows, today)
  return {
    month,
    collectedPhp: sumRows(paid, 'totalPhp'),
    outstandingPhp: sumRows(open, 'totalPhp'),
    overduePhp: sumRows(pastDue, 'totalPhp'),
    settledOutsidePhp: sumRows(settled, 'totalPhp'),
    paidCount: sumRows(paid, 'billCount')
  }
}

/** A bill counts toward the month of its due date. `requestedMonth` defaults to the current one. */
export async function getDashboard(
  context: Context,
  userId: string,
  workspaceId: string,
  requestedMonth?: string
): Promise<Dashboard> {
  await requirePermission(context, userId, workspaceId, 'readAll')
  const today = toManilaDate(context.clock.now())
  const month = requestedMonth ?? today.slice(0, 7)
  const firstMonth = shiftMonth(month, 1 - CHART_MONTH_COUNT)
  const range: DueDateRange = [getMonthRange(firstMonth)[0], getMonthRange(month)[1]]
  const [rows, refundRequiredPhp, payee] = await Promise.all([
    selectDailyTotals(context.db, workspaceId, { open: ALL_DATES, paid: range, settled: range }),
    sumOwedRefunds(context.db, workspaceId),
    getPayee(context, workspaceId)
  ])
  const { pastDue, upcoming } = groupRows(rows, today)
  return {
    ...getMonthTotals(rows, month, today),
    months: Array.from({ length: CHART_MONTH_COUNT }, (_, index) =>
      getMonthTotals(rows, shiftMonth(firstMonth, index), today)
    ),
    pastDueCount: sumRows(pastDue, 'billCount'),
    upcomingCount: sumRows(upcoming, 'billCount'),
    refundRequiredPhp,
    isOnlinePaymentAvailable: payee.isOnlinePaymentAvailable
  }
}
