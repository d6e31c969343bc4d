import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { IconTile } from '@/components/common/IconTile'
import type { Schema } from '@/lib/api/types'
import { formatTimeAgo } from '@/lib/dates'

import { SharedListing } from './SharedListing'

type FeedListingProps = { listing: Schema<'FeedListing'>; cityName: string }

export function FeedListing({ listing, cityName }: FeedListingProps): ReactElement {
  const { t } = useTranslation('communities')
  return (
    <View className="gap-2.5 border-b border-border py-4">
      <View className="flex-row items-center gap-3">
        <IconTile icon="home" tone="warning" size={40} />
        <View className="flex-1">
          <AppText variant="bodyBold">{t('feed.newListing', { city: cityName })}</AppText>
          <AppText variant="detail" color="muted">
            {formatTimeAgo(listing.createdAt)}
          </AppText>
        </View>
      </View>
      <SharedListing property={listing.property} />
    </View>
  )
}
