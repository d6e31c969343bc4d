import type { ReactElement } from 'react'
import { Text, type TextProps } from 'react-native'

import { clsx } from 'clsx'

import { colors, fontFamilies, MAX_FONT_SCALE, type ColorName } from '@/constants/theme'

type Weight = keyof typeof fontFamilies

const VARIANTS = {
  amount: { sizeClass: 'text-amount tracking-[-0.7px]', weight: 'extrabold' },
  title: { sizeClass: 'text-title tracking-[-0.5px]', weight: 'extrabold' },
  heading: { sizeClass: 'text-heading tracking-[-0.3px]', weight: 'extrabold' },
  subheading: { sizeClass: 'text-subheading', weight: 'bold' },
  body: { sizeClass: 'text-body', weight: 'medium' },
  bodyBold: { sizeClass: 'text-body', weight: 'bold' },
  label: { sizeClass: 'text-label', weight: 'bold' },
  detail: { sizeClass: 'text-label', weight: 'medium' },
  caption: { sizeClass: 'text-caption', weight: 'medium' },
  micro: { sizeClass: 'text-micro', weight: 'medium' }
} satisfies Record<string, { sizeClass: string; weight: Weight }>

type AppTextProps = TextProps & {
  variant?: keyof typeof VARIANTS
  color?: ColorName
  weight?: Weight
}

/** `className` is for layout; size, weight and colour come from the props. */
export function AppText({
  variant = 'body',
  color = 'primary',
  weight = VARIANTS[variant].weight,
  className,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      className={clsx(VARIANTS[variant].sizeClass, className)}
      style={[{ color: colors[color], fontFamily: fontFamilies[weight] }, style]}
    />
  )
}
