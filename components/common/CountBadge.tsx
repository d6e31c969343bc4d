import type { ReactElement } from 'react'
import { View } from 'react-native'

import { clsx } from 'clsx'

import { AppText } from './AppText'

const BACKGROUND_CLASSES = { danger: 'bg-danger', primary: 'bg-primary', accent: 'bg-accent' }

type CountBadgeProps = {
  count: number
  variant?: keyof typeof BACKGROUND_CLASSES
  className?: string
}

export function CountBadge({
  count,
  variant = 'danger',
  className
}: CountBadgeProps): ReactElement | null {
  if (count === 0) return null
  return (
    <View
      className={clsx(
        'min-h-5 min-w-5 items-center justify-center rounded-full px-1.5',
        BACKGROUND_CLASSES[variant],
        className
      )}>
      <AppText
        variant="micro"
        weight="extrabold"
        numberOfLines={1}
        color={variant === 'accent' ? 'primary' : 'white'}>
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  )
}
