import { createContext, useContext } from 'react'

import type { Schema } from '@/lib/api/types'
import { useSessionStore, type Mode } from '@/lib/stores/session'
import { hasPermission, type WorkspacePermission } from '@/server/src/rules/workspaces'

export const CurrentUserContext = createContext<Schema<'User'> | null>(null)

export function useCurrentUser(): Schema<'User'> {
  const user = useContext(CurrentUserContext)
  if (!user) throw new Error('useCurrentUser requires a signed-in session')
  return user
}

export function useMode(): Mode {
  const { roles, workspaces } = useCurrentUser()
  const preferredMode = useSessionStore((state) => state.preferredMode)
  if (workspaces.length === 0) return 'renting'
  return roles.includes('renter') ? preferredMode : 'managing'
}

/** Returns the selected workspace, or undefined for a user who belongs to none. */
export function useOptionalWorkspace(): Schema<'Membership'> | undefined {
  const { workspaces } = useCurrentUser()
  const preferredId = useSessionStore((state) => state.preferredWorkspaceId)
  return workspaces.find(({ id }) => id === preferredId) ?? workspaces[0]
}

/** Returns the selected workspace, on screens that only members reach. */
export function useWorkspace(): Schema<'Membership'> {
  const workspace = useOptionalWorkspace()
  if (!workspace) throw new Error('useWorkspace requires a user with a workspace')
  return workspace
}

/** Checks the user's role in `workspaceId`, which defaults to the selected workspace. */
export function usePermission(permission: WorkspacePermission, workspaceId?: string): boolean {
  const { workspaces } = useCurrentUser()
  const selected = useOptionalWorkspace()
  const workspace = workspaceId ? workspaces.find(({ id }) => id === workspaceId) : selected
  return workspace !== undefined && hasPermission(workspace.role, permission)
}
