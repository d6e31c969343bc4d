import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { Notice } from '@/components/common/Notice'
import { formatPesos } from '@/server/src/rules/money'
import { getRentControlWarnings, type RentControlCity } from '@/server/src/rules/rentControl'

type RentControlNoticeProps = {
  rentPhp: number
  depositPhp: number
  city: RentControlCity | null
}

/** Renders nothing while the terms are within the Rent Control Act. */
export function RentControlNotice(terms: RentControlNoticeProps): ReactElement | null {
  const { t } = useTranslation('listings')
  const [warning] = getRentControlWarnings(terms)
  if (!warning) return null
  return (
    <Notice
      icon="warning"
      title={t('rentControl.title')}
      message={t('rentControl.message', { amount: formatPesos(warning.maxDepositPhp) })}
    />
  )
}
