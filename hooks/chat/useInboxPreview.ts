import { useTranslation } from 'react-i18next'

import { useCurrentUser } from '@/hooks/account/useCurrentUser'
import type { Schema } from '@/lib/api/types'
import { useMessageDraft } from '@/lib/stores/chatDrafts'
import { useChatOutboxStore } from '@/lib/stores/chatOutbox'

/** Returns an inbox row's one-line preview. Text that has not left the phone takes precedence. */
export function useInboxPreview(item: Schema<'InboxItem'>): { text: string; hasFailed: boolean } {
  const { t } = useTranslation('chat')
  const user = useCurrentUser()
  const draft = useMessageDraft(item.id).trim()
  const outgoing = useChatOutboxStore(({ messages }) =>
    messages.findLast(({ conversationId }) => conversationId === item.id)
  )
  const hasFailed = Boolean(outgoing?.errorCode)

  function getText(): string {
    if (outgoing)
      return t(hasFailed ? 'preview.failed' : 'preview.sending', { text: outgoing.body })
    if (draft && item.unreadCount === 0) return t('preview.draft', { text: draft })
    if (!item.lastMessage) return t('preview.none')
    const { body: text, isRemoved, senderId, senderType } = item.lastMessage
    if (isRemoved) return t('message.removed')
    if (senderType === 'assistant') return item.flaggedQuestion || t('preview.assistant', { text })
    return senderId === user.id ? t('preview.own', { text }) : text
  }

  return { text: getText().replace(/\s+/g, ' '), hasFailed }
}
