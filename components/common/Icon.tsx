import type { ReactElement } from 'react'

import Ionicons from '@expo/vector-icons/Ionicons'

import type { IconName } from '@/constants/icons'
import { colors, type ColorName } from '@/constants/theme'

type IconProps = { name: IconName; size?: number; color?: ColorName }

export function Icon({ name, size = 20, color = 'primary' }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />
}
