import type { ReactElement } from 'react'

import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { SelectField } from '@/components/common/SelectField'
import type { BillFormControl } from '@/lib/billing/billForm'
import { formatDate } from '@/lib/dates'
import { showActionMenu } from '@/lib/feedback'

type FirstDueDateFieldProps = { control: BillFormControl; dueDates: string[] }

export function FirstDueDateField({ control, dueDates }: FirstDueDateFieldProps): ReactElement {
  const { t } = useTranslation(['billing', 'common'])
  const { value, onChange } = useController({ control, name: 'dueDate' }).field

  function showDueDateMenu(): void {
    showActionMenu(
      t('schedule.firstDueDate'),
      dueDates.map((dueDate) => ({
        label: formatDate(dueDate),
        icon: 'calendar-outline',
        isSelected: dueDate === value,
        onPress: () => onChange(dueDate)
      }))
    )
  }

  return (
    <SelectField
      label={t('schedule.firstDueDate')}
      icon="calendar-outline"
      valueText={formatDate(value)}
      placeholder={t('common:dates.chooseDate')}
      onPress={showDueDateMenu}
    />
  )
}
