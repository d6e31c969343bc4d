import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { DatePickerSheet } from '@/components/common/DatePickerSheet'
import { IconButton } from '@/components/common/IconButton'
import { ListRow } from '@/components/common/ListRow'
import { formatDate, getToday } from '@/lib/dates'

type MoveInFilterProps = {
  /** YYYY-MM-DD, or an empty string for any date. */
  value: string
  onChange: (date: string) => void
}

export function MoveInFilter({ value, onChange }: MoveInFilterProps): ReactElement {
  const { t } = useTranslation('explore')
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const today = getToday()
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <ListRow
          icon="calendar-outline"
          title={t('filters.moveInDate')}
          subtitle={value ? formatDate(value) : t('filters.anyDate')}
          trailing={value ? false : undefined}
          onPress={() => setIsPickerOpen(true)}
        />
      </View>
      {value !== '' && (
        <IconButton icon="close" label={t('filters.clearDate')} onPress={() => onChange('')} />
      )}
      {isPickerOpen && (
        <DatePickerSheet
          title={t('filters.moveInDate')}
          mode="date"
          value={value > today ? value : today}
          minimumDate={today}
          onConfirm={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  )
}
