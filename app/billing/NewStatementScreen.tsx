import { useState, type ReactElement } from 'react'

import { randomUUID } from 'expo-crypto'
import { useTranslation } from 'react-i18next'

import { StatementForm } from '@/components/billing/StatementForm'
import { QueryView } from '@/components/common/QueryView'
import { Screen } from '@/components/common/Screen'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { useApiQuery } from '@/hooks/common/useApiQuery'
import { callApi } from '@/lib/api/client'
import { getToday } from '@/lib/dates'
import type { ScreenProps } from '@/lib/navigation/routes'
import { BILLING_LEAD_DAYS, DEFAULT_REMINDER_DAYS } from '@/server/src/rules/billing'
import { addDays } from '@/server/src/rules/calendar'

export function NewStatementScreen({
  navigation,
  route
}: ScreenProps<'NewStatement'>): ReactElement {
  const { t } = useTranslation('billing')
  const { leaseId, items } = route.params
  const params = { id: leaseId }
  const billing = useApiQuery('/leases/{id}/billing-schedule', { params })
  // A retry after a lost response must not issue a second bill.
  const [idempotencyKey] = useState(() => randomUUID())
  return (
    <Screen>
      <ScreenHeader leading="close" title={t('statement.new')} />
      <QueryView query={billing} skeleton="form">
        {(recipient) => (
          <StatementForm
            recipient={recipient}
            initialTerms={{
              items: items ?? [],
              dueDate: addDays(getToday(), BILLING_LEAD_DAYS),
              reminderDays: DEFAULT_REMINDER_DAYS
            }}
            draftKey={items ? undefined : `statement:${leaseId}`}
            submitLabel={t('statement.send')}
            successMessage={t('statement.sent')}
            saveBill={(terms) =>
              callApi('post', '/leases/{id}/bills', { params, body: { ...terms, idempotencyKey } })
            }
            onSaved={({ id }) => navigation.replace('Bill', { billId: id })}
          />
        )}
      </QueryView>
    </Screen>
  )
}
