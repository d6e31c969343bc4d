import type { Context } from '../../context.ts'
import { requireFound } from '../../http/errors.ts'
import type { WorkspaceRole } from '../../rules/workspaces.ts'
import { requirePermission } from '../workspaces/service.ts'
import { lockBill, selectBill, type BillRow } from './billQueries.ts'
import { billingErrors } from './errors.ts'

/** `role` is undefined for the bill's tenant. */
export async function requireReadableBill(
  context: Context,
  userId: string,
  billId: string
): Promise<{ bill: BillRow; role?: WorkspaceRole }> {
  const bill = requireFound(await selectBill(context.db, billId))
  if (bill.tenantId === userId) return { bill }
  return { bill, role: await requirePermission(context, userId, bill.workspaceId, 'readAll') }
}

export async function lockManagedBill(
  transaction: Context,
  userId: string,
  billId: string
): Promise<BillRow> {
  const bill = requireFound(await lockBill(transaction.db, billId))
  await requirePermission(transaction, userId, bill.workspaceId, 'manage')
  return bill
}

export function requireOpenBill({ state }: BillRow): void {
  if (state === 'paid') throw billingErrors.bill_already_paid()
  if (state !== 'open') throw billingErrors.bill_is_void()
}
