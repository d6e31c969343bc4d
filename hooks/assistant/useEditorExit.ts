import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import { useDiscardGuard } from '@/hooks/common/useDiscardGuard'

type EditorForm = { formState: { isDirty: boolean }; markSaved: () => void }

/**
 * Asks before unsaved edits are lost, unless the form keeps a draft. Returns the function that
 * closes the editor after a successful write.
 */
export function useEditorExit(form: EditorForm, hasDraft = false): () => void {
  const navigation = useAppNavigation()
  const allowLeaving = useDiscardGuard(form.formState.isDirty && !hasDraft)
  return () => {
    form.markSaved()
    allowLeaving()
    navigation.goBack()
  }
}
