import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { formatPesos } from '@/server/src/rules/money'

type MonthlyPriceProps = { pricePhp: number; variant?: 'subheading' | 'heading' }

export function MonthlyPrice({
  pricePhp,
  variant = 'subheading'
}: MonthlyPriceProps): ReactElement {
  const { t } = useTranslation()
  return (
    <AppText variant={variant} weight="extrabold">
      {formatPesos(pricePhp)}
      <AppText variant="detail" color="muted">
        {t('perMonth')}
      </AppText>
    </AppText>
  )
}
