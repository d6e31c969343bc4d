import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import type { ApiError } from '@/lib/api/errors'
import { showSuccessToast } from '@/lib/feedback'

type DecisionFeedback = {
  onSuccess: (result: unknown, request: { body: { approved: boolean } }) => void
  onError: (error: ApiError) => void
}

/** Write options that return to the queue once the item is decided, by this moderator or another. */
export function useDecisionFeedback(
  approvedMessage: string,
  rejectedMessage: string
): DecisionFeedback {
  const navigation = useAppNavigation()
  return {
    onSuccess(_, { body }) {
      showSuccessToast(body.approved ? approvedMessage : rejectedMessage)
      navigation.goBack()
    },
    onError({ code }) {
      if (code === 'already_reviewed' || code === 'not_found') navigation.goBack()
    }
  }
}
