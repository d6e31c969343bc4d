import type { Context } from '../../context.ts'
import { runInTransaction } from '../../database/transaction.ts'
import type { OfficeDay } from '../../rules/officeHours.ts'
import { requirePermission } from '../workspaces/service.ts'
import { replaceOfficeHours, selectOfficeHours } from './officeHoursQueries.ts'

export async function getOfficeHours(
  context: Context,
  userId: string,
  workspaceId: string
): Promise<OfficeDay[]> {
  await requirePermission(context, userId, workspaceId, 'read')
  return selectOfficeHours(context.db, workspaceId)
}

export async function setOfficeHours(
  context: Context,
  userId: string,
  workspaceId: string,
  officeHours: OfficeDay[]
): Promise<OfficeDay[]> {
  await requirePermission(context, userId, workspaceId, 'manage')
  await runInTransaction(context, ({ db }) => replaceOfficeHours(db, workspaceId, officeHours))
  return officeHours.toSorted((first, second) => first.day - second.day)
}
