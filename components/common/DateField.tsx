import { useState, type ReactElement } from 'react'

import { useController, type FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { formatDate, formatTimeOfDay, getToday } from '@/lib/dates'

import { DatePickerSheet } from './DatePickerSheet'
import { SelectField } from './SelectField'
import type { FormFieldProps } from './TextField'

type DateFieldProps<Values extends FieldValues, Output> = FormFieldProps<Values, Output> & {
  mode?: 'date' | 'time'
  minimumDate?: string
  maximumDate?: string
}

/** The form value is YYYY-MM-DD, or HH:mm in time mode, or an empty string. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  mode = 'date',
  minimumDate,
  maximumDate,
  ...frame
}: DateFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation()
  const { field, fieldState } = useController({ control, name })
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const isDate = mode === 'date'
  const formatValue = isDate ? formatDate : formatTimeOfDay
  const defaultValue = isDate ? (minimumDate ?? getToday()) : '09:00'

  return (
    <>
      <SelectField
        {...frame}
        icon={isDate ? 'calendar-outline' : 'time-outline'}
        valueText={field.value && formatValue(field.value)}
        placeholder={t(isDate ? 'dates.chooseDate' : 'dates.chooseTime')}
        errorCode={fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePickerSheet
          title={frame.label}
          mode={mode}
          value={field.value || defaultValue}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={field.onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  )
}
