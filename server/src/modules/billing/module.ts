import type { Context } from '../../context.ts'
import type { Module } from '../../module.ts'
import { billRoutes } from './billRoutes.ts'
import { trimBilling } from './leaseEnd.ts'
import { listBillHistory } from './lists.ts'
import { deleteOwnedPayoutAccounts, selectOwnedPayoutAccounts } from './payoutQueries.ts'
import { sendBillReminders } from './reminders.ts'
import { createScheduledBills } from './scheduledBills.ts'
import { deleteUserSchedules } from './scheduleQueries.ts'
import { offerSchedule } from './schedules.ts'
import { deleteEmptyTotals } from './totalQueries.ts'
import { workspaceBillingRoutes } from './workspaceRoutes.ts'

async function exportUserData(context: Context, userId: string): Promise<Record<string, unknown>> {
  const query = { filter: 'all', limit: Number.MAX_SAFE_INTEGER - 1 } as const
  const bills = await listBillHistory(context, { column: 'tenant_id', id: userId }, query)
  return { bills: bills.items, payoutAccounts: await selectOwnedPayoutAccounts(context.db, userId) }
}

export const billingModule: Module = {
  name: 'billing',
  routes: [...billRoutes, ...workspaceBillingRoutes],
  jobs: [
    { name: 'create-scheduled-bills', cron: '* * * * *', run: createScheduledBills },
    { name: 'send-bill-reminders', cron: '* * * * *', run: sendBillReminders },
    { name: 'delete-empty-bill-totals', cron: '37 3 * * *', run: ({ db }) => deleteEmptyTotals(db) }
  ],
  listeners: {
    leaseSigned: (context, { leaseId }) => offerSchedule(context, leaseId),
    leaseShortened: (context, { leaseId }) => trimBilling(context, leaseId),
    // Bills and payments are retained. They store no name, so erasure detaches them.
    userErased: async ({ db }, { userId }) => {
      await deleteUserSchedules(db, userId)
      await deleteOwnedPayoutAccounts(db, userId)
    }
  },
  exportUserData
}
