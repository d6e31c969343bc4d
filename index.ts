import { registerRootComponent } from 'expo'

import { createApp } from '@/app/App'
import { nativeDeviceServices } from '@/lib/device/native'

const apiUrl = process.env.EXPO_PUBLIC_API_URL
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled')

registerRootComponent(createApp({ apiUrl, device: nativeDeviceServices }))
