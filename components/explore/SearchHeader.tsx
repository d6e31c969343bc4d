import { useState, type ReactElement } from 'react'
import { ActivityIndicator, Pressable, View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AccountButton } from '@/components/common/AccountButton'
import { AppText } from '@/components/common/AppText'
import { Icon } from '@/components/common/Icon'
import { IconButton } from '@/components/common/IconButton'
import { ListRow } from '@/components/common/ListRow'
import { colors, floatingShadow } from '@/constants/theme'
import { useNearbySearch } from '@/hooks/explore/useNearbySearch'
import { countFilters, summarizeFilters } from '@/lib/explore/filters'
import { selectCity, useSearchStore } from '@/lib/explore/searchStore'

import { CitySheet } from './CitySheet'
import { FiltersSheet } from './FiltersSheet'

export function SearchHeader(): ReactElement {
  const { t } = useTranslation('explore')
  const { city, area, filters } = useSearchStore()
  const { searchNearby, isLocating } = useNearbySearch()
  const [openSheet, setOpenSheet] = useState<'city' | 'filters'>()
  const closeSheet = (): void => setOpenSheet(undefined)
  const placeName = area ? t('city.mapArea') : (city?.name ?? t('city.anywhere'))
  const summary = summarizeFilters(filters)

  const shortcuts = (
    <>
      <ListRow
        icon="navigate"
        tone="info"
        title={t('city.nearMe')}
        subtitle={t('city.nearMeHint')}
        trailing={false}
        onPress={() => {
          closeSheet()
          void searchNearby()
        }}
      />
      <ListRow
        icon="earth"
        tone="warning"
        title={t('city.anywhere')}
        subtitle={t('city.wholeCountry')}
        trailing={false}
        onPress={() => {
          closeSheet()
          selectCity(null)
        }}
      />
    </>
  )

  return (
    <View pointerEvents="box-none" className="flex-row items-center gap-2 px-5 py-2">
      <Pressable
        role="button"
        aria-label={`${t('city.title')} ${placeName}, ${summary}`}
        onPress={() => setOpenSheet('city')}
        style={floatingShadow}
        className="min-h-[52px] flex-1 flex-row items-center gap-2 rounded-full bg-white px-3.5 py-1 active:opacity-70">
        {isLocating ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <Icon name="search" />
        )}
        <View className="flex-1">
          <AppText variant="bodyBold" numberOfLines={1}>
            {placeName}
          </AppText>
          <AppText variant="caption" color="muted" numberOfLines={2}>
            {summary}
          </AppText>
        </View>
      </Pressable>
      <IconButton
        variant="primary"
        icon="options-outline"
        label={t('filters.title')}
        badgeCount={countFilters(filters)}
        onPress={() => setOpenSheet('filters')}
      />
      <AccountButton />
      {openSheet === 'city' && (
        <CitySheet
          title={t('city.title')}
          shortcuts={shortcuts}
          onSelect={selectCity}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'filters' && <FiltersSheet onClose={closeSheet} />}
    </View>
  )
}
