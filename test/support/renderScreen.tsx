import type { ComponentType } from 'react'

import { PortalProvider } from '@gorhom/portal'
import { NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { onlineManager } from '@tanstack/react-query'
import { act, render } from '@testing-library/react-native'
import type { Socket } from 'socket.io-client'

import { AppProviders } from '@/app/root/AppProviders'
import { CurrentUserContext } from '@/hooks/account/useCurrentUser'
import { queryClient } from '@/lib/api/queryClient'
import type { Schema } from '@/lib/api/types'
import type { DeviceServices } from '@/lib/device/DeviceServices'
import { useDialogStore } from '@/lib/feedback'
import { SocketContext } from '@/lib/socket/SocketContext'
import { hydrateStores, resetUserStores } from '@/lib/stores/persistence'
import { useSessionStore } from '@/lib/stores/session'

import { createFakeDevice } from './fakeDevice'
import { FakeSocket } from './fakeSocket'
import { mockApi } from './mockApi'
import { renter } from './users'

const Stack = createNativeStackNavigator()

type RenderOptions = { params?: object; user?: Schema<'User'> | null; device?: DeviceServices }

type RenderedScreen = {
  device: DeviceServices
  socket: FakeSocket
  /** Called with `{ name, params }` for each screen that this one opens. */
  onNavigate: jest.Mock
}

beforeAll(hydrateStores)

afterEach(() => {
  queryClient.clear()
  mockApi.reset()
  resetUserStores()
  useDialogStore.setState({}, true)
  onlineManager.setOnline(true)
})

export function goOffline(): void {
  act(() => onlineManager.setOnline(false))
}

/** Renders one screen in the app's providers, above an empty screen that it can go back to. */
export async function renderScreen(
  component: ComponentType<never>,
  { params, user = renter, device = createFakeDevice() }: RenderOptions = {}
): Promise<RenderedScreen> {
  const socket = new FakeSocket()
  const onNavigate = jest.fn()
  useSessionStore.setState({ ...useSessionStore.getInitialState(), user, token: user && 'token' })

  render(
    <AppProviders device={device}>
      <CurrentUserContext value={user}>
        <SocketContext value={socket as unknown as Socket}>
          <NavigationContainer
            initialState={{ index: 1, routes: [{ name: 'Previous' }, { name: 'Subject', params }] }}
            onUnhandledAction={({ payload }) => onNavigate(payload)}>
            <PortalProvider>
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Previous">{() => null}</Stack.Screen>
                <Stack.Screen name="Subject" component={component as ComponentType} />
              </Stack.Navigator>
            </PortalProvider>
          </NavigationContainer>
        </SocketContext>
      </CurrentUserContext>
    </AppProviders>
  )
  await act(async () => {})
  return { device, socket, onNavigate }
}
