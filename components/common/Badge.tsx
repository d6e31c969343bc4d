import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { IconName } from '@/constants/icons'
import { colors, TONE_COLORS, type Tone } from '@/constants/theme'

import { AppText } from './AppText'
import { Icon } from './Icon'

type BadgeProps = {
  label: string
  tone?: Tone
  icon?: IconName
  /** Uses a white background, for a badge on a photo. */
  isOnPhoto?: boolean
}

/** Stretches in a column; put it in a `flex-row` or an `items-start` parent. */
export function Badge({
  label,
  tone = 'neutral',
  icon,
  isOnPhoto = false
}: BadgeProps): ReactElement {
  const { background, foreground } = TONE_COLORS[tone]
  return (
    <View
      className="max-w-full flex-row items-center gap-1 rounded-control px-2.5 py-1"
      style={{ backgroundColor: colors[isOnPhoto ? 'white' : background] }}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <AppText
        variant="caption"
        weight="bold"
        color={isOnPhoto ? 'primary' : foreground}
        numberOfLines={2}
        className="shrink">
        {label}
      </AppText>
    </View>
  )
}
