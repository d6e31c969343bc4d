import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { Badge } from '@/components/common/Badge'
import { Card } from '@/components/common/Card'
import { IconButton } from '@/components/common/IconButton'
import { ListRow } from '@/components/common/ListRow'
import type { Schema } from '@/lib/api/types'
import { formatShortDate } from '@/lib/dates'
import { joinDetails } from '@/lib/text'
import { formatPesos } from '@/server/src/rules/money'
import { formatPhoneNumber } from '@/utils/phoneNumbers'

type InvitationCardProps = {
  invitation: Schema<'TenantInvitation'>
  /** Omitted for a user who cannot manage invitations. */
  onOpenMenu?: () => void
}

export function InvitationCard({ invitation, onOpenMenu }: InvitationCardProps): ReactElement {
  const { t } = useTranslation(['leases', 'common'])
  const { identifier, property, unitLabel, rentPhp, status, expiresAt } = invitation
  return (
    <Card className="gap-1 pt-2">
      <ListRow
        icon={identifier.includes('@') ? 'mail-outline' : 'phone-portrait-outline'}
        title={formatPhoneNumber(identifier)}
        subtitle={property.title}
        trailing={
          onOpenMenu && (
            <IconButton
              variant="plain"
              icon="ellipsis-horizontal"
              label={t('common:actions.more')}
              className="-mr-2"
              onPress={onOpenMenu}
            />
          )
        }
      />
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <AppText variant="label" className="shrink">
          {joinDetails([unitLabel, formatPesos(rentPhp) + t('common:perMonth')])}
        </AppText>
        {status === 'pending' ? (
          <Badge
            tone="warning"
            icon="time-outline"
            label={t('invitations.validUntil', { date: formatShortDate(expiresAt) })}
          />
        ) : (
          <Badge tone="danger" label={t('invitations.expired')} />
        )}
      </View>
    </Card>
  )
}
