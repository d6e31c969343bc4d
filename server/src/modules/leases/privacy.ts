import type { Context } from '../../context.ts'
import type { EventListeners } from '../../events.ts'
import { runWithLockedLease } from './changes.ts'
import { closeUserInvitations, selectInvitationExport } from './invitationQueries.ts'
import { selectLeaseExport } from './listQueries.ts'
import {
  adminNotifications,
  notifyAdmins,
  notifyTenant,
  tenantNotifications
} from './notifications.ts'
import { selectCurrentLeasesOfParty } from './queries.ts'
import { cancelAsLandlord, voidLease } from './service.ts'

/** Cancels the user's unsigned leases. On deletion, tells the other party of each signed one. */
async function handleDeactivation(
  context: Context,
  userId: string,
  status: 'suspended' | 'deleting'
): Promise<void> {
  for (const { id } of await selectCurrentLeasesOfParty(context.db, userId)) {
    await runWithLockedLease(context, id, async (transaction, lease) => {
      const isTenant = lease.tenantId === userId
      if (lease.status === 'invited' && isTenant) {
        await voidLease(transaction, lease, 'cancelled')
        await notifyAdmins(transaction, adminNotifications.expired, lease)
      } else if (lease.status === 'invited') {
        await cancelAsLandlord(transaction, lease)
      } else if (lease.status === 'active' && status === 'deleting') {
        if (isTenant) await notifyAdmins(transaction, adminNotifications.tenantLeaving, lease)
        else await notifyTenant(transaction, tenantNotifications.landlordLeaving, lease)
      }
    })
  }
}

export const leaseListeners: EventListeners = {
  async userStatusChanged(context, { userId, status }) {
    if (status !== 'active') await handleDeactivation(context, userId, status)
  },
  // Signed leases and their documents are retained.
  userErased: ({ db }, { userId }) => closeUserInvitations(db, userId)
}

export async function exportLeaseData(
  { db }: Context,
  userId: string
): Promise<Record<string, unknown>> {
  return {
    leases: await selectLeaseExport(db, userId),
    tenantInvitations: await selectInvitationExport(db, userId)
  }
}
