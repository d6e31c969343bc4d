import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/common/ListRow'
import { QueryList } from '@/components/common/QueryList'
import { SearchField } from '@/components/common/SearchField'
import { Sheet } from '@/components/common/Sheet'
import { useApiList } from '@/hooks/common/useApiQuery'
import { useDebouncedValue } from '@/hooks/common/useDebouncedValue'
import type { Schema } from '@/lib/api/types'

type CitySheetProps = {
  title: string
  /** Rows above the suggested cities, shown until the user types. */
  shortcuts?: ReactElement
  onSelect: (city: Schema<'City'>) => void
  onClose: () => void
}

export function CitySheet({ title, shortcuts, onSelect, onClose }: CitySheetProps): ReactElement {
  const { t } = useTranslation('explore')
  const [text, setText] = useState('')
  const query = useDebouncedValue(text.trim(), 150)
  const cities = useApiList(
    '/cities',
    { query: { query } },
    { keepsPreviousData: true, isPersisted: query === '' }
  )

  return (
    <Sheet title={title} onClose={onClose} isFullHeight>
      <View className="px-5 pb-1">
        <SearchField placeholder={t('city.search')} onChangeText={setText} autoFocus />
      </View>
      <QueryList
        query={cities}
        getKey={({ code }) => code}
        header={query === '' ? shortcuts : undefined}
        renderItem={(city) => (
          <ListRow
            icon="location-outline"
            title={city.name}
            subtitle={city.province}
            trailing={false}
            onPress={() => {
              onClose()
              onSelect(city)
            }}
          />
        )}
        empty={{ icon: 'location', title: t('city.emptyTitle'), message: t('city.emptyMessage') }}
      />
    </Sheet>
  )
}
