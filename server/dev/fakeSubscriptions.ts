import { storedSubscriptions, type Subscriptions } from '../src/adapters/subscriptions.ts'
import { ConfigError } from '../src/config.ts'
import { WORKSPACE_PLANS } from '../src/rules/workspaces.ts'

/** Returns `planName` for every workspace, or each workspace's stored plan when it is unset. */
export function createFakeSubscriptions(planName: string | undefined): Subscriptions {
  if (!planName) return storedSubscriptions
  const plan = WORKSPACE_PLANS.find((name) => name === planName)
  if (!plan) throw new ConfigError(`FAKE_PLAN must be solo or enterprise, not "${planName}"`)
  return { getPlan: async () => plan }
}
