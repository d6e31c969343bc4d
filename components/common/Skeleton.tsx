import { useEffect, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming
} from 'react-native-reanimated'

const ROW = (
  <View className="flex-row items-center gap-3">
    <View className="h-12 w-12 rounded-control bg-surface" />
    <View className="flex-1 gap-2">
      <View className="h-4 w-3/5 rounded-full bg-surface" />
      <View className="h-3 w-4/5 rounded-full bg-surface" />
    </View>
  </View>
)

const SHAPES = {
  rows: { element: ROW, count: 7 },
  cards: { element: <View className="h-28 rounded-card bg-surface" />, count: 4 },
  photos: {
    element: (
      <View className="gap-2.5">
        <View className="aspect-[3/2] w-full rounded-photo bg-surface" />
        <View className="h-4 w-3/5 rounded-full bg-surface" />
        <View className="h-3 w-4/5 rounded-full bg-surface" />
        <View className="h-3 w-2/5 rounded-full bg-surface" />
      </View>
    ),
    count: 2
  },
  detail: {
    element: (
      <View className="gap-5">
        <View className="h-44 rounded-card bg-surface" />
        {ROW}
        {ROW}
        {ROW}
      </View>
    ),
    count: 1
  }
} satisfies Record<string, { element: ReactNode; count: number }>

export type SkeletonShape = keyof typeof SHAPES

type SkeletonProps = { shape: SkeletonShape }

export function Skeleton({ shape }: SkeletonProps): ReactElement {
  const { t } = useTranslation()
  const opacity = useSharedValue(1)
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity])

  const { element, count } = SHAPES[shape]
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[{ gap: 20, paddingTop: 8 }, pulseStyle]}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index}>{element}</View>
      ))}
    </Animated.View>
  )
}
