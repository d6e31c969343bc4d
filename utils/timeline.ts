import { FORWARD_STAGES, isStageBefore, type Stage } from '@/server/src/rules/pipeline'

type Move = { fromStage: Stage | null; toStage: Stage; createdAt: string }

export type TimelineStep = {
  stage: Stage
  status: 'done' | 'current' | 'upcoming'
  /** When the inquiry last entered the stage. */
  reachedAt: string | undefined
}

/**
 * Returns the steps of an inquiry at `currentStage`. Stages that the renter skipped are left out,
 * and so are those after a decline. `history` is oldest first.
 */
export function buildTimeline(currentStage: Stage, history: Move[]): TimelineStep[] {
  const reachedTimes = new Map(history.map(({ toStage, createdAt }) => [toStage, createdAt]))
  const isDeclined = currentStage === 'declined'
  const lastStage = (isDeclined && history.at(-1)?.fromStage) || currentStage
  const createStep = (stage: Stage, status: TimelineStep['status']): TimelineStep => ({
    stage,
    status,
    reachedAt: status === 'upcoming' ? undefined : reachedTimes.get(stage)
  })
  const doneStages = FORWARD_STAGES.filter(
    (stage) => stage !== currentStage && reachedTimes.has(stage) && !isStageBefore(lastStage, stage)
  )
  const upcomingStages = FORWARD_STAGES.filter((stage) => isStageBefore(currentStage, stage))
  return [
    ...doneStages.map((stage) => createStep(stage, 'done')),
    createStep(currentStage, 'current'),
    ...upcomingStages.map((stage) => createStep(stage, 'upcoming'))
  ]
}
