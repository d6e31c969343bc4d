import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { IconButton } from '@/components/common/IconButton'
import { Photo } from '@/components/common/Photo'
import type { Schema } from '@/lib/api/types'
import { formatTimeAgo } from '@/lib/dates'
import { formatMonthlyRent } from '@/lib/listings/format'
import { joinDetails } from '@/lib/text'
import { isApproved } from '@/server/src/rules/properties'

import { ListingStatusBadges } from './ListingStatusBadges'
import { OccupancyBar } from './OccupancyBar'

type ManagedListingCardProps = {
  property: Schema<'WorkspaceProperty'>
  onPress: () => void
  onMenuPress?: () => void
}

export function ManagedListingCard({
  property,
  onPress,
  onMenuPress
}: ManagedListingCardProps): ReactElement {
  const { t } = useTranslation(['listings', 'explore'])
  const { status, submittedAt, rejectReason, unmetRequirements, pricePhp } = property
  const title = property.title || t('untitled')

  function getProgressText(): string {
    if (submittedAt) return t('manager.sent', { time: formatTimeAgo(submittedAt) })
    if (rejectReason) return rejectReason
    return unmetRequirements[0] ? t(`manager.needs.${unmetRequirements[0]}`) : t('manager.ready')
  }

  return (
    <View>
      <Pressable
        role="button"
        onPress={() => onPress()}
        className="flex-row items-start gap-3 rounded-card border border-border p-3 active:opacity-70">
        <Photo url={property.photoUrl} className="aspect-square w-[28%] rounded-control" />
        <View className="flex-1 gap-0.5">
          <View className="mb-0.5 pr-8">
            <ListingStatusBadges property={property} />
          </View>
          <AppText variant="bodyBold" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="detail" color="muted">
            {joinDetails([formatMonthlyRent(pricePhp), t(`explore:types.${property.type}`)])}
          </AppText>
          {isApproved(status) ? (
            <OccupancyBar capacity={property.capacity} vacancyCount={property.vacancyCount} />
          ) : (
            <AppText variant="caption" color={rejectReason ? 'danger' : 'muted'} numberOfLines={2}>
              {getProgressText()}
            </AppText>
          )}
        </View>
      </Pressable>
      {onMenuPress && (
        <IconButton
          icon="ellipsis-horizontal"
          label={t('manager.optionsFor', { title })}
          variant="plain"
          color="muted"
          className="absolute right-1 top-1"
          onPress={onMenuPress}
        />
      )}
    </View>
  )
}
