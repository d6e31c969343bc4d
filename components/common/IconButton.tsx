import type { ReactElement } from 'react'
import { Pressable } from 'react-native'

import { clsx } from 'clsx'

import type { IconName } from '@/constants/icons'
import { floatingShadow, type ColorName } from '@/constants/theme'

import { CountBadge } from './CountBadge'
import { Icon } from './Icon'

const BACKGROUND_CLASSES = {
  surface: 'bg-surface',
  primary: 'bg-primary',
  floating: 'bg-white',
  plain: 'bg-transparent'
}

type IconButtonProps = {
  icon: IconName
  /** Read by screen readers. */
  label: string
  onPress: () => void
  variant?: keyof typeof BACKGROUND_CLASSES
  color?: ColorName
  badgeCount?: number
  isDisabled?: boolean
  className?: string
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  color = variant === 'primary' ? 'white' : 'primary',
  badgeCount = 0,
  isDisabled = false,
  className
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={variant === 'floating' && floatingShadow}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full active:opacity-70',
        BACKGROUND_CLASSES[variant],
        isDisabled && 'opacity-40',
        className
      )}>
      <Icon name={icon} color={color} size={21} />
      <CountBadge
        count={badgeCount}
        variant={variant === 'primary' ? 'accent' : 'danger'}
        className="absolute -right-1 -top-1"
      />
    </Pressable>
  )
}
