import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { IconButton } from '@/components/common/IconButton'
import { Skeleton } from '@/components/common/Skeleton'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import { usePhotoHeight } from '@/hooks/explore/usePhotoHeight'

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
      <View className="-mt-7 rounded-t-sheet bg-white px-5 pt-4">
        <Skeleton shape="listing" />
      </View>
    </View>
  )
}
