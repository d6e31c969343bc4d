import type { ReactElement } from 'react'

import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { QueryList } from '@/components/common/QueryList'
import { usePermission } from '@/hooks/account/useCurrentUser'
import { useApiList } from '@/hooks/common/useApiQuery'
import { useApiWrite } from '@/hooks/common/useWrite'
import type { Schema } from '@/lib/api/types'
import { formatDateTime, formatPattern } from '@/lib/dates'
import { confirmAction } from '@/lib/feedback'
import { isUpcoming } from '@/lib/pipeline/viewings'

import { StaffSlotCard } from './StaffSlotCard'

type Slot = Schema<'StaffViewingSlot'>

type StaffSlotListProps = {
  workspaceId: string
  propertyId?: string
  bookedOnly?: boolean
  onAdd: () => void
}

function formatDay({ startsAt }: Slot): string {
  return formatPattern(startsAt, 'EEEE, MMMM d')
}

/** Upcoming slots under a heading for each day. */
export function StaffSlotList({
  workspaceId,
  propertyId,
  bookedOnly = false,
  onAdd
}: StaffSlotListProps): ReactElement {
  const { t } = useTranslation('pipeline')
  const canWrite = usePermission('handleInquiries', workspaceId)
  const query = useApiList('/workspaces/{id}/viewing-slots', {
    params: { id: workspaceId },
    query: { propertyId, bookedOnly }
  })
  const cancel = useApiWrite('delete', '/viewing-slots/{id}', {
    successMessage: t('slots.cancelled')
  })

  // An agent may cancel only a slot whose every attendee they can see.
  function canCancel({ startsAt, booked, attendees }: Slot): boolean {
    return canWrite && isUpcoming(startsAt) && attendees.length === booked
  }

  async function confirmCancellation({ id, startsAt, booked }: Slot): Promise<void> {
    const time = formatDateTime(startsAt)
    const isConfirmed = await confirmAction({
      title: t('slots.cancelTitle'),
      message:
        booked > 0
          ? t('slots.cancelMessage', { count: booked, time })
          : t('slots.cancelEmptyMessage', { time }),
      confirmLabel: t('slots.cancel'),
      isDestructive: true
    })
    if (isConfirmed) await cancel.run({ params: { id } })
  }

  function renderSlot(slot: Slot, index: number): ReactElement {
    const previousSlot = query.items[index - 1]
    const isFirstOfDay = !previousSlot || formatDay(previousSlot) !== formatDay(slot)
    return (
      <View>
        {isFirstOfDay && (
          <AppText role="heading" variant="label" color="muted" className="py-2">
            {formatDay(slot)}
          </AppText>
        )}
        <StaffSlotCard
          slot={slot}
          hasPropertyTitle={!propertyId}
          onCancel={canCancel(slot) ? () => confirmCancellation(slot) : undefined}
        />
      </View>
    )
  }

  return (
    <QueryList
      query={query}
      skeleton="cards"
      gap={10}
      getKey={({ id }) => id}
      renderItem={renderSlot}
      empty={{
        icon: 'calendar-outline',
        title: t(bookedOnly ? 'slots.noBookingsTitle' : 'slots.emptyTitle'),
        message: t(bookedOnly ? 'slots.noBookingsMessage' : 'slots.emptyMessage'),
        action: canWrite ? { label: t('slots.add'), onPress: onAdd } : undefined
      }}
    />
  )
}
