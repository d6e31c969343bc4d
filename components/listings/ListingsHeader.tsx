import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Chip } from '@/components/common/Chip'
import { ChipRow } from '@/components/common/ChipRow'
import { useWorkspace } from '@/hooks/account/useCurrentUser'
import type { Schema } from '@/lib/api/types'
import type { PropertyStatus } from '@/server/src/rules/properties'

import { ActivityTiles } from './ActivityTiles'
import { StoredDraftNotice } from './StoredDraftNotice'
import { VerifyIdNotice } from './VerifyIdNotice'

const STATUS_FILTERS = ['published', 'review', 'draft', 'paused'] as const

type ListingsHeaderProps = {
  stats: Schema<'PropertyStats'> | undefined
  status: PropertyStatus | undefined
  onStatusChange: (status: PropertyStatus | undefined) => void
}

export function ListingsHeader({
  stats,
  status,
  onStatusChange
}: ListingsHeaderProps): ReactElement {
  const { t } = useTranslation('listings')
  const workspaceId = useWorkspace().id
  const totalCount = Object.values(stats?.countByStatus ?? {}).reduce(
    (sum, count) => sum + count,
    0
  )

  return (
    <View className="gap-3 pb-3">
      {totalCount > 0 && <ActivityTiles occupancyPercent={stats?.occupancyPercent ?? null} />}
      <VerifyIdNotice workspaceId={workspaceId} />
      <StoredDraftNotice workspaceId={workspaceId} />
      {totalCount > 0 && (
        <View className="-mx-5 -my-1">
          <ChipRow>
            <Chip
              label={`${t('manager.filters.all')} ${totalCount}`}
              isSelected={!status}
              onPress={() => onStatusChange(undefined)}
            />
            {STATUS_FILTERS.map((filter) => (
              <Chip
                key={filter}
                label={t(`manager.filters.${filter}`)}
                isSelected={filter === status}
                onPress={() => onStatusChange(filter)}
              />
            ))}
          </ChipRow>
        </View>
      )}
    </View>
  )
}
