import { registerRootComponent } from 'expo'

import { createApp } from '@/app/App'

import { openScreen } from './openScreen'
import { previewDeviceServices } from './standIns/previewDeviceServices'
import { setTextScale } from './textScale'
import { waitForQueries } from './waitForQueries'

const DEFAULT_API_PORT = '4000'

const parameters = new URLSearchParams(location.search)
const apiPort = parameters.get('apiPort') ?? DEFAULT_API_PORT
const apiUrl = `http://${location.hostname}:${Number(apiPort)}`

setTextScale(Number(parameters.get('textScale') ?? 1))
// The browser tests call these.
Object.assign(window, { preview: { openScreen, setTextScale, waitForQueries } })

registerRootComponent(createApp({ apiUrl, device: previewDeviceServices }))
