import { deleteFormDraft, saveFormDraft, useFormDraftStore } from './formDrafts'

function getDraftKey(conversationId: string): string {
  return `message:${conversationId}`
}

export function useMessageDraft(conversationId: string): string {
  return useFormDraftStore(({ valuesByKey }) =>
    String(valuesByKey[getDraftKey(conversationId)] ?? '')
  )
}

export function saveMessageDraft(conversationId: string, text: string): void {
  if (text) saveFormDraft(getDraftKey(conversationId), text)
  else deleteFormDraft(getDraftKey(conversationId))
}
