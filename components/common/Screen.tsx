import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { clsx } from 'clsx'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

type ScreenProps = { children: ReactNode; background?: 'white' | 'surface' }

/** The root of a screen: a column that starts below the status bar. */
export function Screen({ children, background = 'white' }: ScreenProps): ReactElement {
  const { top } = useSafeAreaInsets()
  return (
    <View
      className={clsx('flex-1', background === 'white' ? 'bg-white' : 'bg-surface')}
      style={{ paddingTop: top }}>
      {children}
    </View>
  )
}
