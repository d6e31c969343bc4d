import { registerRootComponent } from 'expo'

import { createApp } from '@/app/App'

import { previewDeviceServices } from './standIns/previewDeviceServices'

const DEFAULT_API_PORT = '4000'

const apiPort = new URLSearchParams(location.search).get('apiPort') ?? DEFAULT_API_PORT
const apiUrl = `http://${location.hostname}:${Number(apiPort)}`

registerRootComponent(createApp({ apiUrl, device: previewDeviceServices }))
