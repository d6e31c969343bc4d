import type { Module } from '../../module.ts'
import { listTransactions } from './history.ts'
import { paymentRoutes } from './routes.ts'
import { expirePendingPayments } from './settlement.ts'

export const paymentsModule: Module = {
  name: 'payments',
  routes: paymentRoutes,
  jobs: [{ name: 'expire-pending-payments', cron: '* * * * *', run: expirePendingPayments }],
  async exportUserData(context, userId) {
    const query = { filter: 'all', limit: Number.MAX_SAFE_INTEGER - 1 } as const
    const payments = await listTransactions(context, { column: 'tenant_id', id: userId }, query)
    return { payments: payments.items }
  }
}
