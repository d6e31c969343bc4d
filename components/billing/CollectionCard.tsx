import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { Card } from '@/components/common/Card'
import { Icon } from '@/components/common/Icon'
import { colors } from '@/constants/theme'
import type { Schema } from '@/lib/api/types'
import { formatMonth } from '@/lib/billing/format'
import { getToday } from '@/lib/dates'
import { showActionMenu } from '@/lib/feedback'
import { shiftMonth } from '@/server/src/rules/billing'
import { formatPesos } from '@/server/src/rules/money'

import { LegendItem } from './LegendItem'

// Next month, this month and the past year.
const MONTH_OPTION_COUNT = 14

type CollectionCardProps = { totals: Schema<'MonthTotals'>; onSelectMonth: (month: string) => void }

export function CollectionCard({ totals, onSelectMonth }: CollectionCardProps): ReactElement {
  const { t } = useTranslation('billing')
  const { month, collectedPhp, outstandingPhp, overduePhp, settledOutsidePhp } = totals
  const segments = [
    { color: colors.successBright, amountPhp: collectedPhp },
    { color: colors.infoSoft, amountPhp: settledOutsidePhp },
    { color: colors.accent, amountPhp: outstandingPhp - overduePhp },
    { color: colors.dangerBright, amountPhp: overduePhp }
  ].filter(({ amountPhp }) => amountPhp > 0)

  function showMonthMenu(): void {
    const months = Array.from({ length: MONTH_OPTION_COUNT }, (_, index) =>
      shiftMonth(getToday().slice(0, 7), 1 - index)
    )
    showActionMenu(
      t('dashboard.chooseMonth'),
      months.map((option) => ({
        label: formatMonth(option),
        icon: 'calendar-outline',
        isSelected: option === month,
        onPress: () => onSelectMonth(option)
      }))
    )
  }

  return (
    <Card variant="dark">
      <View className="flex-row items-center justify-between gap-3">
        <AppText variant="detail" color="onPrimaryMuted">
          {t('dashboard.collected')}
        </AppText>
        <Pressable
          role="button"
          aria-label={`${t('dashboard.chooseMonth')}: ${formatMonth(month)}`}
          hitSlop={13}
          onPress={showMonthMenu}
          className="flex-row items-center gap-1 active:opacity-70">
          <AppText variant="label" color="white">
            {formatMonth(month)}
          </AppText>
          <Icon name="chevron-down" size={15} color="white" />
        </Pressable>
      </View>
      <AppText variant="amount" color="white" numberOfLines={1} adjustsFontSizeToFit>
        {formatPesos(collectedPhp)}
      </AppText>
      <View aria-hidden className="mb-2.5 mt-2 h-2 flex-row gap-1">
        {segments.map(({ color, amountPhp }) => (
          <View
            key={color}
            className="min-w-2 rounded-full"
            style={{ flex: amountPhp, backgroundColor: color }}
          />
        ))}
        {segments.length === 0 && <View className="flex-1 rounded-full bg-primarySoft" />}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-1">
        <LegendItem
          isOnDark
          dotColor="accent"
          label={t('dashboard.outstandingAmount', { amount: formatPesos(outstandingPhp) })}
        />
        <LegendItem
          isOnDark
          dotColor="dangerBright"
          label={t('dashboard.overdueAmount', { amount: formatPesos(overduePhp) })}
        />
        {settledOutsidePhp > 0 && (
          <LegendItem
            isOnDark
            dotColor="infoSoft"
            label={t('dashboard.settledAmount', { amount: formatPesos(settledOutsidePhp) })}
          />
        )}
      </View>
    </Card>
  )
}
