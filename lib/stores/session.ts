import type { Schema } from '@/lib/api/types'

import { createPersistedStore } from './persistence'

export type Mode = 'renting' | 'managing'

type SessionState = {
  token: string | null
  /** Outlives an expired token, so that the same user gets their drafts back on signing in. */
  user: Schema<'User'> | null
  preferredMode: Mode
  preferredWorkspaceId: string | null
}

export const useSessionStore = createPersistedStore<SessionState>('session', {
  token: null,
  user: null,
  preferredMode: 'renting',
  preferredWorkspaceId: null
})

/** Ignores a late 401 for a token that is no longer the current one. */
export function expireSession(rejectedToken: string | null): void {
  if (useSessionStore.getState().token === rejectedToken) useSessionStore.setState({ token: null })
}

export function selectMode(preferredMode: Mode): void {
  useSessionStore.setState({ preferredMode })
}

export function selectWorkspace(preferredWorkspaceId: string): void {
  useSessionStore.setState({ preferredWorkspaceId, preferredMode: 'managing' })
}
