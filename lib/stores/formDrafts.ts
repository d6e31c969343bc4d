import { createUserStore } from './persistence'

export const useFormDraftStore = createUserStore<{ valuesByKey: Record<string, unknown> }>(
  'formDrafts',
  { valuesByKey: {} }
)

export function saveFormDraft(key: string, values: unknown): void {
  useFormDraftStore.setState(({ valuesByKey }) => ({
    valuesByKey: { ...valuesByKey, [key]: values }
  }))
}

export function deleteFormDraft(key: string): void {
  useFormDraftStore.setState(({ valuesByKey }) => ({
    valuesByKey: Object.fromEntries(Object.entries(valuesByKey).filter(([name]) => name !== key))
  }))
}
