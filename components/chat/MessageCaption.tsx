import type { ReactElement } from 'react'
import { View } from 'react-native'

import { clsx } from 'clsx'

import { AppText } from '@/components/common/AppText'
import { Icon } from '@/components/common/Icon'
import type { IconName } from '@/constants/icons'
import type { ColorName } from '@/constants/theme'

type MessageCaptionProps = {
  text: string
  isOwnSide: boolean
  icon?: IconName
  iconColor?: ColorName
  color?: ColorName
}

export function MessageCaption({
  text,
  isOwnSide,
  icon,
  color = 'muted',
  iconColor = color
}: MessageCaptionProps): ReactElement {
  return (
    <View
      className={clsx('max-w-[90%] flex-row gap-1 pb-1.5', isOwnSide ? 'self-end' : 'self-start')}>
      {icon && <Icon name={icon} size={14} color={iconColor} />}
      <AppText variant="caption" color={color} numberOfLines={2} className="shrink">
        {text}
      </AppText>
    </View>
  )
}
