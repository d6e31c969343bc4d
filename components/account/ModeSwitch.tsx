import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { SegmentedControl } from '@/components/common/SegmentedControl'
import { useCurrentUser, useMode } from '@/hooks/account/useCurrentUser'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import { selectMode } from '@/lib/stores/session'

const MODES = ['renting', 'managing'] as const

export function ModeSwitch(): ReactElement | null {
  const { t } = useTranslation('account')
  const navigation = useAppNavigation()
  const { roles, workspaces } = useCurrentUser()
  const mode = useMode()
  if (!roles.includes('renter') || workspaces.length === 0) return null

  return (
    <SegmentedControl
      options={MODES.map((value) => ({ value, label: t(`modes.${value}`) }))}
      value={mode}
      onChange={(newMode) => {
        selectMode(newMode)
        navigation.popToTop()
      }}
    />
  )
}
