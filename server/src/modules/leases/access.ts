import type { Context } from '../../context.ts'
import { commonErrors, requireFound } from '../../http/errors.ts'
import type { WorkspacePermission } from '../../rules/workspaces.ts'
import { requirePermission } from '../workspaces/service.ts'
import { selectLease, type LeaseRecord } from './queries.ts'

export type { LeaseRecord }
type LeaseParty = 'tenant' | 'workspace'

export async function getLeaseRecord({ db }: Context, leaseId: string): Promise<LeaseRecord> {
  return requireFound(await selectLease(db, leaseId))
}

/** Admits the lease's tenant, or a member of its workspace whose role has `permission`. */
export async function requireLeaseParty(
  context: Context,
  userId: string,
  leaseId: string,
  permission: WorkspacePermission
): Promise<{ lease: LeaseRecord; party: LeaseParty }> {
  const lease = await getLeaseRecord(context, leaseId)
  if (lease.tenantId === userId) return { lease, party: 'tenant' }
  await requirePermission(context, userId, lease.workspaceId, permission)
  return { lease, party: 'workspace' }
}

/** Admits an admin of the lease's workspace. Its tenant gets 403. */
export async function requireManagedLease(
  context: Context,
  userId: string,
  leaseId: string
): Promise<LeaseRecord> {
  const { lease, party } = await requireLeaseParty(context, userId, leaseId, 'manage')
  if (party === 'tenant') throw commonErrors.forbidden()
  return lease
}
