import type { ReactElement } from 'react'
import { ActivityIndicator, FlatList, useWindowDimensions, View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { RetryBanner } from '@/components/common/RetryBanner'
import { colors, SCREEN_GUTTER } from '@/constants/theme'
import { useApiQuery } from '@/hooks/common/useApiQuery'

import { MapCard } from './MapCard'

const CARD_GAP = 10
const MAX_CARD_WIDTH = 390
/** How much of the next card shows, beyond the gutter. */
const OVERLAP_WIDTH = 20

type MapCardStripProps = { propertyIds: string[] }

/** The selected marker's listing, or a swipeable row when several share a building. */
export function MapCardStrip({ propertyIds }: MapCardStripProps): ReactElement {
  const { t } = useTranslation()
  const query = useApiQuery(
    '/properties/cards',
    { query: { ids: propertyIds } },
    { isPersisted: false }
  )
  const fullWidth = Math.min(useWindowDimensions().width - 2 * SCREEN_GUTTER, MAX_CARD_WIDTH)
  const cardWidth = propertyIds.length > 1 ? fullWidth - OVERLAP_WIDTH : fullWidth

  if (!query.data) {
    if (query.error) return <RetryBanner query={query} />
    return (
      <View className="mx-5 my-3 h-[120px] justify-center rounded-card bg-white">
        <ActivityIndicator aria-label={t('loading')} color={colors.primary} />
      </View>
    )
  }
  return (
    <FlatList
      horizontal
      data={query.data.items}
      renderItem={({ item }) => <MapCard card={item} width={cardWidth} />}
      initialNumToRender={2}
      snapToInterval={cardWidth + CARD_GAP}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0 }}
      contentContainerStyle={{
        gap: CARD_GAP,
        paddingHorizontal: SCREEN_GUTTER,
        paddingVertical: 12
      }}
    />
  )
}
