import { Router } from 'express'

import { createPaymentGateway, type PaymentGateway } from '../src/adapters/paymentGateway.ts'
import type { Config } from '../src/config.ts'

export type FakePaymentGateway = PaymentGateway & { router: Router }

export function createFakePaymentGateway(config: Config): FakePaymentGateway {
  return { ...createPaymentGateway(config), router: Router() }
}
