import { createPersistedStore } from './persistence'

/** Persisted, so that an invitation link survives signing up and a restart on the way. */
export const usePendingLinkStore = createPersistedStore<{ path: string | null }>('pendingLink', {
  path: null
})

/** Opens the screen at an app path such as `/bills/{id}`, as soon as a user is signed in. */
export function openLink(path: string): void {
  usePendingLinkStore.setState({ path })
}
