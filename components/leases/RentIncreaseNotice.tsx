import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { Notice } from '@/components/common/Notice'
import type { Schema } from '@/lib/api/types'
import { formatPesos } from '@/server/src/rules/money'
import { getRentIncrease } from '@/server/src/rules/rentControl'

type RentIncreaseNoticeProps = { draft: Schema<'LeaseDraft'>; newRentPhp: number }

/** Compares a renewal's rent with the current one, and with the year's cap if one is known. */
export function RentIncreaseNotice({
  draft: { terms, city },
  newRentPhp
}: RentIncreaseNoticeProps): ReactElement | null {
  const { t } = useTranslation('leases')
  const currentRentPhp = terms.rentPhp
  if (newRentPhp <= 0 || newRentPhp === currentRentPhp) return null

  const year = Number(terms.startDate.slice(0, 4))
  const increase = getRentIncrease({ currentRentPhp, newRentPhp, year, city })
  const isIncrease = newRentPhp > currentRentPhp
  const change = t(isIncrease ? 'renewal.increase' : 'renewal.decrease', {
    percent: Math.abs(increase.percent),
    amount: formatPesos(currentRentPhp)
  })
  if (!increase.exceedsCap) {
    return (
      <Notice tone="neutral" icon={isIncrease ? 'trending-up' : 'trending-down'} message={change} />
    )
  }
  const message = t('renewal.aboveCap', { percent: increase.capPercent, year })
  return <Notice icon="warning" title={change} message={message} />
}
