import type { ComponentType, ReactElement, ReactNode } from 'react'

import { PortalProvider } from '@gorhom/portal'
import { DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'

import { SheetUnderlay } from '@/components/common/SheetUnderlay'
import { colors } from '@/constants/theme'
import type { Flow } from '@/lib/navigation/flow'
import { navigationRef } from '@/lib/navigation/navigationRef'
import type { StackParams } from '@/lib/navigation/routes'

const Stack = createNativeStackNavigator()
const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.white } }

type FlowStackProps = {
  screens: Flow['screens']
  initialRouteNames: (keyof StackParams)[]
  /** Rendered inside the navigation container, beside the stack. */
  children?: ReactNode
}

export function FlowStack({ screens, initialRouteNames, children }: FlowStackProps): ReactElement {
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      documentTitle={{ enabled: false }}
      initialState={{ routes: initialRouteNames.map((name) => ({ name })) }}>
      <PortalProvider>
        <SheetUnderlay>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {Object.entries(screens).map(([name, { component, options }]) => (
              <Stack.Screen
                key={name}
                name={name}
                component={component as ComponentType}
                options={options}
                // A link to another record opens a new screen instead of reusing the current one.
                getId={({ params }) => (name === 'Tabs' ? undefined : JSON.stringify(params))}
              />
            ))}
          </Stack.Navigator>
        </SheetUnderlay>
        {children}
      </PortalProvider>
    </NavigationContainer>
  )
}
