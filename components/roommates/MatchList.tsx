import { useState, type ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { Chip } from '@/components/common/Chip'
import { ChipRow } from '@/components/common/ChipRow'
import type { EmptyStateProps } from '@/components/common/EmptyState'
import { QueryList } from '@/components/common/QueryList'
import { useApiList } from '@/hooks/common/useApiQuery'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import type { Schema } from '@/lib/api/types'

import { HiddenProfileNotice } from './HiddenProfileNotice'
import { MatchCard } from './MatchCard'

const NO_FILTERS = { verifiedOnly: false, budgetOverlap: false }

type MatchListProps = { profile: Schema<'LifestyleProfile'> }

export function MatchList({ profile }: MatchListProps): ReactElement {
  const { t } = useTranslation('roommates')
  const navigation = useAppNavigation()
  const [filters, setFilters] = useState(NO_FILTERS)
  const { verifiedOnly, budgetOverlap } = filters
  const matches = useApiList('/roommates/matches', { query: filters })
  const empty: EmptyStateProps =
    verifiedOnly || budgetOverlap
      ? {
          icon: 'search',
          title: t('matches.filteredTitle'),
          message: t('matches.filteredMessage'),
          action: { label: t('matches.clearFilters'), onPress: () => setFilters(NO_FILTERS) }
        }
      : {
          icon: 'people-outline',
          title: t('matches.emptyTitle'),
          message: t('matches.emptyMessage', { city: profile.city.name }),
          action: { label: t('editProfile'), onPress: () => navigation.navigate('LifestyleEditor') }
        }

  return (
    <>
      <ChipRow>
        <Chip
          icon="shield-checkmark"
          label={t('matches.verifiedOnly')}
          isSelected={verifiedOnly}
          onPress={() => setFilters({ ...filters, verifiedOnly: !verifiedOnly })}
        />
        <Chip
          icon="cash-outline"
          label={t('matches.budgetOverlap')}
          isSelected={budgetOverlap}
          onPress={() => setFilters({ ...filters, budgetOverlap: !budgetOverlap })}
        />
      </ChipRow>
      <QueryList
        query={matches}
        getKey={({ userId }) => userId}
        renderItem={(match) => <MatchCard match={match} />}
        skeleton="cards"
        gap={12}
        empty={empty}
        header={profile.isVisible ? undefined : <HiddenProfileNotice profile={profile} />}
      />
    </>
  )
}
