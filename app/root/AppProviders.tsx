import type { ReactElement, ReactNode } from 'react'

import { QueryClientProvider } from '@tanstack/react-query'
import { StatusBar } from 'expo-status-bar'
import { I18nextProvider } from 'react-i18next'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import { DialogHost } from '@/components/common/DialogHost'
import { ToastHost } from '@/components/common/ToastHost'
import { queryClient } from '@/lib/api/queryClient'
import { DeviceContext, type DeviceServices } from '@/lib/device/DeviceServices'
import { i18n } from '@/lib/i18n'

type AppProvidersProps = { device: DeviceServices; children: ReactNode }

export function AppProviders({ device, children }: AppProvidersProps): ReactElement {
  return (
    <GestureHandlerRootView style={{ flex: 1, overflow: 'hidden' }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DeviceContext value={device}>
            <I18nextProvider i18n={i18n}>
              <QueryClientProvider client={queryClient}>
                <StatusBar style="dark" />
                {children}
                <DialogHost />
                <ToastHost />
              </QueryClientProvider>
            </I18nextProvider>
          </DeviceContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
