import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { Card } from '@/components/common/Card'
import { EmptyState } from '@/components/common/EmptyState'
import { ListRow } from '@/components/common/ListRow'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import { useApplications } from '@/hooks/pipeline/useApplications'

type NoLeaseStateProps = { hasPastLeases: boolean }

/** For a renter with no current lease: fills My Rentals, or is a card beside its other content. */
export function NoLeaseState({ hasPastLeases }: NoLeaseStateProps): ReactElement {
  const { t } = useTranslation('leases')
  const navigation = useAppNavigation()
  const hasApplications = useApplications(true).items.length > 0
  const title = t(hasPastLeases ? 'rentals.noCurrentLease' : 'rentals.empty.title')
  const action = {
    label: t('rentals.empty.action'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Explore' })
  }

  if (!hasApplications && !hasPastLeases) {
    const message = t('rentals.empty.message')
    return <EmptyState icon="key-outline" title={title} message={message} action={action} />
  }
  return (
    <Card variant="surface" className="py-2">
      <ListRow
        icon="key-outline"
        tone="warning"
        title={title}
        subtitle={hasApplications ? t('rentals.empty.hint') : action.label}
        onPress={hasApplications ? undefined : action.onPress}
      />
    </Card>
  )
}
