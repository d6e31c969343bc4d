import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { DueBillsSection } from '@/components/billing/DueBillsSection'
import { RecentTransactionsSection } from '@/components/billing/RecentTransactionsSection'
import { Button } from '@/components/common/Button'
import { QueryView } from '@/components/common/QueryView'
import { Screen } from '@/components/common/Screen'
import { ScreenBody } from '@/components/common/ScreenBody'
import { TabHeader } from '@/components/common/TabHeader'
import { NoLeaseState } from '@/components/leases/NoLeaseState'
import { PastLeasesSection } from '@/components/leases/PastLeasesSection'
import { RentalCard } from '@/components/leases/RentalCard'
import { NotificationsButton } from '@/components/notifications/NotificationsButton'
import { MyInquiriesSection } from '@/components/pipeline/MyInquiriesSection'
import { useApiList } from '@/hooks/common/useApiQuery'
import { invalidateQueries } from '@/lib/api/queryClient'

export function MyRentalsScreen(): ReactElement {
  const { t } = useTranslation(['leases', 'common'])
  const leases = useApiList('/me/leases', {})
  const hasLeases = leases.items.length > 0
  const currentLeases = leases.items.filter(({ status }) => status !== 'ended')
  const hasActiveLease = currentLeases.some(({ status }) => status === 'active')
  const pastLeases = leases.items.filter(({ status }) => status === 'ended')

  return (
    <Screen>
      <TabHeader title={t('common:tabs.MyRentals')}>
        <NotificationsButton />
      </TabHeader>
      {/* Retry reloads every section, since each one has its own query. */}
      <QueryView query={{ ...leases, refetch: () => invalidateQueries() }}>
        {() => (
          <ScreenBody onRefresh={() => invalidateQueries()}>
            {hasLeases && <DueBillsSection hasActiveLease={hasActiveLease} />}
            {currentLeases.map((lease) => (
              <RentalCard key={lease.id} lease={lease} />
            ))}
            <MyInquiriesSection />
            {currentLeases.length === 0 && <NoLeaseState hasPastLeases={hasLeases} />}
            {hasLeases && <RecentTransactionsSection />}
            <PastLeasesSection leases={pastLeases} />
            {leases.hasNextPage && (
              <Button
                variant="secondary"
                label={t('rentals.showMore')}
                isBusy={leases.isFetchingNextPage}
                onPress={() => void leases.fetchNextPage()}
              />
            )}
          </ScreenBody>
        )}
      </QueryView>
    </Screen>
  )
}
