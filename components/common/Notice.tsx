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
      {/* The action wraps below the text when a narrow screen has no space for both. */}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1.5">
        <View className="shrink grow basis-44">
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
            className="max-w-full active:opacity-70">
            <AppText variant="label" color={foreground} className="underline">
              {action.label}
            </AppText>
          </Pressable>
        )}
      </View>
    </View>
  )
}
