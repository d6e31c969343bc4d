import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { ProgressBar } from '@/components/common/ProgressBar'

type OccupancyBarProps = { capacity: number; vacancyCount: number }

export function OccupancyBar({ capacity, vacancyCount }: OccupancyBarProps): ReactElement {
  const { t } = useTranslation('listings')
  const taken = capacity - vacancyCount
  return (
    <View className="flex-row items-center gap-2">
      <ProgressBar fraction={taken / capacity} className="min-w-6 flex-1" />
      <AppText variant="caption" color="muted" className="shrink">
        {t('occupancy', { taken, capacity })}
      </AppText>
    </View>
  )
}
