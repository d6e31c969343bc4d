import { useTranslation } from 'react-i18next'

import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import { useSaveRemoteFile } from '@/hooks/common/useSaveRemoteFile'
import { getApiUrl } from '@/lib/api/client'
import { formatMonth } from '@/lib/billing/format'
import { showActionMenu } from '@/lib/feedback'

type BillingMenus = { showCreateMenu: () => void; showMoreMenu: () => void }

export function useBillingMenus(workspaceId: string, month: string): BillingMenus {
  const { t } = useTranslation(['billing', 'common'])
  const navigation = useAppNavigation()
  const saveFile = useSaveRemoteFile()

  function exportBills(exportedMonth?: string): void {
    const request = { params: { id: workspaceId }, query: { month: exportedMonth } }
    const url = getApiUrl('/workspaces/{id}/bills/export', request)
    void saveFile.run({ url, name: `pugad-bills-${exportedMonth ?? 'all'}.csv` })
  }

  function showCreateMenu(): void {
    showActionMenu(t('dashboard.create'), [
      {
        label: t('statement.new'),
        icon: 'receipt-outline',
        onPress: () => navigation.navigate('ChooseBilledTenant', { nextScreen: 'NewStatement' })
      },
      {
        label: t('schedule.setUp'),
        icon: 'repeat',
        onPress: () => navigation.navigate('ChooseBilledTenant', { nextScreen: 'BillingSchedule' })
      },
      {
        label: t('utility.title'),
        icon: 'flash-outline',
        onPress: () => navigation.navigate('UtilitySplit')
      }
    ])
  }

  function showMoreMenu(): void {
    showActionMenu(t('common:tabs.Billing'), [
      {
        label: t('transactions'),
        icon: 'swap-vertical',
        onPress: () => navigation.navigate('Transactions', { workspaceId })
      },
      {
        label: t('dashboard.export', { month: formatMonth(month) }),
        icon: 'download-outline',
        onPress: () => exportBills(month)
      },
      { label: t('dashboard.exportAll'), icon: 'documents-outline', onPress: () => exportBills() },
      {
        label: t('payout.title'),
        icon: 'card-outline',
        onPress: () => navigation.navigate('PayoutSettings')
      }
    ])
  }

  return { showCreateMenu, showMoreMenu }
}
