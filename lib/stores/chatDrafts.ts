import { deleteFormDraft, saveFormDraft, useFormDraftStore } from './formDrafts'

function getDraftKey(conversationId: string): string {
  return `message:${conversationId}`
}

function getDraft(
  { valuesByKey }: ReturnType<typeof useFormDraftStore.getState>,
  conversationId: string
): string {
  return String(valuesByKey[getDraftKey(conversationId)] ?? '')
}

export function useMessageDraft(conversationId: string): string {
  return useFormDraftStore((state) => getDraft(state, conversationId))
}

export function saveMessageDraft(conversationId: string, text: string): void {
  if (text) saveFormDraft(getDraftKey(conversationId), text)
  else deleteFormDraft(getDraftKey(conversationId))
}

/** Adds `text` on a new line, and keeps what is already typed. */
export function appendToMessageDraft(conversationId: string, text: string): void {
  const draft = getDraft(useFormDraftStore.getState(), conversationId).trim()
  saveMessageDraft(conversationId, draft ? `${draft}\n${text}` : text)
}
