import { TASK_SCREEN_OPTIONS, type Flow } from '@/lib/navigation/flow'

import { BillingScheduleScreen } from './BillingScheduleScreen'
import { BillScreen } from './BillScreen'
import { ChooseBilledTenantScreen } from './ChooseBilledTenantScreen'
import { EditBillScreen } from './EditBillScreen'
import { LeaseBillsScreen } from './LeaseBillsScreen'
import { NewStatementScreen } from './NewStatementScreen'
import { PayoutSettingsScreen } from './PayoutSettingsScreen'
import { PayScreen } from './PayScreen'
import { TransactionsScreen } from './TransactionsScreen'
import { UtilitySplitScreen } from './UtilitySplitScreen'

export const billingFlow: Flow = {
  screens: {
    Bill: { component: BillScreen, path: 'bills/:billId' },
    // A wallet returns to the payment's `returnUrl`, which is this path.
    Pay: { component: PayScreen, path: 'bills/:billId/pay', options: TASK_SCREEN_OPTIONS },
    Transactions: { component: TransactionsScreen },
    LeaseBills: { component: LeaseBillsScreen },
    ChooseBilledTenant: { component: ChooseBilledTenantScreen, options: TASK_SCREEN_OPTIONS },
    NewStatement: { component: NewStatementScreen, options: TASK_SCREEN_OPTIONS },
    EditBill: { component: EditBillScreen, options: TASK_SCREEN_OPTIONS },
    BillingSchedule: { component: BillingScheduleScreen, options: TASK_SCREEN_OPTIONS },
    UtilitySplit: { component: UtilitySplitScreen, options: TASK_SCREEN_OPTIONS },
    PayoutSettings: { component: PayoutSettingsScreen }
  }
}
