import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { Badge } from '@/components/common/Badge'
import { STAGE_TONES } from '@/constants/stages'
import type { Stage } from '@/server/src/rules/pipeline'

type StageBadgeProps = { stage: Stage; isWithdrawn?: boolean }

export function StageBadge({ stage, isWithdrawn = false }: StageBadgeProps): ReactElement {
  const { t } = useTranslation('pipeline')
  if (isWithdrawn) return <Badge label={t('withdrawn')} />
  return <Badge label={t(`stages.${stage}`)} tone={STAGE_TONES[stage]} />
}
