import type { Database } from '../../database/database.ts'
import { RENTER_COLUMNS } from '../inquiries/boardQueries.ts'
import type { OfferedSlot, Slot } from './schemas.ts'

export type SlotRow = Slot & { workspaceId: string; propertyTitle: string }
type SlotFilter = { workspaceId: string; propertyId?: string; bookedOnly?: boolean }
export type SlotCursor = { startsAt: Date; id: string }

export type AttendeeRow = {
  slotId: string
  inquiryId: string
  assigneeId: string | null
  renterId: string
  renterName: string
  renterAvatarId: string | null
}

const SELECT_SLOT = `SELECT s.*, p.title AS property_title
  FROM viewing_slots s JOIN properties p ON p.id = s.property_id`

/** Takes the cursor's `startsAt`, `startsAt` and `id`. Expects `viewing_slots s`. */
export const AFTER_CURSOR = '(s.starts_at > ? OR (s.starts_at = ? AND s.id > ?))'

export function selectSlot(db: Database, id: string): Promise<SlotRow | undefined> {
  return db.selectOne(`${SELECT_SLOT} WHERE s.id = ?`, [id])
}

export function selectStartTimes(
  db: Database,
  propertyId: string,
  candidates: Date[]
): Promise<{ startsAt: Date }[]> {
  return db.selectAll(
    'SELECT starts_at FROM viewing_slots WHERE property_id = ? AND starts_at IN (?)',
    [propertyId, candidates]
  )
}

export async function insertSlots(db: Database, workspaceId: string, slots: Slot[]): Promise<void> {
  await db.execute(
    'INSERT INTO viewing_slots (id, workspace_id, property_id, starts_at, capacity) VALUES ?',
    [slots.map((slot) => [slot.id, workspaceId, slot.propertyId, slot.startsAt, slot.capacity])]
  )
}

/** Its bookings are deleted by the foreign key. */
export async function deleteSlot(db: Database, id: string): Promise<void> {
  await db.execute('DELETE FROM viewing_slots WHERE id = ?', [id])
}

export function selectOfferedSlots(
  db: Database,
  propertyId: string,
  renterId: string | null,
  after: SlotCursor,
  rowCount: number
): Promise<OfferedSlot[]> {
  return db.selectAll(
    `SELECT s.id, s.property_id, s.starts_at, s.capacity, s.booked, b.id AS booking_id
     FROM viewing_slots s
     LEFT JOIN inquiries i ON i.renter_id = ? AND i.property_id = s.property_id AND i.is_open = TRUE
     LEFT JOIN viewing_bookings b ON b.slot_id = s.id AND b.inquiry_id = i.id
     WHERE s.property_id = ? AND s.starts_at > ? ORDER BY s.starts_at LIMIT ?`,
    [renterId, propertyId, after.startsAt, rowCount]
  )
}

export function selectWorkspaceSlots(
  db: Database,
  { workspaceId, propertyId, bookedOnly }: SlotFilter,
  after: SlotCursor,
  rowCount: number
): Promise<SlotRow[]> {
  return db.selectAll(
    `${SELECT_SLOT}
     WHERE s.workspace_id = ? AND (? IS NULL OR s.property_id = ?) AND s.booked >= ?
       AND ${AFTER_CURSOR}
     ORDER BY s.starts_at, s.id LIMIT ?`,
    [
      ...[workspaceId, propertyId ?? null, propertyId ?? null, bookedOnly ? 1 : 0],
      ...[after.startsAt, after.startsAt, after.id, rowCount]
    ]
  )
}

export function selectAttendees(db: Database, slotIds: string[]): Promise<AttendeeRow[]> {
  return db.selectAll(
    `SELECT b.slot_id, b.inquiry_id, i.assignee_id, ${RENTER_COLUMNS}
     FROM viewing_bookings b JOIN inquiries i ON i.id = b.inquiry_id
     JOIN users u ON u.id = i.renter_id WHERE b.slot_id IN (?) ORDER BY b.id`,
    [slotIds]
  )
}

export function selectOwnersBookedSlots(
  db: Database,
  ownerId: string,
  now: Date
): Promise<SlotRow[]> {
  return db.selectAll(
    `${SELECT_SLOT} JOIN workspaces w ON w.id = s.workspace_id
     WHERE w.owner_id = ? AND s.starts_at > ? AND s.booked > 0 ORDER BY s.property_id`,
    [ownerId, now]
  )
}
