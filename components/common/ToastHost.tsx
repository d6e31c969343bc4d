import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useKeyboardState } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfig } from 'react-native-toast-message'

import type { IconName } from '@/constants/icons'
import { floatingShadow, type Tone } from '@/constants/theme'

import { ListRow } from './ListRow'

// Clears the tab bar and a screen's footer button.
const BOTTOM_CLEARANCE = 84

function createRenderer(icon: IconName, tone: Tone): ToastConfig[string] {
  return function renderToast({ text1 = '', text2, isVisible }) {
    if (!isVisible) return null
    return (
      <View className="w-full px-5">
        <View role="alert" className="rounded-card bg-white px-3 py-0.5" style={floatingShadow}>
          <ListRow title={text1} subtitle={text2} icon={icon} tone={tone} />
        </View>
      </View>
    )
  }
}

const TOAST_CONFIG: ToastConfig = {
  success: createRenderer('checkmark', 'success'),
  error: createRenderer('alert-circle-outline', 'danger'),
  offline: createRenderer('cloud-offline-outline', 'warning')
}

export function ToastHost(): ReactElement {
  const { bottom } = useSafeAreaInsets()
  // The library's own keyboard avoidance works only on iOS.
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0))
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      avoidKeyboard={false}
      bottomOffset={Math.max(bottom, keyboardHeight) + BOTTOM_CLEARANCE}
      visibilityTime={3500}
    />
  )
}
