import type { ReactElement } from 'react'
import { Pressable } from 'react-native'

import { clsx } from 'clsx'

import type { IconName } from '@/constants/icons'
import { playSelectionHaptic } from '@/lib/haptics'

import { AppText } from './AppText'
import { Icon } from './Icon'

type ChipProps = {
  label: string
  onPress: () => void
  /** When given, the chip is a checkbox; otherwise it is a button. */
  isSelected?: boolean
  icon?: IconName
}

export function Chip({ label, onPress, isSelected, icon }: ChipProps): ReactElement {
  const color = isSelected ? 'white' : 'primary'
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={label}
      hitSlop={3}
      onPress={() => {
        playSelectionHaptic()
        onPress()
      }}
      className={clsx(
        'min-h-[38px] max-w-full flex-row items-center gap-1.5 rounded-full border px-3.5 active:opacity-70',
        isSelected ? 'border-primary bg-primary' : 'border-border bg-white'
      )}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="label" color={color} numberOfLines={1} className="shrink">
        {label}
      </AppText>
    </Pressable>
  )
}
