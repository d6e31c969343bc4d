import type { Context } from '../../context.ts'
import { publishEvent } from '../../events.ts'
import type { PropertyStatus } from '../../rules/properties.ts'
import { updateReviewState } from './queries.ts'

/** The only writer of `status`. Call it in a transaction that has locked the property. */
export async function setPropertyStatus(
  context: Context,
  propertyId: string,
  status: PropertyStatus,
  rejectReason: string | null = null
): Promise<void> {
  const now = context.clock.now()
  const submittedAt = status === 'review' ? now : null
  await updateReviewState(context.db, propertyId, { status, rejectReason, submittedAt }, now)
  await publishEvent(context, 'propertyChanged', { propertyId })
}
