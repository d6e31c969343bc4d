import { useContext, type ReactElement } from 'react'

import { Portal } from '@gorhom/portal'
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native'

import { useIsScreenFocused } from '@/hooks/common/useIsScreenFocused'

import { SheetPanel, type SheetProps } from './SheetPanel'

/**
 * A bottom sheet that is open while it is mounted and its screen is focused. It renders through
 * a portal, so its content sees the app's providers and the screen's navigation, but no other
 * context of the screen.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  const navigation = useContext(NavigationContext)
  const route = useContext(NavigationRouteContext)
  if (!useIsScreenFocused()) return null
  return (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <SheetPanel {...props} />
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  )
}
