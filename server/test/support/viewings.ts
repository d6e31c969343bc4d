import type { Slot } from '../../src/modules/viewings/schemas.ts'
import { createSlots } from '../../src/modules/viewings/slots.ts'
import { addDays, toInstant, toManilaDate } from '../../src/rules/calendar.ts'
import type { LaunchedServer } from './launchServer.ts'

/** Creates a slot `dayOffset` days from today, at `time` in Manila. */
export function createSlot(
  { context }: LaunchedServer,
  staff: { id: string },
  propertyId: string,
  { dayOffset = 5, time = '13:30', capacity = 1 } = {}
): Promise<Slot> {
  const startsAt = toInstant(addDays(toManilaDate(context.clock.now()), dayOffset), time)
  return createSlots(context, staff.id, propertyId, { startsAt, capacity, weekCount: 1 })
}
