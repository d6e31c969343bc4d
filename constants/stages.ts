import type { Stage } from '@/server/src/rules/pipeline'

import type { Tone } from './theme'

export const STAGE_TONES: Record<Stage, Tone> = {
  inquiry: 'warning',
  viewing: 'info',
  applied: 'info',
  screened: 'violet',
  approved: 'success',
  lease_signed: 'success',
  moved_in: 'success',
  declined: 'danger'
}
