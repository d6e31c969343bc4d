import { useTranslation } from 'react-i18next'

import { useApiWrite } from '@/hooks/common/useWrite'
import type { Schema } from '@/lib/api/types'
import { useDevice } from '@/lib/device/DeviceServices'
import { confirmAction, showActionMenu, showSuccessToast } from '@/lib/feedback'
import { formatPhoneNumber } from '@/utils/phoneNumbers'

type InvitationActions = {
  shareLink: (link: Schema<'TenantInvitationLink'>) => void
  openMenu: (invitation: Schema<'TenantInvitation'>) => void
}

export function useInvitationActions(): InvitationActions {
  const { t } = useTranslation('leases')
  const { share } = useDevice()

  function shareLink({ url }: Schema<'TenantInvitationLink'>): void {
    void share(t('invitations.shareMessage', { url }))
  }

  const createLink = useApiWrite('post', '/tenant-invitations/{id}/links', { onSuccess: shareLink })
  const resend = useApiWrite('post', '/tenant-invitations/{id}/resend', {
    // Without an SMS gateway, the share sheet is the only way to reach a mobile number.
    onSuccess: (link) => (link.isSent ? showSuccessToast(t('invitations.resent')) : shareLink(link))
  })
  const revoke = useApiWrite('delete', '/tenant-invitations/{id}', {
    successMessage: t('invitations.revoked')
  })

  async function confirmRevocation({ id, identifier }: Schema<'TenantInvitation'>): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('invitations.revokeTitle'),
      message: t('invitations.revokeMessage', { identifier: formatPhoneNumber(identifier) }),
      confirmLabel: t('invitations.revoke'),
      isDestructive: true
    })
    if (isConfirmed) await revoke.run({ params: { id } })
  }

  function openMenu(invitation: Schema<'TenantInvitation'>): void {
    const request = { params: { id: invitation.id } }
    showActionMenu(formatPhoneNumber(invitation.identifier), [
      invitation.status === 'pending' && {
        label: t('invitations.share'),
        icon: 'share-outline',
        onPress: () => void createLink.run(request)
      },
      {
        label: t('invitations.resend'),
        icon: 'paper-plane-outline',
        onPress: () => void resend.run(request)
      },
      {
        label: t('invitations.revoke'),
        icon: 'close-circle-outline',
        isDestructive: true,
        onPress: () => void confirmRevocation(invitation)
      }
    ])
  }

  return { shareLink, openMenu }
}
