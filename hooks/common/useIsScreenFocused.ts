import { useCallback, useContext, useSyncExternalStore } from 'react'

import { NavigationContext } from '@react-navigation/native'

/** Like React Navigation's `useIsFocused`, and true for a component outside any screen. */
export function useIsScreenFocused(): boolean {
  const navigation = useContext(NavigationContext)
  const subscribe = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation?.addListener('focus', onChange)
      const removeBlurListener = navigation?.addListener('blur', onChange)
      return () => {
        removeFocusListener?.()
        removeBlurListener?.()
      }
    },
    [navigation]
  )
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true)
}
