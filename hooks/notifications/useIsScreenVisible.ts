import { useSyncExternalStore } from 'react'

import { focusManager } from '@tanstack/react-query'

import { useIsScreenFocused } from '@/hooks/common/useIsScreenFocused'

function subscribeToForeground(onChange: () => void): () => void {
  return focusManager.subscribe(onChange)
}

/** True while the screen is focused and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const isInForeground = useSyncExternalStore(subscribeToForeground, () => focusManager.isFocused())
  return useIsScreenFocused() && isInForeground
}
