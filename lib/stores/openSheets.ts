import { create } from 'zustand'

export const useOpenSheetStore = create(() => ({ openSheetCount: 0 }))

/** Counts one more open sheet, until the returned function is called. */
export function registerOpenSheet(): () => void {
  useOpenSheetStore.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount + 1 }))
  return () =>
    useOpenSheetStore.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount - 1 }))
}
