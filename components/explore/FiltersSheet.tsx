import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { Sheet } from '@/components/common/Sheet'
import { useAppForm } from '@/hooks/common/useAppForm'
import {
  filtersSchema,
  toFilterValues,
  type Filters,
  type FilterValues
} from '@/lib/explore/filters'
import { applyFilters, useSearchStore } from '@/lib/explore/searchStore'

import { FilterFields } from './FilterFields'
import { ShowResultsButton } from './ShowResultsButton'

type FiltersSheetProps = { onClose: () => void }

export function FiltersSheet({ onClose }: FiltersSheetProps): ReactElement {
  const { t } = useTranslation('explore')
  const appliedFilters = useSearchStore((state) => state.filters)
  const form = useAppForm<FilterValues, Filters>(filtersSchema, toFilterValues(appliedFilters))
  const submit = form.handleSubmit((filters) => {
    applyFilters(filters)
    onClose()
  })

  const footer = (
    <View className="flex-row gap-2">
      <Button
        variant="text"
        label={t('filters.clearAll')}
        onPress={() => form.reset(toFilterValues({}))}
      />
      <ShowResultsButton control={form.control} onPress={submit} />
    </View>
  )
  return (
    <Sheet title={t('filters.title')} onClose={onClose} footer={footer}>
      <FilterFields control={form.control} />
    </Sheet>
  )
}
