import type { Config } from '../config.ts'

export type PaymentGateway = { config: Config }

export function createPaymentGateway(config: Config): PaymentGateway {
  return { config }
}
