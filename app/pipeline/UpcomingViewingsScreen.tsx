import { useState, type ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { Screen } from '@/components/common/Screen'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { SegmentedControl } from '@/components/common/SegmentedControl'
import { AddSlotButton } from '@/components/pipeline/AddSlotButton'
import { StaffSlotList } from '@/components/pipeline/StaffSlotList'
import { useWorkspace } from '@/hooks/account/useCurrentUser'

const SEGMENTS = ['booked', 'all'] as const

export function UpcomingViewingsScreen(): ReactElement {
  const { t } = useTranslation('pipeline')
  const workspaceId = useWorkspace().id
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('booked')
  return (
    <Screen>
      <ScreenHeader
        title={t('slots.upcomingTitle')}
        trailing={<AddSlotButton workspaceId={workspaceId} />}
      />
      <SegmentedControl
        className="mx-5 mb-1"
        options={SEGMENTS.map((value) => ({ value, label: t(`slots.${value}Tab`) }))}
        value={segment}
        onChange={setSegment}
      />
      <StaffSlotList key={segment} workspaceId={workspaceId} bookedOnly={segment === 'booked'} />
    </Screen>
  )
}
