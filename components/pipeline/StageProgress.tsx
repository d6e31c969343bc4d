import type { ReactElement } from 'react'

import { StepProgress } from '@/components/common/StepProgress'
import { FORWARD_STAGES, type Stage } from '@/server/src/rules/pipeline'

type StageProgressProps = { stage: Stage }

export function StageProgress({ stage }: StageProgressProps): ReactElement | null {
  if (stage === 'declined') return null
  return (
    <StepProgress stepIndex={FORWARD_STAGES.indexOf(stage)} stepCount={FORWARD_STAGES.length} />
  )
}
