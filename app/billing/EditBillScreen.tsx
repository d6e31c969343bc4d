import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { StatementForm } from '@/components/billing/StatementForm'
import { QueryView } from '@/components/common/QueryView'
import { Screen } from '@/components/common/Screen'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { useApiQuery } from '@/hooks/common/useApiQuery'
import { callApi } from '@/lib/api/client'
import type { ScreenProps } from '@/lib/navigation/routes'

export function EditBillScreen({ navigation, route }: ScreenProps<'EditBill'>): ReactElement {
  const { t } = useTranslation(['billing', 'common'])
  const params = { id: route.params.billId }
  const query = useApiQuery('/bills/{id}', { params })
  return (
    <Screen>
      <ScreenHeader leading="close" title={t('bill.edit')} />
      <QueryView query={query} skeleton="form">
        {(bill) => (
          <StatementForm
            recipient={bill}
            initialTerms={bill}
            submitLabel={t('common:actions.save')}
            successMessage={t('statement.saved')}
            saveBill={(body) => callApi('patch', '/bills/{id}', { params, body })}
            onSaved={() => navigation.goBack()}
          />
        )}
      </QueryView>
    </Screen>
  )
}
