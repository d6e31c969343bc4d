import { useEffect, type ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming
} from 'react-native-reanimated'

import { SKELETON_BLOCKS, type SkeletonShape } from './skeletonBlocks'

type SkeletonProps = { shape: SkeletonShape }

export function Skeleton({ shape }: SkeletonProps): ReactElement {
  const { t } = useTranslation()
  const opacity = useSharedValue(1)
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity])

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[{ gap: 16, paddingTop: 8 }, pulseStyle]}>
      {SKELETON_BLOCKS[shape].map((block, index) => (
        <View key={index}>{block}</View>
      ))}
    </Animated.View>
  )
}
