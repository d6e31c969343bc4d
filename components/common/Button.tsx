import type { ReactElement } from 'react'
import { ActivityIndicator, Pressable } from 'react-native'

import { clsx } from 'clsx'

import type { IconName } from '@/constants/icons'
import { colors, type ColorName } from '@/constants/theme'

import { AppText } from './AppText'
import { Icon } from './Icon'

const VARIANTS = {
  primary: { backgroundClass: 'bg-primary', color: 'white' },
  secondary: { backgroundClass: 'bg-surface', color: 'primary' },
  accent: { backgroundClass: 'bg-accent', color: 'primary' },
  white: { backgroundClass: 'bg-white', color: 'primary' },
  onDark: { backgroundClass: 'bg-primarySoft', color: 'white' },
  danger: { backgroundClass: 'bg-danger', color: 'white' },
  dangerSoft: { backgroundClass: 'bg-dangerSoft', color: 'danger' },
  text: { backgroundClass: 'bg-transparent', color: 'primary' }
} satisfies Record<string, { backgroundClass: string; color: ColorName }>

type ButtonProps = {
  label: string
  onPress: () => void
  variant?: keyof typeof VARIANTS
  size?: 'regular' | 'small'
  icon?: IconName
  isBusy?: boolean
  isDisabled?: boolean
  className?: string
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy = false,
  isDisabled = false,
  className
}: ButtonProps): ReactElement {
  const { backgroundClass, color } = VARIANTS[variant]
  const isSmall = size === 'small'
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-2 py-1 active:opacity-70',
        isSmall ? 'min-h-11 rounded-[14px] px-3.5' : 'min-h-[52px] rounded-control px-4',
        backgroundClass,
        isDisabled && 'opacity-40',
        className
      )}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} color={color} size={isSmall ? 17 : 20} />}
      <AppText
        variant={isSmall ? 'label' : 'bodyBold'}
        color={color}
        className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  )
}
