import type { IdStatus } from './accounts.ts'
import type { WorkspaceRole } from './workspaces.ts'

export const FORWARD_STAGES = [
  'inquiry',
  'viewing',
  'applied',
  'screened',
  'approved',
  'lease_signed',
  'moved_in'
] as const

/** In board order. */
export const STAGES = [...FORWARD_STAGES, 'declined'] as const

export type Stage = (typeof STAGES)[number]

export const MAX_STAY_MONTHS = 60
export const MAX_OCCUPANT_COUNT = 20
export const MAX_APPLICATION_MESSAGE_LENGTH = 1000
export const MAX_NOTES_LENGTH = 3000

export type StageMoveError =
  | 'stage_unchanged'
  | 'stage_skipped'
  | 'stage_backward'
  | 'stage_withdrawn'
  | 'stage_id_unverified'
  | 'stage_lease_unsigned'

/** The facts about an inquiry that decide where staff may move it. */
export type StageMoveState = {
  stage: Stage
  /** The stage from which a declined inquiry was declined. */
  declinedFromStage: Stage | null
  isWithdrawn: boolean
  idStatus: IdStatus
  hasSignedLease: boolean
}

export function isStageBefore(stage: Stage, otherStage: Stage): boolean {
  return STAGES.indexOf(stage) < STAGES.indexOf(otherStage)
}

export function isOpenStage(stage: Stage): boolean {
  return isStageBefore(stage, 'moved_in')
}

/** Returns undefined for a closed inquiry. */
export function getNextStage(stage: Stage): Stage | undefined {
  return isOpenStage(stage) ? STAGES[STAGES.indexOf(stage) + 1] : undefined
}

export function canApply(idStatus: IdStatus): boolean {
  return idStatus === 'verified' || idStatus === 'pending'
}

export function canWithdraw(stage: Stage): boolean {
  return isStageBefore(stage, 'lease_signed')
}

/** Returns why a member with `role` may not move the inquiry to `toStage`, or null if they may. */
export function getStageMoveError(
  { stage, declinedFromStage, isWithdrawn, idStatus, hasSignedLease }: StageMoveState,
  toStage: Stage,
  role: WorkspaceRole
): StageMoveError | null {
  if (toStage === stage) return 'stage_unchanged'
  if (toStage === 'declined') return null
  if (isWithdrawn) return 'stage_withdrawn'
  if (isStageBefore(toStage, stage)) {
    if (role !== 'admin') return 'stage_backward'
    // Otherwise declining and reopening would bypass the one-stage rule.
    if (declinedFromStage && isStageBefore(declinedFromStage, toStage)) return 'stage_skipped'
  } else if (toStage !== getNextStage(stage)) {
    return 'stage_skipped'
  }
  if (toStage === 'screened' && idStatus !== 'verified') return 'stage_id_unverified'
  if (toStage === 'lease_signed' && !hasSignedLease) return 'stage_lease_unsigned'
  return null
}

/** Returns the stages that the order allows: the next one, earlier ones, then `declined`. */
export function listMoveTargets(
  inquiry: Pick<StageMoveState, 'stage' | 'declinedFromStage' | 'isWithdrawn'>,
  role: WorkspaceRole
): Stage[] {
  const state = { ...inquiry, idStatus: 'verified', hasSignedLease: true } as const
  const candidates: Stage[] = [...[...FORWARD_STAGES].reverse(), 'declined']
  return candidates.filter((toStage) => getStageMoveError(state, toStage, role) === null)
}
