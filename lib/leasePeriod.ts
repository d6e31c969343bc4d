import type { Schema } from '@/lib/api/types'
import { formatDate } from '@/lib/dates'
import { i18n } from '@/lib/i18n'
import { getDisplayedEndDate } from '@/utils/leases'

/** Returns "Aug 5, 2026 to Aug 4, 2027". */
export function formatLeasePeriod(lease: Schema<'LeaseSummary'>): string {
  const start = formatDate(lease.startDate)
  return i18n.t('leases:period', { start, end: formatDate(getDisplayedEndDate(lease)) })
}
