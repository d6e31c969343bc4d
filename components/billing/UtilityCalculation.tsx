import type { ReactElement, ReactNode } from 'react'

import { useTranslation } from 'react-i18next'

import { Card } from '@/components/common/Card'
import { DetailRow } from '@/components/common/DetailRow'
import type { Schema } from '@/lib/api/types'
import { formatDate } from '@/lib/dates'
import { formatPesos } from '@/server/src/rules/money'
import { getConsumption, METER_DECIMAL_COUNT } from '@/server/src/rules/utilitySplit'

function formatDecimal(value: number, minimumFractionDigits = 0): string {
  const options = { minimumFractionDigits, maximumFractionDigits: METER_DECIMAL_COUNT }
  return new Intl.NumberFormat('en-US', options).format(value)
}

type UtilityCalculationProps = {
  calculation: Schema<'UtilityShare'> | Schema<'UtilitySplit'>
  children?: ReactNode
}

export function UtilityCalculation({
  calculation,
  children
}: UtilityCalculationProps): ReactElement {
  const { t } = useTranslation('billing')
  const { utility, startDate, endDate, meter, totalPhp, occupantCount, totalDayCount } = calculation
  const unit = t(`utility.units.${utility}`)
  return (
    <Card variant="surface">
      <DetailRow label={t('utility.startDate')} value={formatDate(startDate)} />
      <DetailRow label={t('utility.endDate')} value={formatDate(endDate)} />
      {meter && (
        <>
          <DetailRow
            label={t('utility.readings')}
            value={`${formatDecimal(meter.currentReading)} − ${formatDecimal(meter.previousReading)}`}
          />
          <DetailRow
            label={t('utility.usage')}
            value={`${formatDecimal(getConsumption(meter))} ${unit} × ₱${formatDecimal(meter.ratePhp, 2)}`}
          />
        </>
      )}
      <DetailRow label={t('utility.totalAmount')} value={formatPesos(totalPhp)} />
      <DetailRow
        label={t('utility.occupants')}
        value={t('utility.occupantDays', { occupantCount, dayCount: totalDayCount })}
      />
      {children}
    </Card>
  )
}
