import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { StatusBar } from 'expo-status-bar'
import { useTranslation } from 'react-i18next'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { AppText } from '@/components/common/AppText'
import { IconButton } from '@/components/common/IconButton'
import { PhotoPager } from '@/components/explore/PhotoPager'
import type { ScreenProps } from '@/lib/navigation/routes'

export function GalleryScreen({ navigation, route }: ScreenProps<'Gallery'>): ReactElement {
  const { t } = useTranslation(['explore', 'common'])
  const { top, bottom } = useSafeAreaInsets()
  const { urls, initialIndex } = route.params
  const [index, setIndex] = useState(initialIndex)

  return (
    <View className="flex-1 bg-black">
      <StatusBar style="light" />
      <PhotoPager
        urls={urls}
        className="flex-1"
        indicator="none"
        isZoomable
        targetIndex={index}
        onIndexChange={setIndex}
      />
      <View className="absolute left-5" style={{ top: top + 8 }}>
        <IconButton
          variant="primary"
          icon="close"
          label={t('common:actions.close')}
          onPress={navigation.goBack}
        />
      </View>
      <View
        className="absolute flex-row items-center gap-2 self-center rounded-full bg-primary"
        style={{ bottom: bottom + 20 }}>
        <IconButton
          variant="primary"
          icon="chevron-back"
          label={t('gallery.previous')}
          isDisabled={index === 0}
          onPress={() => setIndex(index - 1)}
        />
        <AppText variant="label" color="white" aria-live="polite">
          {index + 1} / {urls.length}
        </AppText>
        <IconButton
          variant="primary"
          icon="chevron-forward"
          label={t('gallery.next')}
          isDisabled={index === urls.length - 1}
          onPress={() => setIndex(index + 1)}
        />
      </View>
    </View>
  )
}
