import { useContext } from 'react'

import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

/** Returns the height that the floating tab bar, or else the home indicator, covers. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets()
  return useContext(BottomTabBarHeightContext) ?? bottom
}
