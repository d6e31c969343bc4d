import type { ReactElement } from 'react'

import { Pressable, ScrollView, View } from 'react-native'

import { clsx } from 'clsx'
import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { Button } from '@/components/common/Button'
import { formatPattern } from '@/lib/dates'
import { playSelectionHaptic } from '@/lib/haptics'

type SlotDatePickerProps = {
  dates: string[]
  value: string | undefined
  onChange: (date: string) => void
  /** Given while later dates can be loaded. */
  onLoadMore?: () => void
}

export function SlotDatePicker({
  dates,
  value,
  onChange,
  onLoadMore
}: SlotDatePickerProps): ReactElement {
  const { t } = useTranslation('pipeline')
  return (
    <View className="-mx-5">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-5">
        {dates.map((date) => {
          const isSelected = date === value
          const color = isSelected ? 'white' : 'primary'
          return (
            <Pressable
              key={date}
              role="radio"
              aria-checked={isSelected}
              aria-label={formatPattern(date, 'EEEE, MMMM d')}
              onPress={() => {
                playSelectionHaptic()
                onChange(date)
              }}
              className={clsx(
                'min-w-[60px] items-center rounded-control border px-2 py-3 active:opacity-70',
                isSelected ? 'border-primary bg-primary' : 'border-border bg-white'
              )}>
              <AppText variant="caption" color={color}>
                {formatPattern(date, 'EEE')}
              </AppText>
              <AppText variant="heading" color={color}>
                {formatPattern(date, 'd')}
              </AppText>
              <AppText variant="caption" color={color}>
                {formatPattern(date, 'MMM')}
              </AppText>
            </Pressable>
          )
        })}
        {onLoadMore && (
          <Button label={t('booking.laterDates')} variant="secondary" onPress={onLoadMore} />
        )}
      </ScrollView>
    </View>
  )
}
