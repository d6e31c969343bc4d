import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { colors, TONE_COLORS } from '@/constants/theme'
import { usePermission, useWorkspace } from '@/hooks/account/useCurrentUser'
import { useApiQuery } from '@/hooks/common/useApiQuery'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'

const NO_VALUE = '–'

type ActivityTilesProps = { occupancyPercent: number | null }

export function ActivityTiles({ occupancyPercent }: ActivityTilesProps): ReactElement {
  const { t } = useTranslation('listings')
  const navigation = useAppNavigation()
  const canSeeTenants = usePermission('readAll')
  const { data: activity } = useApiQuery('/workspaces/{id}/activity', {
    params: { id: useWorkspace().id }
  })

  const tiles = [
    {
      label: t('manager.newInquiries'),
      value: activity?.newInquiryCount ?? NO_VALUE,
      ...TONE_COLORS.warning,
      onPress: () => navigation.navigate('Tabs', { screen: 'Pipeline' })
    },
    {
      label: t('manager.viewings'),
      value: activity?.upcomingViewingCount ?? NO_VALUE,
      ...TONE_COLORS.info,
      onPress: () => navigation.navigate('UpcomingViewings')
    },
    {
      label: t('manager.occupied'),
      value: occupancyPercent === null ? NO_VALUE : `${occupancyPercent}%`,
      ...TONE_COLORS.success,
      onPress: canSeeTenants ? () => navigation.navigate('Tabs', { screen: 'Tenants' }) : undefined
    }
  ]

  return (
    <View className="flex-row gap-2">
      {tiles.map(({ label, value, background, foreground, onPress }) => (
        <Pressable
          key={label}
          role={onPress && 'button'}
          disabled={!onPress}
          onPress={onPress}
          className="flex-1 rounded-control py-2.5 pl-2.5 active:opacity-70"
          style={{ backgroundColor: colors[background] }}>
          <AppText variant="heading" color={foreground}>
            {value}
          </AppText>
          <AppText variant="caption" weight="bold" color={foreground}>
            {label}
          </AppText>
        </Pressable>
      ))}
    </View>
  )
}
