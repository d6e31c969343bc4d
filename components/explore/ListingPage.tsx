import { useState, type ReactElement } from 'react'
import { ScrollView, View } from 'react-native'

import { useTranslation } from 'react-i18next'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { AppText } from '@/components/common/AppText'
import { Badge } from '@/components/common/Badge'
import { Button } from '@/components/common/Button'
import { Notice } from '@/components/common/Notice'
import { RetryBanner, type RetryableQuery } from '@/components/common/RetryBanner'
import { ScreenFooter } from '@/components/common/ScreenFooter'
import { useRefreshControl } from '@/components/common/useRefreshControl'
import { usePermission } from '@/hooks/account/useCurrentUser'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import { usePhotoHeight } from '@/hooks/explore/usePhotoHeight'
import type { Schema } from '@/lib/api/types'
import { formatAvailability } from '@/lib/explore/availability'

import { ListingDetails } from './ListingDetails'
import { ListingSafetySection } from './ListingSafetySection'
import { ListingToolbar } from './ListingToolbar'
import { MonthlyPrice } from './MonthlyPrice'
import { PhotoPager } from './PhotoPager'
import { RenterActions } from './RenterActions'

/** The toolbar's height plus the part of the photos that the details cover. */
const TOOLBAR_CLEARANCE = 88

type ListingPageProps = { property: Schema<'Property'>; query: RetryableQuery }

export function ListingPage({ property, query }: ListingPageProps): ReactElement {
  const { t } = useTranslation('explore')
  const navigation = useAppNavigation()
  const { top } = useSafeAreaInsets()
  const photoHeight = usePhotoHeight()
  const refreshControl = useRefreshControl(query.refetch)
  const isMember = usePermission('read', property.workspaceId)
  const [arePhotosVisible, setArePhotosVisible] = useState(true)
  const { id, photos } = property

  return (
    <View className="flex-1 bg-white">
      <ListingToolbar property={property} isOverPhoto={arePhotosVisible} />
      <ScrollView
        refreshControl={refreshControl}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent: { contentOffset } }) =>
          setArePhotosVisible(contentOffset.y < photoHeight - top - TOOLBAR_CLEARANCE)
        }>
        <View className="bg-surface" style={{ height: photoHeight }}>
          <PhotoPager
            urls={photos}
            placeholderUrls={property.thumbnails}
            className="flex-1"
            indicator="counter"
            onPressPhoto={(initialIndex) =>
              navigation.navigate('Gallery', { urls: photos, initialIndex })
            }
          />
          {property.promoted && property.status === 'published' && (
            <View pointerEvents="none" className="absolute bottom-10 left-5">
              <Badge label={t('promoted')} tone="warning" />
            </View>
          )}
        </View>
        <View className="-mt-7 rounded-t-sheet bg-white pt-3">
          <RetryBanner query={query} />
          <View className="gap-4 px-5 pb-4 pt-2">
            {property.status !== 'published' && <Notice message={t('detail.notPublic')} />}
            <ListingDetails property={property} />
            {!isMember && <ListingSafetySection property={property} />}
          </View>
        </View>
      </ScrollView>
      <ScreenFooter>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <MonthlyPrice pricePhp={property.pricePhp} variant="heading" />
          <AppText variant="detail" color="muted">
            {formatAvailability(property)}
          </AppText>
        </View>
        {isMember ? (
          <Button
            label={t('detail.manage')}
            onPress={() => navigation.navigate('ManageListing', { propertyId: id }, { pop: true })}
          />
        ) : (
          <RenterActions property={property} />
        )}
      </ScreenFooter>
    </View>
  )
}
