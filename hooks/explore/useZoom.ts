import { useEffect } from 'react'
import type { ViewStyle } from 'react-native'

import { Gesture, type ComposedGesture } from 'react-native-gesture-handler'
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
  type AnimatedStyle
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { clampScale, getFocusedOffset, getMaxOffset, type Size } from '@/utils/zoom'

const DOUBLE_TAP_SCALE = 2.5
/** A pinch that ends below this scale returns to the whole photo. */
const MIN_LASTING_SCALE = 1.1
const MAX_TAP_DISTANCE = 16

export type ZoomControl = {
  /** Setting it to false zooms out. */
  isZoomed: boolean
  onZoomChange: (isZoomed: boolean) => void
}

/** Pinch, double tap and pan for `content` that is centred in `frame`. */
export function useZoom(
  content: Size,
  frame: Size,
  { isZoomed, onZoomChange }: ZoomControl
): { gesture: ComposedGesture; style: AnimatedStyle<ViewStyle> } {
  const scale = useSharedValue(1)
  const offsetX = useSharedValue(0)
  const offsetY = useSharedValue(0)

  useEffect(() => {
    if (isZoomed) return
    scale.set(withTiming(1))
    offsetX.set(withTiming(0))
    offsetY.set(withTiming(0))
  }, [isZoomed, scale, offsetX, offsetY])

  function getLimits(atScale: number): Record<'x' | 'y', [number, number]> {
    'worklet'
    const x = getMaxOffset(content.width, frame.width, atScale)
    const y = getMaxOffset(content.height, frame.height, atScale)
    return { x: [-x, x], y: [-y, y] }
  }

  function getOffsetsAround(focusX: number, focusY: number, newScale: number) {
    'worklet'
    const ratio = newScale / scale.get()
    const limits = getLimits(newScale)
    return {
      x: clamp(getFocusedOffset(offsetX.get(), focusX - frame.width / 2, ratio), ...limits.x),
      y: clamp(getFocusedOffset(offsetY.get(), focusY - frame.height / 2, ratio), ...limits.y)
    }
  }

  function animateZoom(focusX: number, focusY: number, newScale: number): void {
    'worklet'
    const { x, y } = getOffsetsAround(focusX, focusY, newScale)
    offsetX.set(withTiming(x))
    offsetY.set(withTiming(y))
    scale.set(withTiming(newScale))
    scheduleOnRN(onZoomChange, newScale > 1)
  }

  const pinch = Gesture.Pinch()
    .onChange(({ focalX, focalY, scaleChange }) => {
      const newScale = clampScale(scale.get() * scaleChange)
      const { x, y } = getOffsetsAround(focalX, focalY, newScale)
      offsetX.set(x)
      offsetY.set(y)
      scale.set(newScale)
    })
    .onEnd(() => {
      if (scale.get() < MIN_LASTING_SCALE) animateZoom(0, 0, 1)
      else scheduleOnRN(onZoomChange, true)
    })

  // While it is disabled, drags reach the pager around the photo.
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const limits = getLimits(scale.get())
      offsetX.set(clamp(offsetX.get() + changeX, ...limits.x))
      offsetY.set(clamp(offsetY.get() + changeY, ...limits.y))
    })
    .onEnd(({ velocityX, velocityY }) => {
      // Momentum would replace the animation that returns to the whole photo.
      if (scale.get() < MIN_LASTING_SCALE) return
      const limits = getLimits(scale.get())
      offsetX.set(withDecay({ velocity: velocityX, clamp: limits.x }))
      offsetY.set(withDecay({ velocity: velocityY, clamp: limits.y }))
    })

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onEnd(({ x, y }) => animateZoom(x, y, isZoomed ? 1 : DOUBLE_TAP_SCALE))

  const style = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() }
    ]
  }))

  return { gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)), style }
}
