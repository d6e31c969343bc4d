import { useMemo, type ReactElement } from 'react'
import { Platform, View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Icon } from '@/components/common/Icon'
import { Section } from '@/components/common/Section'
import { useDevice } from '@/lib/device/DeviceServices'
import { showErrorToast } from '@/lib/feedback'
import { getBoundsAround, type Coordinate } from '@/utils/geo'

const RADIUS_DEGREES = 0.003

const PIN = (
  <View className="h-14 w-14 items-center justify-center rounded-full bg-accent/30">
    <View className="h-10 w-10 items-center justify-center rounded-full bg-primary">
      <Icon name="home" size={18} color="white" />
    </View>
  </View>
)

function getDirectionsUrl({ lat, lng }: Coordinate): string {
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${lat},${lng}`
    : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`
}

type LocationSectionProps = Coordinate & { address: string }

export function LocationSection({ lat, lng, address }: LocationSectionProps): ReactElement {
  const { t } = useTranslation('explore')
  const { MapView, openUrl } = useDevice()
  const bounds = useMemo(() => getBoundsAround({ lat, lng }, RADIUS_DEGREES), [lat, lng])

  function openDirections(): void {
    openUrl(getDirectionsUrl({ lat, lng })).catch(() => showErrorToast(t('detail.noMapsApp')))
  }

  return (
    <Section
      title={t('detail.location')}
      action={{ label: t('detail.directions'), onPress: openDirections }}>
      <View className="h-44 overflow-hidden rounded-card bg-surface">
        <MapView
          targetBounds={bounds}
          isInteractive={false}
          markers={[{ key: 'listing', lat, lng, label: address, element: PIN }]}
        />
      </View>
    </Section>
  )
}
