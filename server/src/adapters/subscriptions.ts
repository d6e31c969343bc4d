import type { WorkspacePlan } from '../rules/workspaces.ts'

export type Subscriptions = {
  getPlan: (workspace: { id: string; plan: WorkspacePlan }) => Promise<WorkspacePlan>
}

/** Reads the `plan` column, which the operator sets with the `set-plan` command. */
export const storedSubscriptions: Subscriptions = { getPlan: async ({ plan }) => plan }
