import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { useSafeAreaInsets } from 'react-native-safe-area-context'

type ScreenFooterProps = { children: ReactNode }

export function ScreenFooter({ children }: ScreenFooterProps): ReactElement {
  const { bottom } = useSafeAreaInsets()
  return (
    <View
      className="gap-2 border-t border-border bg-white px-5 pt-3"
      style={{ paddingBottom: bottom + 12 }}>
      {children}
    </View>
  )
}
