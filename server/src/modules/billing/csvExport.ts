import type { Writable } from 'node:stream'
import { pipeline } from 'node:stream/promises'

import { stringify } from 'csv-stringify'

import type { Context } from '../../context.ts'
import { getMonthRange, type BillStatus } from '../../rules/billing.ts'
import { toManilaDate } from '../../rules/calendar.ts'
import { formatPesos } from '../../rules/money.ts'
import { PAYMENT_METHOD_NAMES } from '../payments/notifications.ts'
import { ALL_DATES } from './criteria.ts'
import { selectWorkspaceBills, type BillSortKey } from './listQueries.ts'
import { getSortKey, toBillSummary } from './lists.ts'
import type { BillSummary } from './schemas.ts'

const BATCH_SIZE = 1000

const COLUMNS = [
  'Due date',
  'Tenant',
  'Listing',
  'Unit',
  'Items',
  'Total (₱)',
  'Status',
  'Closed on',
  'Payment method',
  'Bill ID'
]

const STATUS_NAMES: Record<BillStatus, string> = {
  unpaid: 'Unpaid',
  pending: 'Pending',
  paid: 'Paid',
  overdue: 'Overdue',
  void: 'Void'
}

function getStatusName({ status, voidReason, refundStatus }: BillSummary): string {
  if (refundStatus) return refundStatus === 'due' ? 'Refund due' : 'Refunded'
  return voidReason === 'settled_outside' ? 'Settled outside the app' : STATUS_NAMES[status]
}

function toRecord(bill: BillSummary): (string | number | null)[] {
  return [
    bill.dueDate,
    bill.tenantName || 'Deleted user',
    bill.propertyTitle,
    bill.unitLabel,
    bill.items.map(({ label, amountPhp }) => `${label} ${formatPesos(amountPhp)}`).join('; '),
    bill.totalPhp,
    getStatusName(bill),
    bill.closedAt && toManilaDate(bill.closedAt),
    bill.paidMethod && PAYMENT_METHOD_NAMES[bill.paidMethod],
    bill.id
  ]
}

async function* generateRecords({ db, clock }: Context, workspaceId: string, month?: string) {
  const range = month ? getMonthRange(month) : ALL_DATES
  const criteria = { open: range, paid: range, settled: range, void: range }
  // Rows are ordered by state, so a bill that closes during the export would be read twice.
  const openBillIds = new Set<string>()
  let cursor: BillSortKey | undefined
  do {
    const rows = await selectWorkspaceBills(db, workspaceId, criteria, BATCH_SIZE, cursor)
    for (const row of rows.filter(({ id }) => !openBillIds.has(id))) {
      if (row.state === 'open') openBillIds.add(row.id)
      yield toRecord(toBillSummary(row, clock.now()))
    }
    const lastRow = rows[BATCH_SIZE - 1]
    cursor = lastRow && getSortKey(lastRow)
  } while (cursor)
}

/** Streams the bills due in `month`, or all of them. Excel needs the BOM to read UTF-8. */
export function writeBillsCsv(
  context: Context,
  workspaceId: string,
  month: string | undefined,
  destination: Writable
): Promise<void> {
  const csv = stringify({
    bom: true,
    header: true,
    columns: COLUMNS,
    escape_formulas: true,
    record_delimiter: 'windows'
  })
  return pipeline(generateRecords(context, workspaceId, month), csv, destination)
}
