import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'

import { clsx } from 'clsx'

import { colors } from '@/constants/theme'
import { playSelectionHaptic } from '@/lib/haptics'

import { AppText } from './AppText'

const SELECTED_STYLE = { backgroundColor: colors.white, boxShadow: `0 1px 4px ${colors.primary}29` }

type SegmentedControlProps<Value> = {
  options: readonly { value: Value; label: string }[]
  value: Value
  onChange: (value: Value) => void
  className?: string
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  className
}: SegmentedControlProps<Value>): ReactElement {
  return (
    // The track is translucent, so that it shows on a white and on a `surface` background.
    <View
      role="radiogroup"
      className={clsx('flex-row rounded-[14px] bg-primary/[0.06] p-1', className)}>
      {options.map((option) => (
        <Pressable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          hitSlop={{ top: 4, bottom: 4 }}
          onPress={() => {
            playSelectionHaptic()
            onChange(option.value)
          }}
          style={option.value === value && SELECTED_STYLE}
          className="min-h-9 flex-1 items-center justify-center rounded-[11px] px-1.5 active:opacity-70">
          <AppText
            variant="label"
            color={option.value === value ? 'primary' : 'muted'}
            className="text-center">
            {option.label}
          </AppText>
        </Pressable>
      ))}
    </View>
  )
}
