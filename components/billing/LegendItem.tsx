import type { ReactElement } from 'react'
import { View } from 'react-native'

import { AppText } from '@/components/common/AppText'
import { colors, type ColorName } from '@/constants/theme'

type LegendItemProps = { label: string; dotColor: ColorName; isOnDark?: boolean }

export function LegendItem({ label, dotColor, isOnDark = false }: LegendItemProps): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <View className="h-2 w-2 rounded-full" style={{ backgroundColor: colors[dotColor] }} />
      <AppText
        variant={isOnDark ? 'detail' : 'caption'}
        color={isOnDark ? 'white' : 'muted'}
        className="shrink">
        {label}
      </AppText>
    </View>
  )
}
