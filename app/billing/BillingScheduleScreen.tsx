import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { ScheduleForm } from '@/components/billing/ScheduleForm'
import { EmptyState } from '@/components/common/EmptyState'
import { QueryView } from '@/components/common/QueryView'
import { Screen } from '@/components/common/Screen'
import { ScreenBody } from '@/components/common/ScreenBody'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { useApiQuery } from '@/hooks/common/useApiQuery'
import type { ScreenProps } from '@/lib/navigation/routes'

export function BillingScheduleScreen({
  navigation,
  route
}: ScreenProps<'BillingSchedule'>): ReactElement {
  const { t } = useTranslation('billing')
  const { leaseId } = route.params
  const query = useApiQuery('/leases/{id}/billing-schedule', { params: { id: leaseId } })
  return (
    <Screen>
      <ScreenHeader leading="close" title={t('schedule.title')} />
      <QueryView query={query} skeleton="form">
        {(billing) =>
          billing.schedule || billing.offer ? (
            <ScheduleForm key={JSON.stringify(billing)} leaseId={leaseId} billing={billing} />
          ) : (
            <ScreenBody>
              <EmptyState
                icon="calendar-outline"
                title={t('schedule.noDueDateTitle')}
                message={t('schedule.noDueDateMessage')}
                action={{
                  label: t('statement.new'),
                  onPress: () => navigation.replace('NewStatement', { leaseId })
                }}
              />
            </ScreenBody>
          )
        }
      </QueryView>
    </Screen>
  )
}
