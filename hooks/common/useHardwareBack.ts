import { useEffect, useEffectEvent } from 'react'
import { BackHandler } from 'react-native'

/**
 * Handles Android's back button while the component is mounted. The latest subscriber wins, so
 * subscribing only once keeps a re-rendered component from overtaking one that opened after it.
 */
export function useHardwareBack(onPress: () => void): void {
  const handlePress = useEffectEvent(onPress)
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress()
      return true
    })
    return () => subscription.remove()
  }, [])
}
