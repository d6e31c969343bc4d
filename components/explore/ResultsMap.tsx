import type { ReactElement, ReactNode } from 'react'
import { ActivityIndicator, Pressable, View } from 'react-native'

import { useTranslation } from 'react-i18next'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { AppText } from '@/components/common/AppText'
import { Icon } from '@/components/common/Icon'
import { IconButton } from '@/components/common/IconButton'
import { RetryBanner } from '@/components/common/RetryBanner'
import { colors, floatingShadow } from '@/constants/theme'
import { useBottomInset } from '@/hooks/common/useBottomInset'
import { useMapSearch } from '@/hooks/explore/useMapSearch'
import { useNearbySearch } from '@/hooks/explore/useNearbySearch'
import { useDevice } from '@/lib/device/DeviceServices'
import type { MapMarker } from '@/lib/device/mapView'
import type { MarkerGroup } from '@/lib/explore/clusters'
import { formatPesos } from '@/server/src/rules/money'

import { MapCardStrip } from './MapCardStrip'
import { MapResultNotice } from './MapResultNotice'
import { MarkerBubble } from './MarkerBubble'
import { SearchHeader } from './SearchHeader'

type ResultsMapProps = { viewSwitch: ReactNode }

export function ResultsMap({ viewSwitch }: ResultsMapProps): ReactElement {
  const { t } = useTranslation(['explore', 'common'])
  const { MapView } = useDevice()
  const { top } = useSafeAreaInsets()
  const bottomInset = useBottomInset()
  const map = useMapSearch()
  const { searchNearby, isLocating } = useNearbySearch()

  function toMapMarker(group: MarkerGroup): MapMarker {
    const { lat, lng, markers } = group
    const [{ id, pricePhp }] = markers
    const isSelected = markers.some((marker) => map.selectedIds.includes(marker.id))
    return {
      lat,
      lng,
      key: [id, pricePhp, markers.length, isSelected].join(),
      label:
        markers.length > 1
          ? t('map.cluster', { total: markers.length })
          : t('map.marker', { price: formatPesos(pricePhp) }),
      element: <MarkerBubble group={group} isSelected={isSelected} />,
      isRaised: isSelected,
      onPress: () => map.openGroup(group)
    }
  }

  return (
    // The map ends at the tab bar, which would otherwise hide its legal notice.
    <View className="flex-1 bg-surface" style={{ paddingBottom: bottomInset }}>
      <MapView
        targetBounds={map.targetBounds}
        markers={map.groups.map(toMapMarker)}
        onBoundsChange={map.trackBounds}
        onPress={map.clearSelection}
      />
      <View pointerEvents="box-none" className="absolute inset-x-0" style={{ top }}>
        <SearchHeader />
        <View pointerEvents="box-none" className="flex-row items-center gap-2 px-5 py-1">
          {map.searchVisibleArea && (
            <Pressable
              role="button"
              onPress={map.searchVisibleArea}
              style={floatingShadow}
              className="min-h-11 shrink flex-row items-center gap-1.5 rounded-full bg-primary px-3.5 active:opacity-70">
              <Icon name="refresh" size={16} color="white" />
              <AppText variant="label" color="white" className="shrink">
                {t('map.searchArea')}
              </AppText>
            </Pressable>
          )}
          {(map.query.isLoading || isLocating) && (
            <View className="h-11 w-11 justify-center rounded-full bg-white" style={floatingShadow}>
              <ActivityIndicator aria-label={t('common:loading')} color={colors.primary} />
            </View>
          )}
          <View className="ml-auto rounded-[14px] bg-white" style={floatingShadow}>
            {viewSwitch}
          </View>
        </View>
        <RetryBanner query={map.query} />
      </View>
      <View
        pointerEvents="box-none"
        className="absolute inset-x-0 min-h-[68px]"
        style={{ bottom: bottomInset + 16 }}>
        <IconButton
          variant="floating"
          icon="navigate"
          label={t('map.locate')}
          isDisabled={isLocating}
          onPress={() => void searchNearby()}
          className="mr-5 self-end"
        />
        {map.selectedIds.length > 0 ? (
          <MapCardStrip key={map.selectedIds[0]} propertyIds={map.selectedIds} />
        ) : (
          <MapResultNotice query={map.query} />
        )}
      </View>
    </View>
  )
}
