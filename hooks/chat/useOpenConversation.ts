import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import { useWrite, type Write } from '@/hooks/common/useWrite'
import { callApi } from '@/lib/api/client'
import type { Schema } from '@/lib/api/types'

type ConversationSubject = { propertyId: string } | { inquiryId: string } | { leaseId: string }

function requestConversation(subject: ConversationSubject): Promise<Schema<'Conversation'>> {
  if ('propertyId' in subject) {
    return callApi('post', '/properties/{id}/conversations', { params: { id: subject.propertyId } })
  }
  if ('inquiryId' in subject) {
    return callApi('post', '/inquiries/{id}/conversation', { params: { id: subject.inquiryId } })
  }
  return callApi('post', '/leases/{id}/conversation', { params: { id: subject.leaseId } })
}

/** Opens the thread about a listing, inquiry or lease, and creates the conversation if needed. */
export function useOpenConversation(): Write<ConversationSubject, Schema<'Conversation'>> {
  const navigation = useAppNavigation()
  return useWrite(requestConversation, {
    onSuccess: ({ id }) => navigation.navigate('Thread', { conversationId: id })
  })
}
