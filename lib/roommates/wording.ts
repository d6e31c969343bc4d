import type { Schema } from '@/lib/api/types'
import { i18n } from '@/lib/i18n'
import { formatPesos } from '@/server/src/rules/money'
import type { Budget, DeductionFactor } from '@/server/src/rules/roommates'

type Direction = Schema<'RoommateMatch'>['deductions'][number]['direction']

/** "₱4,000 to ₱6,000" */
export function formatBudget({ budgetMin, budgetMax }: Budget): string {
  const [min, max] = [formatPesos(budgetMin), formatPesos(budgetMax)]
  return min === max ? min : i18n.t('roommates:budgetRange', { min, max })
}

/** "Less tidy than you." Without a `direction`, the two answers are the same. */
export function describeFactor(factor: DeductionFactor, direction: Direction | undefined): string {
  return i18n.t(`roommates:deductions.${factor}.${direction ?? 'same'}`)
}
