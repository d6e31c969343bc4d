import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { Card } from '@/components/common/Card'
import { DetailRow } from '@/components/common/DetailRow'
import { formatPesos } from '@/server/src/rules/money'
import { getMoveInTotal } from '@/server/src/rules/properties'

type MoveInCostCardProps = { pricePhp: number; depositPhp: number }

export function MoveInCostCard({ pricePhp, depositPhp }: MoveInCostCardProps): ReactElement {
  const { t } = useTranslation('explore')
  const totalPhp = getMoveInTotal({ pricePhp, depositPhp })
  const depositMonthCount = depositPhp / pricePhp
  const depositLabel =
    Number.isInteger(depositMonthCount) && depositMonthCount > 0
      ? t('detail.depositMonths', { count: depositMonthCount })
      : t('detail.deposit')

  return (
    <Card variant="surface">
      <DetailRow label={t('detail.advance')} value={formatPesos(pricePhp)} />
      <DetailRow label={depositLabel} value={formatPesos(depositPhp)} />
      <DetailRow label={t('detail.total')} value={formatPesos(totalPhp)} isTotal />
    </Card>
  )
}
