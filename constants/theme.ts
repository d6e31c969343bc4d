import type { ViewStyle } from 'react-native'

import tokens from './tokens.json'

export const { colors, fontFamilies } = tokens

export type ColorName = keyof typeof colors

/** The meaning of a badge, tile or notice; it selects a soft background and a text colour. */
export type Tone = 'neutral' | 'success' | 'warning' | 'danger' | 'info' | 'violet'

export const TONE_COLORS: Record<Tone, { background: ColorName; foreground: ColorName }> = {
  neutral: { background: 'surface', foreground: 'primary' },
  success: { background: 'successSoft', foreground: 'success' },
  warning: { background: 'warningSoft', foreground: 'warning' },
  danger: { background: 'dangerSoft', foreground: 'danger' },
  info: { background: 'infoSoft', foreground: 'info' },
  violet: { background: 'violetSoft', foreground: 'violet' }
}

/** For anything that floats above other content. */
export const floatingShadow: ViewStyle = { boxShadow: `0 4px 16px ${colors.primary}24` }

export const SCREEN_GUTTER = 20
export const MAX_FONT_SCALE = 1.5
