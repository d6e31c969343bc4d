import { useTranslation } from 'react-i18next'

import { useOptionalWorkspace } from '@/hooks/account/useCurrentUser'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import { useBlockUser } from '@/hooks/safety/useBlockUser'
import type { Schema } from '@/lib/api/types'
import { showActionMenu } from '@/lib/feedback'
import { formatPersonName } from '@/lib/text'

/** Returns a function that opens the thread's menu. */
export function useThreadMenu(conversation: Schema<'Conversation'>): () => void {
  const { t } = useTranslation(['chat', 'common'])
  const navigation = useAppNavigation()
  const blockUser = useBlockUser()
  const { side, counterpart, property, inquiry, sendRestriction } = conversation
  // The quick replies screen shows the selected workspace's.
  const isSelectedWorkspace = useOptionalWorkspace()?.id === conversation.workspaceId
  const { userId } = counterpart
  const name = formatPersonName(counterpart.name)

  return () =>
    showActionMenu(name, [
      inquiry !== null && {
        label: t('menu.viewInquiry'),
        icon: 'document-text-outline',
        onPress: () =>
          navigation.navigate(side === 'first' ? 'Application' : 'Inquiry', {
            inquiryId: inquiry.id
          })
      },
      side === 'second' &&
        isSelectedWorkspace && {
          label: t('menu.quickReplies'),
          icon: 'flash-outline',
          onPress: () => navigation.navigate('Templates')
        },
      property === null &&
        sendRestriction === null && {
          label: t('menu.viewProfile'),
          icon: 'person-outline',
          onPress: () => navigation.navigate('RoommateProfile', { userId })
        },
      {
        label: t('menu.report'),
        icon: 'flag-outline',
        onPress: () => navigation.navigate('Report', { subjectType: 'user', subjectId: userId })
      },
      sendRestriction !== 'blocked_by_you' &&
        sendRestriction !== 'read_only' && {
          label: t('menu.block'),
          icon: 'ban-outline',
          isDestructive: true,
          onPress: () => void blockUser({ id: userId, name })
        }
    ])
}
