import type { Schema } from '@/lib/api/types'

export const bill: Schema<'Bill'> = {
  id: 'bill-1',
  leaseId: 'lease-1',
  kind: 'scheduled',
  items: [
    { label: 'Rent', amountPhp: 4850 },
    { label: 'Water', amountPhp: 150 }
  ],
  totalPhp: 5000,
  dueDate: '2099-02-05',
  status: 'unpaid',
  voidReason: null,
  voidNote: null,
  paidMethod: null,
  refundStatus: null,
  isOutsideLease: false,
  closedAt: null,
  tenantName: 'Bea Santos',
  propertyTitle: 'Bedspace near UST',
  unitLabel: 'Bed 4B',
  workspaceName: 'Reyes Residences',
  reminderDays: [3],
  createdAt: '2099-01-29T00:00:00.000Z',
  payments: [],
  paymentId: null,
  isTenant: true,
  isOnlinePaymentAvailable: true,
  canManage: false,
  canEdit: false
}

export const managedBill: Schema<'Bill'> = {
  ...bill,
  isTenant: false,
  canManage: true,
  canEdit: true
}

export const checkout: Schema<'Checkout'> = {
  id: 'payment-1',
  billId: bill.id,
  method: 'qr',
  amountPhp: 5000,
  providerRef: 'REF123',
  status: 'initiated',
  failureReason: null,
  refundRequired: false,
  refundedAt: null,
  expiresAt: '2099-02-01T02:30:00.000Z',
  paidAt: null,
  createdAt: '2099-02-01T02:00:00.000Z',
  qrPayload: '000201010212',
  walletUrl: null,
  remainingMs: 1_800_000
}

export const succeededPayment: Schema<'Payment'> = {
  ...checkout,
  status: 'succeeded',
  paidAt: '2099-02-01T02:05:00.000Z'
}

export const leaseBilling: Schema<'LeaseBilling'> = {
  schedule: null,
  offer: {
    firstDueDate: '2099-02-05',
    moveIn: { dueDate: '2099-02-01', isSuggested: true }
  },
  tenantName: 'Bea Santos',
  propertyTitle: 'Bedspace near UST',
  rentPhp: 5000,
  depositPhp: 10_000,
  dueDay: 5,
  endDate: '2100-01-31'
}

const monthTotals: Schema<'MonthTotals'> = {
  month: '2099-02',
  collectedPhp: 3000,
  outstandingPhp: 6000,
  overduePhp: 4000,
  settledOutsidePhp: 0,
  paidCount: 1
}

export const dashboard: Schema<'BillingDashboard'> = {
  ...monthTotals,
  months: [monthTotals],
  pastDueCount: 1,
  upcomingCount: 1,
  refundRequiredPhp: 0,
  isOnlinePaymentAvailable: true
}
