import { useState, type ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { BillBody } from '@/components/billing/BillBody'
import { CloseBillSheet, type CloseReason } from '@/components/billing/CloseBillSheet'
import { IconButton } from '@/components/common/IconButton'
import { QueryView } from '@/components/common/QueryView'
import { Screen } from '@/components/common/Screen'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { useApiQuery } from '@/hooks/common/useApiQuery'
import { useClearNotifications } from '@/hooks/notifications/useClearNotifications'
import type { Schema } from '@/lib/api/types'
import { formatBillTitle } from '@/lib/billing/format'
import { showActionMenu } from '@/lib/feedback'
import type { ScreenProps } from '@/lib/navigation/routes'
import { isVoidable } from '@/server/src/rules/billing'

export function BillScreen({ navigation, route }: ScreenProps<'Bill'>): ReactElement {
  const { t } = useTranslation(['billing', 'common'])
  const { billId } = route.params
  const query = useApiQuery('/bills/{id}', { params: { id: billId } })
  useClearNotifications(`/bills/${billId}`)
  const [closeReason, setCloseReason] = useState<CloseReason>()
  const bill = query.data
  const title = bill ? formatBillTitle(bill) : t('bill.title')

  function showMenu({ leaseId, canEdit, canManage, status }: Schema<'Bill'>): void {
    const canVoid = canManage && isVoidable(status)
    showActionMenu(title, [
      canEdit && {
        label: t('bill.edit'),
        icon: 'create-outline',
        onPress: () => navigation.navigate('EditBill', { billId })
      },
      {
        label: t('bill.viewLease'),
        icon: 'document-text-outline',
        onPress: () => navigation.navigate('Lease', { leaseId })
      },
      canVoid && {
        label: t('close.cancelled.action'),
        icon: 'ban',
        isDestructive: true,
        onPress: () => setCloseReason('cancelled')
      }
    ])
  }

  return (
    <Screen>
      <ScreenHeader
        title={title}
        trailing={
          bill && (
            <IconButton
              icon="ellipsis-horizontal"
              label={t('common:actions.more')}
              onPress={() => showMenu(bill)}
            />
          )
        }
      />
      <QueryView query={query} skeleton="amount">
        {(loadedBill) => (
          <BillBody
            bill={loadedBill}
            onRefresh={query.refetch}
            onSettleOutside={() => setCloseReason('settled_outside')}
          />
        )}
      </QueryView>
      {bill && closeReason && (
        <CloseBillSheet
          bill={bill}
          reason={closeReason}
          onClose={() => setCloseReason(undefined)}
        />
      )}
    </Screen>
  )
}
