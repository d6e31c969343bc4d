import { useState, type ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { SegmentedControl } from '@/components/common/SegmentedControl'
import { ResultsList } from '@/components/explore/ResultsList'
import { ResultsMap } from '@/components/explore/ResultsMap'

const VIEWS = ['list', 'map'] as const

export function ExploreScreen(): ReactElement {
  const { t } = useTranslation('explore')
  const [view, setView] = useState<(typeof VIEWS)[number]>('list')
  const Results = view === 'list' ? ResultsList : ResultsMap
  const viewSwitch = (
    <SegmentedControl
      options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
      value={view}
      onChange={setView}
      className="w-32"
    />
  )
  return <Results viewSwitch={viewSwitch} />
}
