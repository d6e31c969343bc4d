import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { Badge } from '@/components/common/Badge'
import type { Tone } from '@/constants/theme'
import type { Schema } from '@/lib/api/types'
import { formatShortDate, getToday } from '@/lib/dates'
import { getLeasePhase, type LeasePhase } from '@/utils/leases'

const PHASE_TONES: Partial<Record<LeasePhase, Tone>> = {
  unsigned: 'warning',
  upcoming: 'info',
  active: 'success',
  ending: 'warning'
}

type LeaseBadgeProps = { lease: Schema<'LeaseSummary'> }

export function LeaseBadge({ lease }: LeaseBadgeProps): ReactElement {
  const { t } = useTranslation('leases')
  const phase = getLeasePhase(lease, getToday())
  const date = formatShortDate(phase === 'upcoming' ? lease.startDate : lease.endDate)
  return <Badge label={t(`phases.${phase}`, { date })} tone={PHASE_TONES[phase]} />
}
