import type { Context, SessionUser } from '../../context.ts'
import { runInTransaction } from '../../database/transaction.ts'
import { requireFound } from '../../http/errors.ts'
import { sendNotifications } from '../notifications/delivery.ts'
import { listAdminIds, requirePermission } from '../workspaces/service.ts'
import { payoutChangedTemplate } from './notifications.ts'
import { selectPayee, upsertPayoutAccount, type PayeeRow } from './payoutQueries.ts'
import type { PayoutAccount } from './schemas.ts'

export function canCollectOnline({ paymentGateway }: Context, payee: PayeeRow): boolean {
  return payee.isOwnerActive && paymentGateway.canCollect(payee.merchantReference)
}

export async function getPayee(context: Context, workspaceId: string): Promise<PayoutAccount> {
  const payee = requireFound(await selectPayee(context.db, workspaceId))
  return { ...payee, isOnlinePaymentAvailable: canCollectOnline(context, payee) }
}

/** Tells every admin when a reference is replaced, since that redirects the workspace's rent. */
export function savePayoutAccount(
  context: Context,
  user: SessionUser,
  workspaceId: string,
  merchantReference: string
): Promise<PayoutAccount> {
  return runInTransaction(context, async (transaction) => {
    await requirePermission(transaction, user.id, workspaceId, 'manage')
    const previousReference = (await getPayee(transaction, workspaceId)).merchantReference
    await upsertPayoutAccount(transaction.db, workspaceId, merchantReference)
    if (previousReference && previousReference !== merchantReference) {
      const adminIds = await listAdminIds(transaction, workspaceId)
      const request = { params: { memberName: user.name }, path: '/workspace', actorId: user.id }
      const requests = adminIds.map((userId) => ({ ...request, userId }))
      await sendNotifications(transaction, payoutChangedTemplate, requests)
    }
    return getPayee(transaction, workspaceId)
  })
}
