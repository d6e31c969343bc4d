import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { Card } from '@/components/common/Card'
import type { Schema } from '@/lib/api/types'
import { formatMonth } from '@/lib/billing/format'
import { formatPattern } from '@/lib/dates'
import { formatPesos } from '@/server/src/rules/money'

import { LegendItem } from './LegendItem'

const MAX_BAR_HEIGHT = 78
const MIN_BAR_HEIGHT = 3

type CollectionChartProps = { months: Schema<'MonthTotals'>[] }

export function CollectionChart({ months }: CollectionChartProps): ReactElement | null {
  const { t } = useTranslation('billing')
  const maxPhp = Math.max(...months.map((totals) => totals.collectedPhp + totals.outstandingPhp))
  if (maxPhp === 0) return null

  function getHeight(amountPhp: number): { height: number } {
    return { height: Math.max(MIN_BAR_HEIGHT, (amountPhp / maxPhp) * MAX_BAR_HEIGHT) }
  }

  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <AppText role="heading" variant="bodyBold">
          {t('dashboard.chartTitle')}
        </AppText>
        <View className="flex-row gap-2.5">
          <LegendItem dotColor="success" label={t('dashboard.collected')} />
          <LegendItem dotColor="accent" label={t('dashboard.outstanding')} />
        </View>
      </View>
      <View className="flex-row items-end justify-between">
        {months.map(({ month, collectedPhp, outstandingPhp }) => (
          <View
            key={month}
            accessible
            role="img"
            aria-label={t('dashboard.chartBar', {
              month: formatMonth(month),
              collected: formatPesos(collectedPhp),
              outstanding: formatPesos(outstandingPhp)
            })}
            className="items-center gap-0.5">
            {outstandingPhp > 0 && (
              <View className="w-8 rounded-lg bg-accent" style={getHeight(outstandingPhp)} />
            )}
            {collectedPhp > 0 && (
              <View className="w-8 rounded-lg bg-success" style={getHeight(collectedPhp)} />
            )}
            {collectedPhp + outstandingPhp === 0 && (
              <View className="w-8 rounded-lg bg-border" style={getHeight(0)} />
            )}
            <AppText variant="caption" color="muted">
              {formatPattern(`${month}-01`, 'MMM')}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  )
}
