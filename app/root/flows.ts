import type { Flow } from '@/lib/navigation/flow'

import { accountFlow } from '../account/navigator'
import { assistantFlow } from '../assistant/navigator'
import { billingFlow } from '../billing/navigator'
import { chatFlow } from '../chat/navigator'
import { communitiesFlow } from '../communities/navigator'
import { exploreFlow } from '../explore/navigator'
import { leasesFlow } from '../leases/navigator'
import { listingsFlow } from '../listings/navigator'
import { notificationsFlow } from '../notifications/navigator'
import { pipelineFlow } from '../pipeline/navigator'
import { roommatesFlow } from '../roommates/navigator'
import { safetyFlow } from '../safety/navigator'
import { verificationFlow } from '../verification/navigator'
import { workspaceFlow } from '../workspace/navigator'

const flows = [
  accountFlow,
  assistantFlow,
  billingFlow,
  chatFlow,
  communitiesFlow,
  exploreFlow,
  leasesFlow,
  listingsFlow,
  notificationsFlow,
  pipelineFlow,
  roommatesFlow,
  safetyFlow,
  verificationFlow,
  workspaceFlow
]

export const flowScreens: Flow['screens'] = Object.assign(
  {},
  ...flows.map(({ screens }) => screens)
)

/** Returns the link path of each screen that the user can open, by screen name. */
export function getLinkPaths(hasWorkspace: boolean): Record<string, string> {
  return Object.fromEntries(
    Object.entries(flowScreens).flatMap(([name, { path, requiresWorkspace }]) =>
      path && (hasWorkspace || !requiresWorkspace) ? [[name, path]] : []
    )
  )
}
