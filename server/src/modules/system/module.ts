import { fileURLToPath } from 'node:url'

import { z } from 'zod'

import { requireFound } from '../../http/errors.ts'
import { deleteExpiredRateLimits } from '../../http/rateLimit.ts'
import { defineRoute } from '../../http/route.ts'
import type { Module } from '../../module.ts'
import { sendEmailTask } from './email.ts'

const FONT_PACKAGE = '../../../node_modules/@expo-google-fonts/plus-jakarta-sans'
const ASSET_PATHS = new Map([
  ['site.css', '../../../assets/site.css'],
  ['logo.svg', '../../../assets/logo.svg'],
  ['medium.ttf', `${FONT_PACKAGE}/500Medium/PlusJakartaSans_500Medium.ttf`],
  ['extra-bold.ttf', `${FONT_PACKAGE}/800ExtraBold/PlusJakartaSans_800ExtraBold.ttf`]
])

const routes = [
  defineRoute({
    method: 'get',
    path: '/health',
    summary: 'Succeeds while the database answers',
    access: 'public',
    handle: async ({ context }) => {
      await context.db.selectOne('SELECT 1')
    }
  }),
  defineRoute({
    method: 'get',
    path: '/operator',
    summary: 'Who runs this server, and their contact',
    access: 'public',
    response: z.object({ name: z.string(), email: z.string() }),
    handle: async ({ context: { config } }) => ({
      name: config.OPERATOR_NAME,
      email: config.OPERATOR_EMAIL
    })
  }),
  defineRoute({
    method: 'get',
    path: '/assets/{name}',
    summary: 'A stylesheet, font or image of the public pages',
    access: 'public',
    params: z.object({ name: z.string() }),
    responseContentType: 'application/octet-stream',
    handle: async ({ params, response }) => {
      const assetUrl = new URL(requireFound(ASSET_PATHS.get(params.name)), import.meta.url)
      response.set('Cache-Control', 'public, max-age=86400')
      response.sendFile(fileURLToPath(assetUrl), { dotfiles: 'allow' })
    }
  })
]

export const systemModule: Module = {
  name: 'system',
  routes,
  outboxTasks: [sendEmailTask],
  jobs: [{ name: 'delete-expired-rate-limits', cron: '7 * * * *', run: deleteExpiredRateLimits }]
}
