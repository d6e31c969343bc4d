import type { Context } from '../../context.ts'
import { getMonthRange, shiftMonth } from '../../rules/billing.ts'
import { toManilaDate } from '../../rules/calendar.ts'
import { sumOwedRefunds } from '../payments/queries.ts'
import { requirePermission } from '../workspaces/service.ts'
import { ALL_DATES, type DueDateRange } from './criteria.ts'
import { getPayee } from './payouts.ts'
import type { Dashboard, MonthTotals } from './schemas.ts'
import { selectMonthlyTotals, type TotalRow } from './totalQueries.ts'

const CHART_MONTH_COUNT = 6

function sumRows(rows: TotalRow[], field: 'totalPhp' | 'billCount'): number {
  return rows.reduce((sum, row) => sum + row[field], 0)
}

function groupRows(rows: TotalRow[]) {
  const open = rows.filter(({ state }) => state === 'open')
  return {
    open,
    pastDue: open.filter(({ isPastDue }) => isPastDue),
    upcoming: open.filter(({ isPastDue }) => !isPastDue),
    paid: rows.filter(({ state }) => state === 'paid'),
    settled: rows.filter(({ state }) => state === 'settled')
  }
}

function getMonthTotals(rows: TotalRow[], month: string): MonthTotals {
  const monthRows = rows.filter((row) => row.month === month)
  const { open, pastDue, paid, settled } = groupRows(monthRows)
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
  const criteria = { open: ALL_DATES, paid: range, settled: range }
  const [rows, refundRequiredPhp, payee] = await Promise.all([
    selectMonthlyTotals(context.db, workspaceId, criteria, today),
    sumOwedRefunds(context.db, workspaceId),
    getPayee(context, workspaceId)
  ])
  const { pastDue, upcoming } = groupRows(rows)
  return {
    ...getMonthTotals(rows, month),
    months: Array.from({ length: CHART_MONTH_COUNT }, (_, index) =>
      getMonthTotals(rows, shiftMonth(firstMonth, index))
    ),
    pastDueCount: sumRows(pastDue, 'billCount'),
    upcomingCount: sumRows(upcoming, 'billCount'),
    refundRequiredPhp,
    isOnlinePaymentAvailable: payee.isOnlinePaymentAvailable
  }
}
