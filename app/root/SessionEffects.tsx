import { useProfileSync } from '@/hooks/account/useProfileSync'
import { useReminderSync } from '@/hooks/billing/useReminderSync'
import { useChatSync } from '@/hooks/chat/useChatSync'
import { useSocketEvent } from '@/hooks/common/useSocketEvent'
import { usePushDisplay } from '@/hooks/notifications/usePushDisplay'
import { invalidateQueries } from '@/lib/api/queryClient'

import { usePendingLink } from './usePendingLink'

/** Work that continues on every screen of a signed-in session. */
export function SessionEffects(): null {
  useProfileSync()
  usePendingLink()
  useChatSync()
  usePushDisplay()
  useReminderSync()
  useSocketEvent('data:changed', () => void invalidateQueries())
  return null
}
