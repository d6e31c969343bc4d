import { useTranslation } from 'react-i18next'

import { useMode } from '@/hooks/account/useCurrentUser'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'

/** Returns an empty state's action that opens Explore, or undefined in a mode without that tab. */
export function useExploreAction(): { label: string; onPress: () => void } | undefined {
  const { t } = useTranslation('explore')
  const navigation = useAppNavigation()
  if (useMode() !== 'renting') return undefined
  return {
    label: t('saved.explore'),
    onPress: () => navigation.popTo('Tabs', { screen: 'Explore' })
  }
}
