import { useTranslation } from 'react-i18next'

import type { Schema } from '@/lib/api/types'
import { formatPesos } from '@/server/src/rules/money'
import type { DeductionFactor } from '@/server/src/rules/roommates'

type Match = Schema<'RoommateMatch'>

type MatchWording = {
  /** "Manila · ₱4,000 to ₱6,000" */
  describeSearch: (match: Match) => string
  describeDeduction: (match: Match, factor: DeductionFactor) => string
}

export function useMatchWording(): MatchWording {
  const { t } = useTranslation('roommates')

  function describeSearch({ cityName, budgetMin, budgetMax }: Match): string {
    const [min, max] = [formatPesos(budgetMin), formatPesos(budgetMax)]
    return `${cityName} · ${min === max ? min : t('budgetRange', { min, max })}`
  }

  function describeDeduction(match: Match, factor: DeductionFactor): string {
    const deduction = match.deductions.find((candidate) => candidate.factor === factor)
    return t(`deductions.${factor}.${deduction?.direction ?? 'same'}`)
  }

  return { describeSearch, describeDeduction }
}
