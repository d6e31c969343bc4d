import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { EmptyState } from '@/components/common/EmptyState'
import { ScreenBody } from '@/components/common/ScreenBody'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import { useInvitationActions } from '@/hooks/leases/useInvitationActions'
import type { Schema } from '@/lib/api/types'
import { INVITATION_VALID_DAYS } from '@/server/src/rules/leases'

type InvitationSentProps = { link: Schema<'TenantInvitationLink'>; identifier: string }

export function InvitationSent({ link, identifier }: InvitationSentProps): ReactElement {
  const { t } = useTranslation(['leases', 'common'])
  const navigation = useAppNavigation()
  const { shareLink } = useInvitationActions()
  const outcome = link.isSent ? 'sent' : 'unsent'
  const footer = (
    <>
      <Button icon="share-outline" label={t('invitations.share')} onPress={() => shareLink(link)} />
      <Button variant="secondary" label={t('common:actions.done')} onPress={navigation.goBack} />
    </>
  )
  return (
    <ScreenBody footer={footer}>
      <EmptyState
        icon="paper-plane-outline"
        title={t(`invite.${outcome}.title`)}
        message={t(`invite.${outcome}.message`, { identifier, dayCount: INVITATION_VALID_DAYS })}
      />
    </ScreenBody>
  )
}
