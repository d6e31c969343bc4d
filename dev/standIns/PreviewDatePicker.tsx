import type { ReactElement } from 'react'

import { colors, fontFamilies } from '@/constants/theme'
import type { DatePickerProps } from '@/lib/device/DeviceServices'

export function PreviewDatePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange
}: DatePickerProps): ReactElement {
  return (
    <input
      type={mode}
      aria-label={mode}
      data-testid="date-picker"
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        padding: 20,
        borderRadius: 16,
        background: colors.surface,
        font: `21px ${fontFamilies.bold}`
      }}
    />
  )
}
