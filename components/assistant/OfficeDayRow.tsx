import { useState, type ReactElement } from 'react'
import { Pressable, View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { DatePickerSheet } from '@/components/common/DatePickerSheet'
import { FieldError } from '@/components/common/FieldError'
import { Toggle } from '@/components/common/Toggle'
import { formatPattern, formatTimeOfDay } from '@/lib/dates'
import type { OfficeDayValues } from '@/lib/officeHoursForm'
import { addDays } from '@/server/src/rules/calendar'

const REFERENCE_SUNDAY = '2023-01-01'
const BOUNDS = ['open', 'close'] as const

type OfficeDayRowProps = {
  value: OfficeDayValues
  onChange: (value: OfficeDayValues) => void
  errorCode?: string
  isReadOnly: boolean
  /** Shows the day as open all day, whatever `value` holds. */
  isAlwaysOpen: boolean
}

export function OfficeDayRow({
  value,
  onChange,
  errorCode,
  isReadOnly,
  isAlwaysOpen
}: OfficeDayRowProps): ReactElement {
  const { t } = useTranslation('assistant')
  const [editedBound, setEditedBound] = useState<(typeof BOUNDS)[number]>()
  const date = addDays(REFERENCE_SUNDAY, value.day)
  const dayName = formatPattern(date, 'EEEE')

  return (
    <View className="gap-1.5 border-t border-border py-2">
      <View className="min-h-11 flex-row items-center gap-2">
        <AppText variant="bodyBold" className="min-w-11">
          {formatPattern(date, 'EEE')}
        </AppText>
        <View className="flex-1 flex-row items-center gap-1.5 pr-1">
          {value.isOpen && !isAlwaysOpen ? (
            BOUNDS.map((bound) => (
              <Pressable
                key={bound}
                role="button"
                aria-label={`${t(`officeHours.${bound}`, { dayName })}: ${formatTimeOfDay(value[bound])}`}
                disabled={isReadOnly}
                onPress={() => setEditedBound(bound)}
                className="min-h-11 flex-1 items-center justify-center rounded-[14px] bg-surface px-1 active:opacity-70">
                <AppText
                  variant="label"
                  color={errorCode ? 'danger' : 'primary'}
                  className="text-center">
                  {formatTimeOfDay(value[bound])}
                </AppText>
              </Pressable>
            ))
          ) : (
            <AppText color="muted">
              {t(isAlwaysOpen ? 'officeHours.allDay' : 'officeHours.closed')}
            </AppText>
          )}
        </View>
        <Toggle
          label={dayName}
          value={value.isOpen || isAlwaysOpen}
          isDisabled={isReadOnly || isAlwaysOpen}
          onChange={(isOpen) => onChange({ ...value, isOpen })}
        />
      </View>
      <FieldError code={errorCode} />
      {editedBound && (
        <DatePickerSheet
          title={t(`officeHours.${editedBound}`, { dayName })}
          mode="time"
          value={value[editedBound]}
          onConfirm={(time) => onChange({ ...value, [editedBound]: time })}
          onClose={() => setEditedBound(undefined)}
        />
      )}
    </View>
  )
}
