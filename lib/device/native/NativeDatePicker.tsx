import { useCallback, useEffect, useRef, type ReactElement } from 'react'
import { Platform } from 'react-native'

import DateTimePicker from '@react-native-community/datetimepicker'

import { colors } from '@/constants/theme'
import { TIME_ZONE, toInstant, toManilaDate, toManilaTime } from '@/server/src/rules/calendar'

import type { DatePickerProps } from '../DeviceServices'

const IOS_DISPLAYS = { date: 'inline', time: 'spinner' } as const

export function NativeDatePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
  onDismiss
}: DatePickerProps): ReactElement {
  const isDate = mode === 'date'

  // Android resets its open dialog to `value` whenever a callback's identity changes.
  const callbacks = useRef({ onChange, onDismiss })
  useEffect(() => {
    callbacks.current = { onChange, onDismiss }
  })
  const handleValueChange = useCallback(
    (_event: unknown, date: Date) =>
      callbacks.current.onChange(isDate ? toManilaDate(date) : toManilaTime(date)),
    [isDate]
  )
  const handleDismiss = useCallback(() => callbacks.current.onDismiss(), [])

  return (
    <DateTimePicker
      mode={mode}
      display={Platform.OS === 'ios' ? IOS_DISPLAYS[mode] : 'default'}
      timeZoneName={TIME_ZONE}
      accentColor={colors.primary}
      value={isDate ? toInstant(value, '12:00') : toInstant(toManilaDate(new Date()), value)}
      minimumDate={minimumDate ? toInstant(minimumDate) : undefined}
      maximumDate={maximumDate ? toInstant(maximumDate, '23:59') : undefined}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  )
}
