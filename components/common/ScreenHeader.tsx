import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { useAppNavigation } from '@/hooks/common/useAppNavigation'

import { AppText } from './AppText'
import { IconButton } from './IconButton'

type ScreenHeaderProps = {
  title?: string
  /** `close` is for screens opened with TASK_SCREEN_OPTIONS. */
  leading?: 'back' | 'close'
  onLeadingPress?: () => void
  trailing?: ReactNode
}

export function ScreenHeader({
  title,
  leading = 'back',
  onLeadingPress,
  trailing
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  return (
    <View className="flex-row items-center gap-2 px-5 py-2">
      <IconButton
        icon={leading === 'back' ? 'chevron-back' : 'close'}
        label={t(`actions.${leading}`)}
        onPress={onLeadingPress ?? navigation.goBack}
      />
      <View className="flex-1">
        {title ? (
          <AppText role="heading" variant="subheading" numberOfLines={2} className="text-center">
            {title}
          </AppText>
        ) : null}
      </View>
      <View className="min-w-11 flex-row items-center justify-end gap-2">{trailing}</View>
    </View>
  )
}
