import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { Notice } from '@/components/common/Notice'
import { Photo } from '@/components/common/Photo'
import type { Schema } from '@/lib/api/types'
import { formatMonthlyRent } from '@/lib/listings/format'
import { listUnmetPropertyRequirements } from '@/lib/listings/requirements'
import { joinDetails } from '@/lib/text'
import { formatAddress } from '@/server/src/rules/addresses'

import { ListingStatusBadges } from './ListingStatusBadges'
import { OccupancyBar } from './OccupancyBar'
import { RejectionNotice } from './RejectionNotice'

const NOTICE_BY_STATUS = {
  draft: { tone: 'neutral', icon: 'eye-off-outline' },
  review: { tone: 'info', icon: 'time' },
  paused: { tone: 'warning', icon: 'pause-circle' }
} as const

type ListingOverviewProps = { property: Schema<'Property'> }

export function ListingOverview({ property }: ListingOverviewProps): ReactElement {
  const { t } = useTranslation('listings')
  const { status, rejectReason, pricePhp, address, city } = property
  const [coverUrl] = property.thumbnails
  const location = city ? formatAddress(address, city) : address
  const unmetRequirements = listUnmetPropertyRequirements(property)

  return (
    <>
      {coverUrl ? <Photo url={coverUrl} className="aspect-[2/1] rounded-photo" /> : null}
      <View className="gap-1.5">
        <ListingStatusBadges property={property} />
        <AppText role="heading" variant="heading">
          {property.title || t('untitled')}
        </AppText>
        <AppText variant="detail" color="muted">
          {joinDetails([formatMonthlyRent(pricePhp), location])}
        </AppText>
        <OccupancyBar capacity={property.capacity} vacancyCount={property.vacancyCount} />
      </View>
      <RejectionNotice reason={rejectReason} />
      {status !== 'published' && !rejectReason && (
        <Notice {...NOTICE_BY_STATUS[status]} message={t(`manage.notices.${status}`)} />
      )}
      {unmetRequirements.length > 0 && (
        <Notice
          icon="list"
          title={t('manage.incompleteTitle')}
          message={unmetRequirements.map((code) => t(`errors.${code}`)).join('\n')}
        />
      )}
    </>
  )
}
