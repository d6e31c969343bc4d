import type { Context } from '../../context.ts'
import { isDuplicateKeyError } from '../../database/database.ts'
import { runInTransaction } from '../../database/transaction.ts'
import { DEFAULT_REMINDER_DAYS } from '../../rules/billing.ts'
import { MAX_AMOUNT_PHP } from '../../rules/money.ts'
import {
  countOverlapDays,
  getMeterTotal,
  splitByWeight,
  UTILITY_LABELS
} from '../../rules/utilitySplit.ts'
import type { DateRange } from '../../rules/vacancy.ts'
import { requireWorkspaceProperty } from '../properties/access.ts'
import type { BillDraft } from './billQueries.ts'
import { issueBills } from './bills.ts'
import { billingErrors } from './errors.ts'
import { selectOccupancies, type OccupancyRow } from './utilityQueries.ts'
import { utilityShareSchema, type UtilitySplit, type UtilitySplitBody } from './utilitySchemas.ts'

type Occupant = OccupancyRow & { dayCount: number }
type Calculation = Omit<UtilitySplit, 'shares'> & {
  workspaceId: string
  shares: (Occupant & { amountPhp: number })[]
}

/** A tenant who renewed within the period is one occupant, billed on the later lease. */
function listOccupants(rows: OccupancyRow[], period: DateRange): Occupant[] {
  const occupants = new Map<string, Occupant>()
  for (const row of rows) {
    const earlierDayCount = occupants.get(row.tenantId)?.dayCount ?? 0
    const dayCount = earlierDayCount + countOverlapDays(row, period)
    occupants.set(row.tenantId, { ...row, dayCount })
  }
  return [...occupants.values()]
}

function getTotal({ meter, totalPhp = 0 }: UtilitySplitBody): number {
  const amountPhp = meter ? getMeterTotal(meter) : totalPhp
  const field = meter ? 'meter.currentReading' : 'totalPhp'
  if (amountPhp <= 0) throw billingErrors.bill_total_not_positive(field)
  if (amountPhp > MAX_AMOUNT_PHP) throw billingErrors.bill_total_too_large(field)
  return amountPhp
}

export async function calculateUtilitySplit(
  context: Context,
  userId: string,
  propertyId: string,
  body: UtilitySplitBody
): Promise<Calculation> {
  const property = await requireWorkspaceProperty(context, userId, propertyId, 'manage')
  const { workspaceId, externalOccupantCount } = property
  const totalPhp = getTotal(body)
  const occupants = listOccupants(await selectOccupancies(context.db, propertyId, body), body)
  if (occupants.length === 0) throw billingErrors.no_tenants_in_period()

  const dayCounts = [
    ...occupants.map(({ dayCount }) => dayCount),
    ...Array<number>(externalOccupantCount).fill(countOverlapDays(body, body))
  ]
  const amounts = splitByWeight(totalPhp, dayCounts)
  return {
    ...body,
    workspaceId,
    meter: body.meter ?? null,
    totalPhp,
    occupantCount: dayCounts.length,
    totalDayCount: dayCounts.reduce((sum, dayCount) => sum + dayCount),
    shares: occupants.map((occupant, index) => ({ ...occupant, amountPhp: amounts[index] ?? 0 })),
    externalOccupantCount,
    externalAmountPhp: amounts.slice(occupants.length).reduce((sum, amount) => sum + amount, 0)
  }
}

export async function billUtilitySplit(
  context: Context,
  userId: string,
  propertyId: string,
  body: UtilitySplitBody
): Promise<UtilitySplit> {
  const split = await calculateUtilitySplit(context, userId, propertyId, body)
  const drafts = split.shares
    .filter(({ amountPhp }) => amountPhp > 0)
    .map(({ leaseId, tenantId, dayCount, amountPhp }): BillDraft => ({
      lease: { id: leaseId, workspaceId: split.workspaceId, tenantId },
      kind: 'utility',
      items: [{ label: UTILITY_LABELS[body.utility], amountPhp }],
      dueDate: body.dueDate,
      reminderDays: DEFAULT_REMINDER_DAYS,
      idempotencyKey: `${body.utility}:${body.startDate}:${body.endDate}`,
      // Parsing drops the other occupants' names and shares.
      utilityShare: utilityShareSchema.parse({ ...split, dayCount, amountPhp })
    }))
  try {
    await runInTransaction(context, (transaction) => issueBills(transaction, drafts))
  } catch (error) {
    throw isDuplicateKeyError(error) ? billingErrors.utility_already_billed() : error
  }
  return split
}
