import type { Schema } from '@/lib/api/types'
import { formatDate } from '@/lib/dates'
import { i18n } from '@/lib/i18n'

type Period = Pick<Schema<'LeaseSummary'>, 'startDate' | 'endDate' | 'originalEndDate'>

/** "Aug 5, 2026 to Aug 4, 2027". A lease cancelled before it started shows its agreed dates. */
export function formatLeasePeriod({ startDate, endDate, originalEndDate }: Period): string {
  const lastDate = endDate < startDate && originalEndDate ? originalEndDate : endDate
  return i18n.t('leases:period', { start: formatDate(startDate), end: formatDate(lastDate) })
}
