import { createAiReplier } from './adapters/aiReplier.ts'
import { systemClock } from './adapters/clock.ts'
import { createSmtpMailer } from './adapters/mailer.ts'
import { createMediaStorage } from './adapters/mediaStorage.ts'
import { createPaymentGateway } from './adapters/paymentGateway.ts'
import { socketPushSender } from './adapters/pushSender.ts'
import { storedSubscriptions } from './adapters/subscriptions.ts'
import type { Config } from './config.ts'
import type { Dependencies } from './context.ts'
import { createLogger } from './logging.ts'

export function createDependencies(config: Config): Dependencies {
  return {
    config,
    logger: createLogger(config.LOG_LEVEL),
    clock: systemClock,
    mailer: createSmtpMailer(config),
    mediaStorage: createMediaStorage(config),
    aiReplier: createAiReplier(config),
    paymentGateway: createPaymentGateway(config),
    pushSender: socketPushSender,
    subscriptions: storedSubscriptions,
    getPublicUrl: () => config.PUBLIC_URL
  }
}
