import type { ReactElement, ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'

import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'

const MAX_SCALE = 4

type PinchZoomViewProps = { children: ReactNode }

/** Magnifies a full-screen view around the fingers, and returns to its size when they lift. */
export function PinchZoomView({ children }: PinchZoomViewProps): ReactElement {
  const { width, height } = useWindowDimensions()
  const scale = useSharedValue(1)
  const focalOffset = useSharedValue({ x: 0, y: 0 })
  const pinchGesture = Gesture.Pinch()
    .onStart(({ focalX, focalY }) => {
      focalOffset.set({ x: focalX - width / 2, y: focalY - height / 2 })
    })
    .onUpdate((event) => scale.set(Math.min(Math.max(event.scale, 1), MAX_SCALE)))
    .onFinalize(() => scale.set(withTiming(1)))
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: focalOffset.get().x * (1 - scale.get()) },
      { translateY: focalOffset.get().y * (1 - scale.get()) },
      { scale: scale.get() }
    ]
  }))

  return (
    <GestureDetector gesture={pinchGesture} touchAction="pan-x">
      <View collapsable={false} className="flex-1 overflow-hidden">
        <Animated.View style={[{ flex: 1 }, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  )
}
