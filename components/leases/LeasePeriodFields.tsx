import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Chip } from '@/components/common/Chip'
import { DateField } from '@/components/common/DateField'
import { FieldFrame } from '@/components/common/FieldFrame'
import { Notice } from '@/components/common/Notice'
import type { LeaseForm, LeaseSource } from '@/hooks/leases/useLeaseForm'
import { formatDate, getToday } from '@/lib/dates'
import { findMonthCount, getLeaseEndDate } from '@/server/src/rules/leases'

const MONTH_COUNTS = [3, 6, 12]

type LeasePeriodFieldsProps = { form: LeaseForm; source: LeaseSource }

export function LeasePeriodFields({ form, source }: LeasePeriodFieldsProps): ReactElement {
  const { t } = useTranslation('leases')
  const { control, setValue } = form
  const [startDate, endDate] = useWatch({ control, name: ['startDate', 'endDate'] })
  const selectedMonthCount = findMonthCount(startDate, endDate)

  return (
    <>
      {source === 'renewal' ? (
        <Notice
          tone="neutral"
          icon="calendar-outline"
          message={t('renewal.startsOn', { date: formatDate(startDate) })}
        />
      ) : (
        <DateField
          control={control}
          name="startDate"
          label={t('terms.startDate')}
          hint={source === 'invitation' ? t('editor.pastStartHint') : undefined}
          minimumDate={source === 'application' ? getToday() : undefined}
        />
      )}
      <FieldFrame label={t('editor.length')}>
        <View className="flex-row flex-wrap gap-2">
          {MONTH_COUNTS.map((count) => (
            <Chip
              key={count}
              label={t('editor.months', { count })}
              isSelected={count === selectedMonthCount}
              onPress={() =>
                setValue('endDate', getLeaseEndDate(startDate, count), { shouldValidate: true })
              }
            />
          ))}
        </View>
      </FieldFrame>
      <DateField
        control={control}
        name="endDate"
        label={t('terms.endDate')}
        minimumDate={startDate}
      />
    </>
  )
}
