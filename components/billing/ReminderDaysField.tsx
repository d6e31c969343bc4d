import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Chip } from '@/components/common/Chip'
import { FieldFrame } from '@/components/common/FieldFrame'
import type { BillFormControl } from '@/lib/billing/billForm'
import { formatReminderDay } from '@/lib/billing/format'

const SUGGESTED_DAYS = [7, 5, 3, 1]

type ReminderDaysFieldProps = { control: BillFormControl }

export function ReminderDaysField({ control }: ReminderDaysFieldProps): ReactElement {
  const { t } = useTranslation('billing')
  const { value: days, onChange } = useController({ control, name: 'reminderDays' }).field
  const options = [...new Set([...SUGGESTED_DAYS, ...days])].sort((first, second) => second - first)
  return (
    <FieldFrame label={t('reminders.label')} hint={t('reminders.hint')}>
      <View className="flex-row flex-wrap gap-2">
        {options.map((day) => (
          <Chip
            key={day}
            label={formatReminderDay(day)}
            isSelected={days.includes(day)}
            onPress={() =>
              onChange(days.includes(day) ? days.filter((other) => other !== day) : [...days, day])
            }
          />
        ))}
      </View>
    </FieldFrame>
  )
}
