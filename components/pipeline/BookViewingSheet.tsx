import type { ReactElement } from 'react'

import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { EmptyState } from '@/components/common/EmptyState'
import { Notice } from '@/components/common/Notice'
import { Sheet } from '@/components/common/Sheet'
import { useOpenConversation } from '@/hooks/chat/useOpenConversation'
import { useApiWrite } from '@/hooks/common/useWrite'
import { useRequestNotificationPermission } from '@/hooks/notifications/useRequestNotificationPermission'
import { useSlotPicker } from '@/hooks/pipeline/useSlotPicker'
import { formatDateTime } from '@/lib/dates'

import { SheetQueryView } from './SheetQueryView'
import { SlotDatePicker } from './SlotDatePicker'
import { SlotOption } from './SlotOption'

type BookViewingSheetProps = { propertyId: string; onClose: () => void }

export function BookViewingSheet({ propertyId, onClose }: BookViewingSheetProps): ReactElement {
  const { t } = useTranslation('pipeline')
  const { query, dates, selectedDate, slots, selectedSlot, bookedSlot, selectDate, selectSlot } =
    useSlotPicker(propertyId)
  const openConversation = useOpenConversation()
  const requestNotificationPermission = useRequestNotificationPermission()
  const book = useApiWrite('post', '/viewing-slots/{id}/bookings', {
    successMessage: t(bookedSlot ? 'booking.rescheduled' : 'booking.booked'),
    onSuccess() {
      onClose()
      void requestNotificationPermission()
    }
  })

  async function askForTime(): Promise<void> {
    if (await openConversation.run({ propertyId })) onClose()
  }

  const submitLabel = selectedSlot
    ? t(bookedSlot ? 'booking.reschedule' : 'booking.book', {
        time: formatDateTime(selectedSlot.startsAt)
      })
    : t('booking.choose')

  return (
    <Sheet
      title={t(bookedSlot ? 'booking.rescheduleTitle' : 'booking.title')}
      subtitle={t('booking.subtitle')}
      onClose={onClose}
      footer={
        dates.length > 0 && (
          <Button
            label={submitLabel}
            isDisabled={!selectedSlot}
            isBusy={book.isPending}
            onPress={() => selectedSlot && book.run({ params: { id: selectedSlot.id } })}
          />
        )
      }>
      <SheetQueryView query={query}>
        {() =>
          dates.length === 0 ? (
            <EmptyState
              icon="calendar-outline"
              title={t('booking.emptyTitle')}
              message={t('booking.emptyMessage')}
              action={{ label: t('booking.ask'), onPress: askForTime }}
            />
          ) : (
            <>
              {bookedSlot && (
                <Notice
                  tone="info"
                  icon="calendar"
                  message={t('booking.current', { time: formatDateTime(bookedSlot.startsAt) })}
                />
              )}
              <SlotDatePicker
                dates={dates}
                value={selectedDate}
                onChange={selectDate}
                onLoadMore={query.hasNextPage ? () => void query.fetchNextPage() : undefined}
              />
              <View role="radiogroup" className="min-h-[194px] gap-2.5">
                {slots.map((slot) => (
                  <SlotOption
                    key={slot.id}
                    slot={slot}
                    isSelected={slot.id === selectedSlot?.id}
                    onPress={() => selectSlot(slot.id)}
                  />
                ))}
              </View>
            </>
          )
        }
      </SheetQueryView>
    </Sheet>
  )
}
