import type { ReactElement } from 'react'
import { Pressable } from 'react-native'

import { clsx } from 'clsx'

import { AppText } from '@/components/common/AppText'
import type { ColorName } from '@/constants/theme'

const VARIANTS = {
  own: { surfaceClass: 'self-end rounded-br-md bg-primary', color: 'white' },
  incoming: { surfaceClass: 'self-start rounded-bl-md bg-surface', color: 'primary' },
  incomingOnSurface: { surfaceClass: 'self-start rounded-bl-md bg-white', color: 'primary' },
  sending: { surfaceClass: 'self-end rounded-br-md bg-muted', color: 'white' },
  failed: { surfaceClass: 'self-end rounded-br-md bg-dangerSoft', color: 'primary' }
} satisfies Record<string, { surfaceClass: string; color: ColorName }>

type SpeechBalloonProps = {
  text: string
  variant: keyof typeof VARIANTS
  /** Opens the message's menu. */
  onPress?: () => void
  onLongPress?: () => void
}

export function SpeechBalloon({
  text,
  variant,
  onPress,
  onLongPress = onPress
}: SpeechBalloonProps): ReactElement {
  const { surfaceClass, color } = VARIANTS[variant]
  return (
    <Pressable
      onPress={onPress}
      onLongPress={onLongPress}
      accessibilityActions={onLongPress && [{ name: 'longpress' }]}
      onAccessibilityAction={onLongPress}
      className={clsx('max-w-[82%] rounded-card px-3.5 py-2.5 active:opacity-80', surfaceClass)}>
      <AppText color={color}>{text}</AppText>
    </Pressable>
  )
}
