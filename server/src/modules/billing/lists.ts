import { z } from 'zod'

import type { Context } from '../../context.ts'
import { dateInput, idInput } from '../../http/fields.ts'
import { createPage, decodeCursor, type Page } from '../../http/pagination.ts'
import { getBillStatus, getMonthRange } from '../../rules/billing.ts'
import { addDays, toManilaDate } from '../../rules/calendar.ts'
import { requirePermission } from '../workspaces/service.ts'
import type { BillSummaryRow } from './billQueries.ts'
import { ALL_DATES, MAX_DATE, MIN_DATE, type BillCriteria } from './criteria.ts'
import {
  selectBillHistory,
  selectWorkspaceBills,
  type BillOwner,
  type BillSortKey
} from './listQueries.ts'
import type { BillFilter, BillListQuery, BillSummary } from './schemas.ts'

const sortKeySchema = z.tuple([z.enum(['open', 'paid', 'settled', 'void']), dateInput, idInput])

export function getSortKey({ state, dueDate, id }: BillSummaryRow): BillSortKey {
  return [state, dueDate, id]
}

export function toBillSummary(row: BillSummaryRow, now: Date): BillSummary {
  const { itemsJson, state, pendingUntil, ...fields } = row
  const status = getBillStatus({ state, pendingUntil, dueDate: row.dueDate }, now)
  return { ...fields, items: JSON.parse(itemsJson), status }
}

/** `month` narrows closed bills only, so that money still owed is never out of sight. */
function getCriteria({ clock }: Context, { filter, month }: BillListQuery): BillCriteria {
  const today = toManilaDate(clock.now())
  const range = month ? getMonthRange(month) : ALL_DATES
  const criteriaByFilter: Record<BillFilter, BillCriteria> = {
    all: { open: ALL_DATES, paid: range, settled: range, void: range },
    open: { open: ALL_DATES },
    upcoming: { open: [today, MAX_DATE] },
    past_due: { open: [MIN_DATE, addDays(today, -1)] },
    cleared: { paid: range, settled: range },
    paid: { paid: range },
    settled: { settled: range },
    void: { void: range }
  }
  return criteriaByFilter[filter]
}

function toPage({ clock }: Context, rows: BillSummaryRow[], limit: number): Page<BillSummary> {
  const now = clock.now()
  const { items, nextCursor } = createPage(rows, limit, getSortKey)
  return { items: items.map((row) => toBillSummary(row, now)), nextCursor }
}

export async function listWorkspaceBills(
  context: Context,
  userId: string,
  workspaceId: string,
  query: BillListQuery
): Promise<Page<BillSummary>> {
  await requirePermission(context, userId, workspaceId, 'readAll')
  const criteria = getCriteria(context, query)
  const after = decodeCursor(query.cursor, sortKeySchema)
  const rows = await selectWorkspaceBills(context.db, workspaceId, criteria, query.limit + 1, after)
  return toPage(context, rows, query.limit)
}

/** The caller has checked access to `owner`. */
export async function listBillHistory(
  context: Context,
  owner: BillOwner,
  query: BillListQuery
): Promise<Page<BillSummary>> {
  const criteria = getCriteria(context, query)
  const before = decodeCursor(query.cursor, sortKeySchema)
  const rows = await selectBillHistory(context.db, owner, criteria, query.limit + 1, before)
  return toPage(context, rows, query.limit)
}
