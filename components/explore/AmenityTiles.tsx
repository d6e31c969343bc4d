import { useState, type ReactElement } from 'react'
import { Pressable, View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { IconTile } from '@/components/common/IconTile'
import { AMENITY_ICONS } from '@/constants/amenities'
import type { IconName } from '@/constants/icons'
import type { Amenity } from '@/server/src/rules/properties'

const TILES_PER_ROW = 4
const TILE_CLASS = 'w-1/4 items-center gap-1 px-0.5'

function renderTile(icon: IconName, label: string): ReactElement {
  return (
    <>
      <IconTile icon={icon} />
      <AppText variant="caption" color="muted" className="text-center">
        {label}
      </AppText>
    </>
  )
}

type AmenityTilesProps = { amenities: Amenity[] }

/** One row of amenities, whose last tile reveals the rest. */
export function AmenityTiles({ amenities }: AmenityTilesProps): ReactElement {
  const { t } = useTranslation('explore')
  const [isExpanded, setIsExpanded] = useState(false)
  const isCollapsed = !isExpanded && amenities.length > TILES_PER_ROW
  const shownAmenities = isCollapsed ? amenities.slice(0, TILES_PER_ROW - 1) : amenities
  const hiddenCount = amenities.length - shownAmenities.length

  return (
    <View className="-mx-2 flex-row flex-wrap gap-y-3">
      {shownAmenities.map((amenity) => (
        <View key={amenity} className={TILE_CLASS}>
          {renderTile(AMENITY_ICONS[amenity], t(`amenities.${amenity}`))}
        </View>
      ))}
      {isCollapsed && (
        <Pressable
          role="button"
          onPress={() => setIsExpanded(true)}
          className={`${TILE_CLASS} active:opacity-70`}>
          {renderTile('ellipsis-horizontal', t('detail.moreAmenities', { hiddenCount }))}
        </Pressable>
      )}
    </View>
  )
}
