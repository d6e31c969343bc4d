import { useState } from 'react'

import { useApiList, type ListQuery } from '@/hooks/common/useApiQuery'
import type { Schema } from '@/lib/api/types'
import { toManilaDate, type CalendarDate } from '@/server/src/rules/calendar'

type Slot = Schema<'OfferedViewingSlot'>

type SlotPicker = {
  query: ListQuery<Slot>
  dates: CalendarDate[]
  selectedDate: CalendarDate | undefined
  /** The slots on `selectedDate`. */
  slots: Slot[]
  selectedSlot: Slot | undefined
  bookedSlot: Slot | undefined
  selectDate: (date: CalendarDate) => void
  selectSlot: (slotId: string) => void
}

export function isSlotBookable({ booked, capacity, bookingId }: Slot): boolean {
  return booked < capacity && bookingId === null
}

function getSlotDate({ startsAt }: Slot): CalendarDate {
  return toManilaDate(new Date(startsAt))
}

/** Starts on the first date with a free spot. A selected slot that fills up is deselected. */
export function useSlotPicker(propertyId: string): SlotPicker {
  const query = useApiList('/properties/{id}/viewing-slots', {
    params: { id: propertyId },
    query: { limit: 50 }
  })
  const [chosenDate, selectDate] = useState<CalendarDate>()
  const [chosenSlotId, setChosenSlotId] = useState<string>()

  const dates = [...new Set(query.items.map(getSlotDate))]
  const firstBookableSlot = query.items.find(isSlotBookable)
  const defaultDate = firstBookableSlot ? getSlotDate(firstBookableSlot) : dates[0]
  const selectedDate = dates.find((date) => date === chosenDate) ?? defaultDate
  const slots = query.items.filter((slot) => getSlotDate(slot) === selectedDate)

  return {
    query,
    dates,
    selectedDate,
    slots,
    selectedSlot: slots.find((slot) => slot.id === chosenSlotId && isSlotBookable(slot)),
    bookedSlot: query.items.find(({ bookingId }) => bookingId !== null),
    selectDate,
    selectSlot(slotId) {
      selectDate(selectedDate)
      setChosenSlotId(slotId)
    }
  }
}
