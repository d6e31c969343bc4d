import type { Context } from '../../context.ts'
import { createId } from '../../database/ids.ts'
import { clearDecisionReasons, insertDecision, type ModerationDecision } from './queries.ts'

/** Appends to the audit log of moderators' decisions. */
export function recordModerationDecision(
  { db, clock }: Context,
  decision: ModerationDecision
): Promise<void> {
  return insertDecision(db, { ...decision, id: createId(), createdAt: clock.now() })
}

/** A reason can quote personal data, so it is erased with its subject. The decision remains. */
export async function eraseDecisionReasons({ db }: Context, subjectIds: string[]): Promise<void> {
  if (subjectIds.length > 0) await clearDecisionReasons(db, subjectIds)
}
