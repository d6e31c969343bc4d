import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'

import type { IconName } from '@/constants/icons'
import { colors, TONE_COLORS, type Tone } from '@/constants/theme'

import { AppText } from './AppText'
import { Icon } from './Icon'

type NoticeProps = {
  message: string
  title?: string
  tone?: Tone
  icon?: IconName
  action?: { label: string; onPress: () => void }
}

export function Notice({
  message,
  title,
  tone = 'warning',
  icon = 'information-circle',
  action
}: NoticeProps): ReactElement {
  const { background, foreground } = TONE_COLORS[tone]
  return (
    <View
      className="flex-row items-center gap-3 rounded-control p-3.5"
      style={{ backgroundColor: colors[background] }}>
      <Icon name={icon} color={foreground} />
      <View className="flex-1">
        {title ? (
          <AppText variant="label" color={foreground}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="detail" color={foreground}>
          {message}
        </AppText>
      </View>
      {action && (
        <Pressable
          role="button"
          hitSlop={13}
          onPress={() => action.onPress()}
          className="max-w-[35%] active:opacity-70">
          <AppText variant="label" color={foreground} className="text-right underline">
            {action.label}
          </AppText>
        </Pressable>
      )}
    </View>
  )
}
