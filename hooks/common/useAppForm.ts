import { useEffect, useRef, useState } from 'react'
import { AppState } from 'react-native'

import { zodResolver } from '@hookform/resolvers/zod'
import {
  get,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn
} from 'react-hook-form'
import type { z } from 'zod'

import { deleteFormDraft, saveFormDraft, useFormDraftStore } from '@/lib/stores/formDrafts'
import { useSessionStore } from '@/lib/stores/session'

const DRAFT_SAVE_DELAY_MS = 300

export type AppForm<Values extends FieldValues, Output> = UseFormReturn<Values, unknown, Output> & {
  /** Returns false when none of `fieldCodes` names a field of this form. */
  showFieldErrors: (fieldCodes: Record<string, string>) => boolean
  /** Call after a successful submission: deletes the draft and marks the form as unchanged. */
  markSaved: () => void
}

/** With `draftKey`, typed values are stored on the phone and restored until `markSaved`. */
export function useAppForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  initialValues: NoInfer<Values>,
  draftKey?: string
): AppForm<Values, Output> {
  const [draft] = useState(() => draftKey && useFormDraftStore.getState().valuesByKey[draftKey])
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: { ...initialValues, ...(draft as object) } as DefaultValues<Values>
  })
  const unsavedValues = useRef<Values>(undefined)
  const { subscribe } = form

  useEffect(() => {
    if (!draftKey) return
    let timer: ReturnType<typeof setTimeout> | undefined
    const saveDraft = (): void => {
      clearTimeout(timer)
      if (unsavedValues.current) saveFormDraft(draftKey, unsavedValues.current)
      unsavedValues.current = undefined
    }
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: ({ values, name }) => {
        if (!name) return
        unsavedValues.current = values
        clearTimeout(timer)
        timer = setTimeout(saveDraft, DRAFT_SAVE_DELAY_MS)
      }
    })
    // Timers stop in the background, where the system can end the app.
    const appStateSubscription = AppState.addEventListener('change', saveDraft)
    return () => {
      unsubscribe()
      appStateSubscription.remove()
      // Signing out unmounts the form after the user's stores have been reset.
      if (useSessionStore.getState().user) saveDraft()
      else clearTimeout(timer)
    }
  }, [draftKey, subscribe])

  function showFieldErrors(fieldCodes: Record<string, string>): boolean {
    const entries = Object.entries(fieldCodes).filter(
      ([name]) => get(form.getValues(), name) !== undefined
    )
    for (const [name, code] of entries) form.setError(name as Path<Values>, { message: code })
    return entries.length > 0
  }

  function markSaved(): void {
    form.reset(form.getValues())
    unsavedValues.current = undefined
    if (draftKey) deleteFormDraft(draftKey)
  }

  return { ...form, showFieldErrors, markSaved }
}
