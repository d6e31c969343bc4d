import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'

import { clsx } from 'clsx'

import type { IconName } from '@/constants/icons'
import { playSelectionHaptic } from '@/lib/haptics'

import { AppText } from './AppText'
import { Icon } from './Icon'

// Above this, a word such as "Bedspace" is wider than a third of a small phone.
const MAX_LABEL_SCALE = 1.2

type OptionTilesProps<Value> = {
  options: readonly { value: Value; label: string; icon: IconName }[]
  value: Value | undefined
  onChange: (value: Value) => void
}

/** Two or three large choices side by side. */
export function OptionTiles<Value extends string>({
  options,
  value,
  onChange
}: OptionTilesProps<Value>): ReactElement {
  return (
    <View role="radiogroup" className="flex-row gap-2">
      {options.map((option) => (
        <Pressable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          aria-label={option.label}
          onPress={() => {
            playSelectionHaptic()
            onChange(option.value)
          }}
          className={clsx(
            'min-h-[74px] flex-1 items-center justify-center gap-1 rounded-control active:opacity-70',
            option.value === value
              ? 'border-2 border-primary bg-surface px-px py-[7px]'
              : 'border border-border px-0.5 py-2'
          )}>
          <Icon name={option.icon} size={22} />
          <AppText variant="label" maxFontSizeMultiplier={MAX_LABEL_SCALE} className="text-center">
            {option.label}
          </AppText>
        </Pressable>
      ))}
    </View>
  )
}
