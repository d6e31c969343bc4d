import type { Config } from '../src/config.ts'
import type { Dependencies } from '../src/context.ts'
import { createDependencies } from '../src/dependencies.ts'
import { createFakePaymentGateway, type FakePaymentGateway } from './fakePaymentGateway.ts'
import { createFakeSubscriptions } from './fakeSubscriptions.ts'

export type DevelopmentDependencies = Dependencies & { paymentGateway: FakePaymentGateway }

export function createDevelopmentDependencies(config: Config): DevelopmentDependencies {
  return {
    ...createDependencies(config),
    paymentGateway: createFakePaymentGateway(config),
    subscriptions: createFakeSubscriptions(process.env.FAKE_PLAN),
    // Links use the address that the caller reached, so they work from a phone on the network.
    getPublicUrl: (requestHost) => (requestHost ? `http://${requestHost}` : config.PUBLIC_URL)
  }
}
