import { useEffect, useEffectEvent } from 'react'
import { BackHandler } from 'react-native'

import { useIsScreenFocused } from './useIsScreenFocused'

/**
 * Handles Android's back button while the screen is focused and `isEnabled`. The latest subscriber
 * wins, so a re-render does not subscribe again and overtake a sheet that opened since.
 */
export function useHardwareBack(onPress: () => void, isEnabled = true): void {
  const handlePress = useEffectEvent(onPress)
  const isActive = useIsScreenFocused() && isEnabled
  useEffect(() => {
    if (!isActive) return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress()
      return true
    })
    return () => subscription.remove()
  }, [isActive])
}
