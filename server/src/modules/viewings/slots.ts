import type { Context } from '../../context.ts'
import { createId } from '../../database/ids.ts'
import { runInTransaction } from '../../database/transaction.ts'
import { requireFound } from '../../http/errors.ts'
import { createPage, type Page, type PageQuery } from '../../http/pagination.ts'
import { DAY_MS, HOUR_MS } from '../../rules/calendar.ts'
import { MAX_SLOT_LEAD_DAYS } from '../../rules/viewings.ts'
import { hasPermission } from '../../rules/workspaces.ts'
import { toPerson } from '../inquiries/detail.ts'
import { sendNotifications } from '../notifications/delivery.ts'
import { lockPropertyRecord, requirePublicProperty } from '../properties/access.ts'
import { requirePermission } from '../workspaces/service.ts'
import { viewingErrors } from './errors.ts'
import { slotCancelledNotification } from './notifications.ts'
import { decodeSlotCursor } from './paging.ts'
import type { OfferedSlot, Slot, SlotBody, StaffSlot, StaffSlotQuery } from './schemas.ts'
import * as queries from './slotQueries.ts'

// Staff still need the attendee list while a viewing is under way.
const STAFF_VISIBILITY_MS = 2 * HOUR_MS

function getSortKey({ startsAt, id }: Slot): queries.SlotCursor {
  return { startsAt, id }
}

/** Skips the weeks that already have a slot at that time, and returns the first slot created. */
export async function createSlots(
  context: Context,
  userId: string,
  propertyId: string,
  { startsAt, capacity, weekCount }: SlotBody
): Promise<Slot & { createdCount: number }> {
  return runInTransaction(context, async (transaction) => {
    const { workspaceId } = await lockPropertyRecord(transaction, propertyId)
    await requirePermission(transaction, userId, workspaceId, 'handleInquiries')
    const leadMs = startsAt.getTime() - transaction.clock.now().getTime()
    if (leadMs <= 0) throw viewingErrors.slot_in_past('startsAt')
    if (leadMs > MAX_SLOT_LEAD_DAYS * DAY_MS) throw viewingErrors.slot_too_far_ahead('startsAt')

    const startTimes = Array.from(
      { length: weekCount },
      (_, weekIndex) => new Date(startsAt.getTime() + weekIndex * 7 * DAY_MS)
    )
    const existing = await queries.selectStartTimes(transaction.db, propertyId, startTimes)
    const takenTimestamps = new Set(existing.map((slot) => slot.startsAt.getTime()))
    const slots = startTimes
      .filter((startTime) => !takenTimestamps.has(startTime.getTime()))
      .map((startTime) => ({
        id: createId(),
        propertyId,
        startsAt: startTime,
        capacity,
        booked: 0
      }))
    const [firstSlot] = slots
    if (!firstSlot) throw viewingErrors.slot_exists('startsAt')
    await queries.insertSlots(transaction.db, workspaceId, slots)
    return { ...firstSlot, createdCount: slots.length }
  })
}

export async function listOfferedSlots(
  context: Context,
  renterId: string | null,
  propertyId: string,
  { cursor, limit }: PageQuery
): Promise<Page<OfferedSlot>> {
  await requirePublicProperty(context, propertyId)
  const after = decodeSlotCursor(context, cursor)
  const slots = await queries.selectOfferedSlots(context.db, propertyId, renterId, after, limit + 1)
  return createPage(slots, limit, getSortKey)
}

export async function listStaffSlots(
  context: Context,
  userId: string,
  workspaceId: string,
  { cursor, limit, ...filter }: StaffSlotQuery
): Promise<Page<StaffSlot>> {
  const { db, clock } = context
  const role = await requirePermission(context, userId, workspaceId, 'read')
  const earliest = new Date(clock.now().getTime() - STAFF_VISIBILITY_MS)
  const after = decodeSlotCursor(context, cursor, earliest)
  const slots = await queries.selectWorkspaceSlots(db, { ...filter, workspaceId }, after, limit + 1)
  const bookedSlotIds = slots.filter(({ booked }) => booked > 0).map(({ id }) => id)
  const attendees = bookedSlotIds.length > 0 ? await queries.selectAttendees(db, bookedSlotIds) : []
  const visibleAttendees = attendees.filter(
    ({ assigneeId }) => hasPermission(role, 'readAll') || assigneeId === userId
  )
  const items = slots.map((slot) => ({
    ...slot,
    attendees: visibleAttendees
      .filter(({ slotId }) => slotId === slot.id)
      .map(({ inquiryId, renterId, renterName, renterAvatarId }) => ({
        inquiryId,
        renter: toPerson(context, renterId, renterName, renterAvatarId)
      }))
  }))
  return createPage(items, limit, getSortKey)
}

/** Deletes the slot and notifies the renters who booked it. The caller holds the property lock. */
export async function removeSlot(transaction: Context, slot: queries.SlotRow): Promise<void> {
  const attendees = await queries.selectAttendees(transaction.db, [slot.id])
  await queries.deleteSlot(transaction.db, slot.id)
  await sendNotifications(
    transaction,
    slotCancelledNotification,
    attendees.map(({ renterId, inquiryId }) => ({
      userId: renterId,
      params: slot,
      path: `/applications/${inquiryId}`
    }))
  )
}

export function cancelSlot(context: Context, userId: string, slotId: string): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const slot = requireFound(await queries.selectSlot(transaction.db, slotId))
    const role = await requirePermission(transaction, userId, slot.workspaceId, 'handleInquiries')
    if (slot.startsAt <= transaction.clock.now()) throw viewingErrors.slot_started()
    await lockPropertyRecord(transaction, slot.propertyId)
    if (!hasPermission(role, 'manage')) {
      const attendees = await queries.selectAttendees(transaction.db, [slotId])
      if (attendees.some(({ assigneeId }) => assigneeId !== userId)) {
        throw viewingErrors.slot_shared()
      }
    }
    await removeSlot(transaction, slot)
  })
}
