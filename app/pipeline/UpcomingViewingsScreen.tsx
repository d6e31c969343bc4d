import { useState, type ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { Screen } from '@/components/common/Screen'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { SegmentedControl } from '@/components/common/SegmentedControl'
import { AddSlotButton } from '@/components/pipeline/AddSlotButton'
import { StaffSlotList } from '@/components/pipeline/StaffSlotList'
import { useWorkspace } from '@/hooks/account/useCurrentUser'
import type { ScreenProps } from '@/lib/navigation/routes'

const SEGMENTS = ['booked', 'all'] as const

export function UpcomingViewingsScreen({
  navigation
}: ScreenProps<'UpcomingViewings'>): ReactElement {
  const { t } = useTranslation('pipeline')
  const workspaceId = useWorkspace().id
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('booked')

  function addSlot(): void {
    // A new slot has no booking yet, so only this segment will show it.
    setSegment('all')
    navigation.navigate('NewViewingSlot', {})
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('slots.upcomingTitle')}
        trailing={<AddSlotButton workspaceId={workspaceId} onPress={addSlot} />}
      />
      <SegmentedControl
        className="mx-5 mb-1"
        options={SEGMENTS.map((value) => ({ value, label: t(`slots.${value}Tab`) }))}
        value={segment}
        onChange={setSegment}
      />
      <StaffSlotList
        key={segment}
        workspaceId={workspaceId}
        bookedOnly={segment === 'booked'}
        onAdd={addSlot}
      />
    </Screen>
  )
}
