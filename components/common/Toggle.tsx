import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'

import { clsx } from 'clsx'

import { playSelectionHaptic } from '@/lib/haptics'

export type ToggleProps = {
  /** Read by screen readers. */
  label: string
  value: boolean
  onChange: (value: boolean) => void
  isDisabled?: boolean
}

export function Toggle({ label, value, onChange, isDisabled = false }: ToggleProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      hitSlop={8}
      onPress={() => {
        playSelectionHaptic()
        onChange(!value)
      }}
      className={clsx(
        'h-[30px] w-[50px] justify-center rounded-full px-[3px] active:opacity-70',
        value ? 'items-end bg-success' : 'items-start bg-inputBorder',
        isDisabled && 'opacity-40'
      )}>
      <View className="h-6 w-6 rounded-full bg-white" />
    </Pressable>
  )
}
