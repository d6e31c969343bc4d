import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { Notice } from '@/components/common/Notice'
import { useCurrentUser } from '@/hooks/account/useCurrentUser'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'

type VerifyIdNoticeProps = { workspaceId: string }

/** Shown to a workspace's owner until they submit an ID, since the badge depends on theirs. */
export function VerifyIdNotice({ workspaceId }: VerifyIdNoticeProps): ReactElement | null {
  const { t } = useTranslation('listings')
  const navigation = useAppNavigation()
  const { idStatus, workspaces } = useCurrentUser()
  const isOwner = workspaces.some(({ id, isOwner }) => id === workspaceId && isOwner)
  if (!isOwner || idStatus === 'pending' || idStatus === 'verified') return null
  return (
    <Notice
      tone="success"
      icon="shield-checkmark"
      title={t('manager.verifyTitle')}
      message={t('manager.verifyMessage')}
      action={{
        label: t('manager.verifyAction'),
        onPress: () => navigation.navigate('IdVerification')
      }}
    />
  )
}
