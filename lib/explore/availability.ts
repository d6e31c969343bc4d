import type { Schema } from '@/lib/api/types'
import { formatShortDate, getToday } from '@/lib/dates'
import { i18n } from '@/lib/i18n'

type Vacancy = Pick<Schema<'ListingCard'>, 'type' | 'capacity' | 'vacancyCount' | 'vacantFrom'>

export function isVacantNow({ vacantFrom }: Vacancy): boolean {
  return vacantFrom !== null && vacantFrom <= getToday()
}

/** "Available now", "Available Jul 1" or "Fully occupied". */
export function formatAvailability(vacancy: Vacancy): string {
  if (vacancy.vacantFrom === null) return i18n.t('explore:vacancy.full')
  if (isVacantNow(vacancy)) return i18n.t('explore:vacancy.now')
  return i18n.t('explore:vacancy.from', { date: formatShortDate(vacancy.vacantFrom) })
}

/** "3 of 12 beds left" for a listing of several that is vacant now; otherwise its availability. */
export function formatVacancy(vacancy: Vacancy): string {
  const { type, capacity, vacancyCount } = vacancy
  if (capacity === 1 || vacancyCount === 0 || !isVacantNow(vacancy)) {
    return formatAvailability(vacancy)
  }
  return i18n.t(`explore:vacancy.left.${type}`, { vacancyCount, capacity })
}
