import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

export function ThreadSkeleton(): ReactElement {
  const { t } = useTranslation()
  return (
    <View
      role="progressbar"
      aria-label={t('loading')}
      className="flex-1 justify-end gap-3 overflow-hidden px-5 py-4">
      <View className="h-10 w-1/2 rounded-card bg-surface" />
      <View className="h-20 w-3/4 self-end rounded-card bg-surface" />
      <View className="h-16 w-2/3 rounded-card bg-surface" />
      <View className="h-10 w-2/5 self-end rounded-card bg-surface" />
    </View>
  )
}
