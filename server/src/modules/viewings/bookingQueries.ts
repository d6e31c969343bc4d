import type { Database } from '../../database/database.ts'
import type { Booking } from './schemas.ts'
import { AFTER_CURSOR, type SlotCursor } from './slotQueries.ts'

export type BookingRow = Booking & { renterId: string }

const BOOKING_TABLES = `viewing_bookings b JOIN viewing_slots s ON s.id = b.slot_id
  JOIN inquiries i ON i.id = b.inquiry_id`

const SELECT_BOOKING = `SELECT b.id, b.slot_id, b.inquiry_id, i.renter_id, s.property_id,
    s.starts_at, p.title AS property_title
  FROM ${BOOKING_TABLES} JOIN properties p ON p.id = s.property_id`

export function selectBookings(db: Database, ids: string[]): Promise<BookingRow[]> {
  return db.selectAll(`${SELECT_BOOKING} WHERE b.id IN (?)`, [ids])
}

export function selectUpcomingBooking(
  db: Database,
  inquiryId: string,
  now: Date
): Promise<BookingRow | undefined> {
  return db.selectOne(`${SELECT_BOOKING} WHERE b.inquiry_id = ? AND s.starts_at > ?`, [
    inquiryId,
    now
  ])
}

export function selectRenterBookingPage(
  db: Database,
  renterId: string,
  after: SlotCursor,
  rowCount: number
): Promise<BookingRow[]> {
  return db.selectAll(
    `${SELECT_BOOKING} WHERE i.renter_id = ? AND ${AFTER_CURSOR}
     ORDER BY s.starts_at, s.id LIMIT ?`,
    [renterId, after.startsAt, after.startsAt, after.id, rowCount]
  )
}

export function selectRenterBookings(db: Database, renterId: string): Promise<BookingRow[]> {
  return db.selectAll(`${SELECT_BOOKING} WHERE i.renter_id = ? ORDER BY s.property_id, b.id`, [
    renterId
  ])
}

export async function countUpcomingBookings(
  db: Database,
  { workspaceId, assigneeId }: { workspaceId: string; assigneeId?: string },
  now: Date
): Promise<number> {
  const row = await db.selectOne<{ bookingCount: number }>(
    `SELECT COUNT(*) AS booking_count FROM ${BOOKING_TABLES}
     WHERE s.workspace_id = ? AND s.starts_at > ? AND (? IS NULL OR i.assignee_id = ?)`,
    [workspaceId, now, assigneeId ?? null, assigneeId ?? null]
  )
  return row?.bookingCount ?? 0
}

/** Returns false, and inserts nothing, when the slot is full. */
export async function insertBooking(
  db: Database,
  { id, slotId, inquiryId }: Booking,
  remindAt: Date | null
): Promise<boolean> {
  const updatedCount = await db.execute(
    'UPDATE viewing_slots SET booked = booked + 1 WHERE id = ? AND booked < capacity',
    [slotId]
  )
  if (updatedCount === 0) return false
  await db.execute('INSERT INTO viewing_bookings (id, slot_id, inquiry_id, remind_at) VALUES (?)', [
    [id, slotId, inquiryId, remindAt]
  ])
  return true
}

/** Returns false when the booking no longer exists. */
export async function deleteBooking(db: Database, { id, slotId }: Booking): Promise<boolean> {
  if ((await db.execute('DELETE FROM viewing_bookings WHERE id = ?', [id])) === 0) return false
  await db.execute('UPDATE viewing_slots SET booked = booked - 1 WHERE id = ?', [slotId])
  return true
}

/** Marks up to `rowCount` due reminders as sent, and returns their booking ids. */
export async function claimDueReminders(
  db: Database,
  now: Date,
  rowCount: number
): Promise<string[]> {
  const rows = await db.selectAll<{ id: string }>(
    'SELECT id FROM viewing_bookings WHERE remind_at <= ? LIMIT ? FOR UPDATE SKIP LOCKED',
    [now, rowCount]
  )
  const ids = rows.map(({ id }) => id)
  if (ids.length > 0) {
    await db.execute('UPDATE viewing_bookings SET remind_at = NULL WHERE id IN (?)', [ids])
  }
  return ids
}
