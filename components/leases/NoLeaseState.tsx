import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { Card } from '@/components/common/Card'
import { EmptyState } from '@/components/common/EmptyState'
import { ListRow } from '@/components/common/ListRow'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import { useApplications } from '@/hooks/pipeline/useApplications'

/** Fills My Rentals for a renter with no lease, or shrinks to a card under their applications. */
export function NoLeaseState(): ReactElement {
  const { t } = useTranslation('leases')
  const navigation = useAppNavigation()
  const hasApplications = useApplications(true).items.length > 0
  const title = t('rentals.empty.title')

  if (hasApplications) {
    return (
      <Card variant="surface" className="py-2">
        <ListRow
          icon="key-outline"
          tone="warning"
          title={title}
          subtitle={t('rentals.empty.hint')}
        />
      </Card>
    )
  }
  return (
    <EmptyState
      icon="key-outline"
      title={title}
      message={t('rentals.empty.message')}
      action={{
        label: t('rentals.empty.action'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Explore' })
      }}
    />
  )
}
