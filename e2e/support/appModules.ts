import { createRequire } from 'node:module'

// The app's package is CommonJS, whose compiled exports an ES module cannot import by name.
const require = createRequire(import.meta.url)

export const {
  fetchMissedMessages,
  mergeMessages
}: typeof import('../../lib/chat/history.ts') = require('../../lib/chat/history.ts')

export const {
  startOutboxSender
}: typeof import('../../lib/chat/outboxSender.ts') = require('../../lib/chat/outboxSender.ts')

export const {
  startEchoServer
}: typeof import('../../dev/echoServer.ts') = require('../../dev/echoServer.ts')
