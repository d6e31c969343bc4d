import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { useDevice, type DatePickerProps } from '@/lib/device/DeviceServices'

import { Button } from './Button'
import { Sheet } from './Sheet'

type DatePickerSheetProps = Omit<DatePickerProps, 'onChange' | 'onDismiss'> & {
  title: string
  onConfirm: (value: string) => void
  onClose: () => void
}

export function DatePickerSheet({
  title,
  onConfirm,
  onClose,
  ...picker
}: DatePickerSheetProps): ReactElement {
  const { t } = useTranslation()
  const { DatePicker, isDatePickerDialog } = useDevice()
  const [value, setValue] = useState(picker.value)

  function confirmValue(chosenValue: string): void {
    onClose()
    onConfirm(chosenValue)
  }

  if (isDatePickerDialog)
    return <DatePicker {...picker} onChange={confirmValue} onDismiss={onClose} />
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('actions.done')} onPress={() => confirmValue(value)} />}>
      <View className="items-center">
        <DatePicker {...picker} value={value} onChange={setValue} onDismiss={onClose} />
      </View>
    </Sheet>
  )
}
