import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { IconName } from '@/constants/icons'
import { floatingShadow } from '@/constants/theme'

import { AppText } from './AppText'
import { Button } from './Button'
import { Icon } from './Icon'
import { Logo } from './Logo'

export type EmptyStateProps = {
  icon: IconName
  title: string
  message: string
  action?: { label: string; onPress: () => void }
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-2 py-8">
      <View className="mb-3 h-36 w-36 items-center justify-center rounded-full bg-accentSoft">
        <View className="-rotate-6">
          <Logo size={80} />
        </View>
        <View
          className="absolute bottom-1.5 right-0 h-[52px] w-[52px] items-center justify-center rounded-full bg-white"
          style={floatingShadow}>
          <Icon name={icon} size={24} />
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
