import { i18n } from '@/lib/i18n'
import { formatPesos } from '@/server/src/rules/money'

/** Returns undefined for a draft that has no rent yet. */
export function formatMonthlyRent(pricePhp: number): string | undefined {
  return pricePhp > 0 ? `${formatPesos(pricePhp)}${i18n.t('perMonth')}` : undefined
}
