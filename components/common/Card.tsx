import type { ReactElement, ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import { clsx } from 'clsx'

const VARIANT_CLASSES = {
  outlined: 'border border-border bg-white',
  surface: 'bg-surface',
  dark: 'bg-primary',
  white: 'bg-white'
}

type CardProps = {
  children: ReactNode
  variant?: keyof typeof VARIANT_CLASSES
  /** A pressable card must not contain another control. */
  onPress?: () => void
  className?: string
}

export function Card({
  children,
  variant = 'outlined',
  onPress,
  className
}: CardProps): ReactElement {
  const cardClass = clsx('rounded-card p-4', VARIANT_CLASSES[variant], className)
  if (!onPress) return <View className={cardClass}>{children}</View>
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={clsx(cardClass, 'active:opacity-70')}>
      {children}
    </Pressable>
  )
}
