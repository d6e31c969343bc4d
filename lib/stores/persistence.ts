import AsyncStorage from '@react-native-async-storage/async-storage'
import { create, type StoreApi, type UseBoundStore } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'

type Store<State> = UseBoundStore<StoreApi<State>>

const storeHydrators: (() => Promise<void> | void)[] = []
const userStoreResetters: (() => void)[] = []

/** Creates a store that AsyncStorage keeps under `pugad.<name>`. `initialState` holds only data. */
export function createPersistedStore<State extends object>(
  name: string,
  initialState: State
): Store<State> {
  const store = create<State>()(
    persist(() => initialState, {
      name: `pugad.${name}`,
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true
    })
  )
  storeHydrators.push(store.persist.rehydrate)
  return store
}

/** Like `createPersistedStore`, and reset when the user signs out or another one signs in. */
export function createUserStore<State extends object>(
  name: string,
  initialState: State
): Store<State> {
  const store = createPersistedStore(name, initialState)
  userStoreResetters.push(() => store.setState(initialState, true))
  return store
}

export function resetUserStores(): void {
  for (const resetStore of userStoreResetters) resetStore()
}

/** Loads every store from AsyncStorage. Call it before the first render and before any write. */
export async function hydrateStores(): Promise<void> {
  await Promise.all(storeHydrators.map((hydrateStore) => hydrateStore()))
}
