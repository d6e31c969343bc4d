import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { fileURLToPath } from 'node:url'

import { expect, test as base } from '@playwright/test'
import sirv from 'sirv'

import { loadEnvironment } from '../../server/dev/config.ts'
import type { Language } from '../../server/src/rules/accounts.ts'
import {
  launchServer,
  type LaunchedServer,
  type LaunchOptions
} from '../../server/test/support/launchServer.ts'
import { createAppDriver, type AppDriver } from './appDriver.ts'
import { createTranslator, type Translate } from './translator.ts'

const PREVIEW_DIRECTORY = fileURLToPath(new URL('../../build/preview', import.meta.url))

export type Options = { language: Language; serverOptions: LaunchOptions }

type Fixtures = {
  /** The real server on a new database, with the outbox worker running. */
  server: LaunchedServer
  app: AppDriver
  /** Translates `namespace:key` in the project's language. */
  t: Translate
}

loadEnvironment()

export const test = base.extend<Options & Fixtures, { previewUrl: string }>({
  language: ['en', { option: true }],
  serverOptions: [{}, { option: true }],
  previewUrl: [
    async ({}, provide) => {
      const previewServer = createServer(sirv(PREVIEW_DIRECTORY)).listen(0, '127.0.0.1')
      await once(previewServer, 'listening')
      await provide(`http://127.0.0.1:${(previewServer.address() as AddressInfo).port}`)
      previewServer.close()
    },
    { scope: 'worker' }
  ],
  server: async ({ serverOptions }, provide) => {
    const server = await launchServer(serverOptions)
    server.startOutboxWorker()
    await provide(server)
    await server.stop()
  },
  t: async ({ language }, provide) => provide(await createTranslator(language)),
  app: async ({ page, server, previewUrl, language }, provide) => {
    const pageErrors: Error[] = []
    page.on('pageerror', (error) => pageErrors.push(error))
    await provide(await createAppDriver({ page, server, previewUrl, language }))
    await page.close()
    expect(pageErrors).toEqual([])
  }
})

export { expect }
