import type { ReactElement } from 'react'
import { View } from 'react-native'

import { clsx } from 'clsx'

import type { IconName } from '@/constants/icons'
import { floatingShadow } from '@/constants/theme'
import { useIsShortWindow } from '@/hooks/common/useIsShortWindow'

import { AppText } from './AppText'
import { Button } from './Button'
import { Icon } from './Icon'
import { Logo } from './Logo'

const LAYOUTS = {
  regular: {
    paddingClass: 'py-8',
    markClass: 'h-36 w-36',
    badgeClass: 'bottom-1.5 right-0 h-[52px] w-[52px]',
    logoSize: 80,
    iconSize: 24
  },
  compact: {
    paddingClass: 'py-4',
    markClass: 'h-24 w-24',
    badgeClass: '-right-1 bottom-0 h-10 w-10',
    logoSize: 54,
    iconSize: 20
  }
}

export type EmptyStateProps = {
  icon: IconName
  title: string
  message: string
  action?: { label: string; onPress: () => void }
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  const layout = LAYOUTS[useIsShortWindow() ? 'compact' : 'regular']
  return (
    <View className={clsx('grow items-center justify-center gap-2 px-2', layout.paddingClass)}>
      <View
        className={clsx(
          'mb-3 items-center justify-center rounded-full bg-accentSoft',
          layout.markClass
        )}>
        <View style={{ transform: [{ rotate: '-6deg' }] }}>
          <Logo size={layout.logoSize} />
        </View>
        <View
          className={clsx(
            'absolute items-center justify-center rounded-full bg-white',
            layout.badgeClass
          )}
          style={floatingShadow}>
          <Icon name={icon} size={layout.iconSize} />
        </View>
      </View>
      <AppText role="heading" variant="heading" className="text-center">
        {title}
      </AppText>
      <AppText color="muted" className="text-center">
        {message}
      </AppText>
      {action && <Button {...action} className="mt-3 min-w-48" />}
    </View>
  )
}
