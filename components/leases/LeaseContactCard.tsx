import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { Avatar } from '@/components/common/Avatar'
import { Button } from '@/components/common/Button'
import { Card } from '@/components/common/Card'
import { IconButton } from '@/components/common/IconButton'
import { usePermission } from '@/hooks/account/useCurrentUser'
import { useOpenConversation } from '@/hooks/chat/useOpenConversation'
import type { Schema } from '@/lib/api/types'
import { useDevice } from '@/lib/device/DeviceServices'
import { showErrorToast } from '@/lib/feedback'
import { formatPersonName } from '@/lib/text'
import { formatPhoneNumber } from '@/utils/phoneNumbers'

type LeaseContactCardProps = { lease: Schema<'Lease'> }

/** The other party. Their email and number appear once the lease is signed. */
export function LeaseContactCard({ lease }: LeaseContactCardProps): ReactElement {
  const { t } = useTranslation('leases')
  const { openUrl } = useDevice()
  const conversation = useOpenConversation()
  const { contact, tenant } = lease
  const isTenant = lease.party === 'tenant'
  const canManage = usePermission('manage', lease.workspaceId)
  const name = isTenant ? (contact?.name ?? lease.workspaceName) : tenant.name
  const canMessage = name !== '' && (isTenant || canManage)
  const details = [contact?.phone && formatPhoneNumber(contact.phone), contact?.email].filter(
    Boolean
  )
  const tenantRole = t(tenant.isIdVerified ? 'contact.verifiedTenant' : 'contact.tenant')

  function openContactUrl(url: string): void {
    openUrl(url).catch(() => showErrorToast(t('contact.noApp')))
  }

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={name} url={isTenant ? null : tenant.avatarUrl} size={48} />
        <View className="flex-1">
          <AppText variant="caption" color="muted">
            {isTenant ? t('contact.landlord') : tenantRole}
          </AppText>
          <AppText variant="bodyBold">{formatPersonName(name)}</AppText>
          {details.map((detail) => (
            <AppText key={detail} selectable variant="detail" color="muted">
              {detail}
            </AppText>
          ))}
        </View>
      </View>
      {canMessage && (
        <View className="flex-row gap-2">
          <Button
            size="small"
            variant="secondary"
            icon="chatbubble-outline"
            label={t('contact.message')}
            isBusy={conversation.isPending}
            className="flex-1"
            onPress={() => void conversation.run({ leaseId: lease.id })}
          />
          {contact?.phone ? (
            <IconButton
              icon="call-outline"
              label={t('contact.call')}
              onPress={() => openContactUrl(`tel:${contact.phone}`)}
            />
          ) : null}
          {contact?.email ? (
            <IconButton
              icon="mail-outline"
              label={t('contact.email')}
              onPress={() => openContactUrl(`mailto:${contact.email}`)}
            />
          ) : null}
        </View>
      )}
    </Card>
  )
}
