import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { IconName } from '@/constants/icons'
import { colors, TONE_COLORS, type Tone } from '@/constants/theme'

import { Icon } from './Icon'

type IconTileProps = { icon: IconName; tone?: Tone; size?: number }

export function IconTile({ icon, tone = 'neutral', size = 44 }: IconTileProps): ReactElement {
  const { background, foreground } = TONE_COLORS[tone]
  return (
    <View
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.32,
        backgroundColor: colors[background]
      }}>
      <Icon name={icon} color={foreground} size={Math.round(size * 0.46)} />
    </View>
  )
}
