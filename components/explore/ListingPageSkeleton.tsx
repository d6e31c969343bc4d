import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { IconButton } from '@/components/common/IconButton'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import { usePhotoHeight } from '@/hooks/explore/usePhotoHeight'

const AMENITY_TILE_COUNT = 4

/** Has the layout of `ListingPage`, so that nothing moves when the listing arrives. */
export function ListingPageSkeleton(): ReactElement {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const { top } = useSafeAreaInsets()
  const photoHeight = usePhotoHeight()

  return (
    <View className="flex-1 overflow-hidden bg-white">
      <View className="bg-border px-5" style={{ height: photoHeight, paddingTop: top + 8 }}>
        <IconButton
          variant="floating"
          icon="chevron-back"
          label={t('actions.back')}
          onPress={navigation.goBack}
        />
      </View>
      <View
        role="progressbar"
        aria-label={t('loading')}
        className="-mt-7 gap-3 rounded-t-sheet bg-white p-5">
        <View className="h-6 w-3/5 rounded-full bg-surface" />
        <View className="h-6 w-4/5 rounded-full bg-surface" />
        <View className="h-4 w-3/5 rounded-full bg-surface" />
        <View className="flex-row justify-around pb-6 pt-1">
          {Array.from({ length: AMENITY_TILE_COUNT }, (_, index) => (
            <View key={index} className="h-11 w-11 rounded-control bg-surface" />
          ))}
        </View>
        <View className="h-32 rounded-card bg-surface" />
      </View>
    </View>
  )
}
