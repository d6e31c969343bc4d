import type { ReactElement } from 'react'
import { View } from 'react-native'

import { clsx } from 'clsx'

import { colors, type ColorName } from '@/constants/theme'

type ProgressBarProps = {
  /** From 0 to 1. State it in text nearby too, since screen readers skip the bar. */
  fraction: number
  color?: ColorName
  className?: string
}

export function ProgressBar({
  fraction,
  color = 'success',
  className
}: ProgressBarProps): ReactElement {
  const percent = Math.min(Math.max(fraction, 0), 1) * 100
  return (
    <View aria-hidden className={clsx('h-1.5 overflow-hidden rounded-full bg-border', className)}>
      <View
        className="h-full rounded-full"
        style={{ width: `${percent}%`, backgroundColor: colors[color] }}
      />
    </View>
  )
}
