import { z } from 'zod'

import type { Context } from '../../context.ts'
import { idInput, instantInput } from '../../http/fields.ts'
import { decodeCursor, decodeIdCursor } from '../../http/pagination.ts'
import type { SlotCursor } from './slotQueries.ts'

const slotCursor = z.object({ startsAt: instantInput, id: idInput })

/** Returns the position after which a list of upcoming slots continues; never before `earliest`. */
export function decodeSlotCursor(
  { clock }: Context,
  cursor: string | undefined,
  earliest = clock.now()
): SlotCursor {
  const position = decodeCursor(cursor, slotCursor)
  if (position && position.startsAt > earliest) return position
  return { startsAt: earliest, id: decodeIdCursor(undefined) }
}
