import type { Pool } from 'mysql2/promise'
import type { Logger } from 'pino'
import type { Server as SocketServer } from 'socket.io'

import type { AiReplier } from './adapters/aiReplier.ts'
import type { Clock } from './adapters/clock.ts'
import type { Mailer } from './adapters/mailer.ts'
import type { MediaStorage } from './adapters/mediaStorage.ts'
import type { PaymentGateway } from './adapters/paymentGateway.ts'
import type { PushSender } from './adapters/pushSender.ts'
import type { Subscriptions } from './adapters/subscriptions.ts'
import type { Config } from './config.ts'
import type { Database } from './database/database.ts'
import type { Module } from './module.ts'
import type { Language, UserRole } from './rules/accounts.ts'
import type { WorkspaceRole } from './rules/workspaces.ts'

/** What an entry point hands to the server. */
export type Dependencies = {
  config: Config
  logger: Logger
  clock: Clock
  mailer: Mailer
  mediaStorage: MediaStorage
  aiReplier: AiReplier
  paymentGateway: PaymentGateway
  pushSender: PushSender
  subscriptions: Subscriptions
  /** Returns the origin for links and media URLs, given the request's Host header. */
  getPublicUrl: (requestHost?: string) => string
}

/** The first argument of every service function. */
export type Context = Dependencies & {
  modules: readonly Module[]
  pool: Pool
  db: Database
  io: SocketServer
  publicUrl: string
  wakeOutboxWorker: () => void
  /** The caller's roles, read with their session. Present only on GET: a write reads its own. */
  callerRoles?: WorkspaceRoles
  /** Present only inside a transaction. */
  commitCallbacks?: (() => void)[]
}

export type WorkspaceRoles = {
  userId: string
  byWorkspaceId: Map<string | null, WorkspaceRole | null>
}

/** The authenticated caller. */
export type SessionUser = {
  id: string
  sessionId: string
  name: string
  roles: UserRole[]
  language: Language
}
