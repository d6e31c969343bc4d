import type { ReactElement } from 'react'

import Svg, { Circle, Path } from 'react-native-svg'

import { colors } from '@/constants/theme'

type LogoProps = { size: number }

export function Logo({ size }: LogoProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64">
      <Path
        d="M27.5 7.6a7 7 0 0 1 9 0l18 15.2a7 7 0 0 1 2.5 5.3V51a7 7 0 0 1-7 7H14a7 7 0 0 1-7-7V28.1a7 7 0 0 1 2.5-5.3z"
        fill={colors.accent}
      />
      <Path d="M23 58V39a9 9 0 0 1 18 0v19z" fill={colors.primary} />
      <Circle cx={36} cy={45} r={1.7} fill={colors.accent} />
    </Svg>
  )
}
