import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/common/ListRow'
import { Photo } from '@/components/common/Photo'
import { Section } from '@/components/common/Section'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import type { Schema } from '@/lib/api/types'
import { formatLeasePeriod } from '@/lib/leasePeriod'
import { joinDetails } from '@/lib/text'

type PastLeasesSectionProps = { leases: Schema<'LeaseSummary'>[] }

export function PastLeasesSection({ leases }: PastLeasesSectionProps): ReactElement | null {
  const { t } = useTranslation(['leases', 'listings'])
  const navigation = useAppNavigation()
  if (leases.length === 0) return null
  return (
    <Section title={t('rentals.past')}>
      {leases.map((lease) => (
        <ListRow
          key={lease.id}
          title={lease.property.title || t('listings:untitled')}
          subtitle={joinDetails([
            t(`phases.${lease.endReason ?? 'completed'}`),
            formatLeasePeriod(lease)
          ])}
          leading={<Photo url={lease.property.photoUrl} className="h-11 w-11 rounded-[14px]" />}
          onPress={() => navigation.navigate('Lease', { leaseId: lease.id })}
        />
      ))}
    </Section>
  )
}
