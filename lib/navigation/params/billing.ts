export type HistoryTab = 'succeeded' | 'settled' | 'failed' | 'refund_required' | 'bills'

export type BillingParams = {
  Bill: { billId: string }
  Pay: { billId: string }
  /** Without `workspaceId`, the user's own history as a tenant. */
  Transactions: { workspaceId?: string; tab?: HistoryTab } | undefined
  LeaseBills: { leaseId: string }
  ChooseBilledTenant: { nextScreen: 'NewStatement' | 'BillingSchedule' }
  NewStatement: { leaseId: string; items?: { label: string; amountPhp: number }[] }
  EditBill: { billId: string }
  BillingSchedule: { leaseId: string }
  UtilitySplit: undefined
  PayoutSettings: undefined
}
