import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Badge } from '@/components/common/Badge'
import type { Schema } from '@/lib/api/types'

const TONE_BY_STATUS = {
  draft: 'neutral',
  rejected: 'danger',
  review: 'info',
  published: 'success',
  paused: 'warning'
} as const

type ListingStatusBadgesProps = {
  property: Pick<Schema<'Property'>, 'status' | 'rejectReason' | 'promoted'> & {
    verified?: boolean
  }
}

export function ListingStatusBadges({ property }: ListingStatusBadgesProps): ReactElement {
  const { t } = useTranslation(['listings', 'explore'])
  const status = property.rejectReason ? 'rejected' : property.status
  return (
    <View className="flex-row flex-wrap gap-1.5">
      <Badge label={t(`status.${status}`)} tone={TONE_BY_STATUS[status]} />
      {property.verified && (
        <Badge label={t('explore:verified')} tone="success" icon="shield-checkmark" />
      )}
      {property.promoted && status === 'published' && (
        <Badge label={t('explore:promoted')} tone="warning" />
      )}
    </View>
  )
}
