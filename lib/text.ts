import { i18n } from '@/lib/i18n'

/** Joins the non-empty details with a middle dot. */
export function joinDetails(details: (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(' · ')
}

/** A deleted account has an empty `name`. */
export function formatPersonName(name: string): string {
  return name || i18n.t('deletedUser')
}
