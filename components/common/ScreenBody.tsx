import { useRef, useState, type ComponentRef, type ReactElement, type ReactNode } from 'react'

import { useScrollToTop } from '@react-navigation/native'
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { SCREEN_GUTTER } from '@/constants/theme'
import { useBottomInset } from '@/hooks/common/useBottomInset'

import { ScreenFooter } from './ScreenFooter'
import { useRefreshControl } from './useRefreshControl'

type ScreenBodyProps = {
  children: ReactNode
  /** Pinned to the bottom, and above the keyboard while it is open. */
  footer?: ReactNode
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>
}

/** A screen's scrolling content. It keeps the focused field above the keyboard and the footer. */
export function ScreenBody({ children, footer, onRefresh }: ScreenBodyProps): ReactElement {
  const { bottom } = useSafeAreaInsets()
  const bottomInset = useBottomInset()
  const [footerHeight, setFooterHeight] = useState(0)
  const refreshControl = useRefreshControl(onRefresh)
  const scrollView = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null)
  useScrollToTop(scrollView)
  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollView}
        bottomOffset={footerHeight + SCREEN_GUTTER}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        refreshControl={refreshControl}
        style={{ flex: 1 }}
        contentContainerStyle={{
          flexGrow: 1,
          gap: 16,
          paddingHorizontal: SCREEN_GUTTER,
          paddingTop: 8,
          paddingBottom: SCREEN_GUTTER + (footer ? 0 : bottomInset)
        }}>
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottom }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
          <ScreenFooter>{footer}</ScreenFooter>
        </KeyboardStickyView>
      ) : null}
    </>
  )
}
