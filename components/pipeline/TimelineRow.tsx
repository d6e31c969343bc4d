import type { ReactElement } from 'react'

import { View } from 'react-native'

import { clsx } from 'clsx'

import { AppText } from '@/components/common/AppText'
import { Icon } from '@/components/common/Icon'
import type { IconName } from '@/constants/icons'
import type { ColorName } from '@/constants/theme'

const MARKERS = {
  done: { name: 'checkmark-circle', color: 'success' },
  current: { name: 'radio-button-on', color: 'primary' },
  upcoming: { name: 'ellipse-outline', color: 'inputBorder' },
  stopped: { name: 'close-circle', color: 'danger' },
  reversed: { name: 'arrow-back-circle', color: 'muted' }
} satisfies Record<string, { name: IconName; color: ColorName }>

type TimelineRowProps = {
  marker: keyof typeof MARKERS
  title: string
  detail?: string
  time?: string
  isLast: boolean
}

export function TimelineRow({
  marker,
  title,
  detail,
  time,
  isLast
}: TimelineRowProps): ReactElement {
  const isUpcoming = marker === 'upcoming'
  return (
    <View accessible className="flex-row gap-3">
      <View className="items-center">
        <Icon {...MARKERS[marker]} size={22} />
        {!isLast && <View className="w-0.5 flex-1 rounded-full bg-border" />}
      </View>
      <View className={clsx('flex-1', !isLast && 'pb-4')}>
        <View className="flex-row items-baseline gap-3">
          <AppText
            variant={isUpcoming ? 'body' : 'bodyBold'}
            color={isUpcoming ? 'muted' : 'primary'}
            className="flex-1">
            {title}
          </AppText>
          {time ? (
            <AppText variant="caption" color="muted">
              {time}
            </AppText>
          ) : null}
        </View>
        {detail ? (
          <AppText variant="detail" color="muted">
            {detail}
          </AppText>
        ) : null}
      </View>
    </View>
  )
}
