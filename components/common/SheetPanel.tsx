import { useEffect, type ReactElement, type ReactNode } from 'react'
import {
  Keyboard,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View
} from 'react-native'

import { useTranslation } from 'react-i18next'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import Animated, {
  FadeIn,
  useAnimatedStyle,
  useSharedValue,
  withTiming
} from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { scheduleOnRN } from 'react-native-worklets'

import { useHardwareBack } from '@/hooks/common/useHardwareBack'
import { hideToast } from '@/lib/feedback'
import { registerOpenSheet } from '@/lib/stores/openSheets'

import { AppText } from './AppText'
import { IconButton } from './IconButton'
import { ScreenFooter } from './ScreenFooter'

const DISMISS_DISTANCE = 90
const DISMISS_VELOCITY = 900
const SLIDE_DURATION_MS = 240

export type SheetProps = {
  title: string
  subtitle?: string
  onClose: () => void
  children?: ReactNode
  footer?: ReactNode
  /** Fills the screen's height and leaves scrolling to the content, for a list. */
  isFullHeight?: boolean
}

export function SheetPanel({
  title,
  subtitle,
  onClose,
  children,
  footer,
  isFullHeight = false
}: SheetProps): ReactElement {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  // An `entering` animation would end at the position measured before the keyboard moved.
  const offset = useSharedValue(useWindowDimensions().height)
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }))
  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(onClose)
      offset.set(withTiming(0))
    })

  useEffect(() => {
    if (!isFullHeight) Keyboard.dismiss()
  }, [isFullHeight])

  useEffect(() => offset.set(withTiming(0, { duration: SLIDE_DURATION_MS })), [offset])
  useEffect(() => registerOpenSheet(), [])
  // An earlier toast would cover the sheet's actions.
  useEffect(hideToast, [])
  useHardwareBack(onClose)

  const panelStyle = { flexShrink: 1, flexGrow: Number(isFullHeight) }
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      className="absolute inset-0">
      <Animated.View entering={FadeIn.duration(180)} style={StyleSheet.absoluteFill}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          className="flex-1 bg-primary/60"
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        keyboardVerticalOffset={-insets.bottom}
        style={{ flex: 1, justifyContent: 'flex-end', paddingTop: insets.top + 12 }}>
        <Animated.View style={[panelStyle, offsetStyle]}>
          <View className="shrink grow rounded-t-sheet bg-white">
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} className="gap-1.5 px-5 pb-2 pt-2">
                <View className="h-[5px] w-10 self-center rounded-full bg-border" />
                <View className="flex-row items-center gap-3">
                  <AppText role="heading" variant="heading" numberOfLines={3} className="flex-1">
                    {title}
                  </AppText>
                  <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
                </View>
                {subtitle ? <AppText color="muted">{subtitle}</AppText> : null}
              </View>
            </GestureDetector>
            {isFullHeight ? (
              <View className="flex-1">{children}</View>
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerClassName="gap-4 px-5 pb-4 pt-1">
                {children}
              </ScrollView>
            )}
            {footer ? (
              <ScreenFooter>{footer}</ScreenFooter>
            ) : (
              <View style={{ height: isFullHeight ? 0 : insets.bottom }} />
            )}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  )
}
