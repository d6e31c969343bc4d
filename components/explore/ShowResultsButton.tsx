import type { ReactElement } from 'react'

import { useWatch, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { useApiQuery } from '@/hooks/common/useApiQuery'
import { useDebouncedValue } from '@/hooks/common/useDebouncedValue'
import {
  filtersSchema,
  formatResultCount,
  type Filters,
  type FilterValues
} from '@/lib/explore/filters'
import { toFiltersQuery, useSearchStore } from '@/lib/explore/searchStore'

type ShowResultsButtonProps = {
  control: Control<FilterValues, unknown, Filters>
  onPress: () => void
}

/** Counts the matches of the filters being edited. */
export function ShowResultsButton({ control, onPress }: ShowResultsButtonProps): ReactElement {
  const { t } = useTranslation('explore')
  const search = useSearchStore()
  const filters = filtersSchema.safeParse(useDebouncedValue(useWatch({ control }))).data
  const { data: result } = useApiQuery(
    '/properties/count',
    { query: toFiltersQuery({ ...search, filters: filters ?? {} }) },
    { isEnabled: filters !== undefined, keepsPreviousData: true, isPersisted: false }
  )
  const label =
    filters && result
      ? t('filters.show', { results: formatResultCount(result) })
      : t('filters.showUnknown')
  return <Button label={label} onPress={onPress} className="flex-1" />
}
