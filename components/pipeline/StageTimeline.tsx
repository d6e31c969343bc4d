import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { Card } from '@/components/common/Card'
import type { Schema } from '@/lib/api/types'
import { formatShortDate } from '@/lib/dates'
import type { Stage } from '@/server/src/rules/pipeline'
import { buildTimeline } from '@/utils/timeline'

import { TimelineRow } from './TimelineRow'

type StageTimelineProps = { application: Schema<'Application'> }

export function StageTimeline({ application }: StageTimelineProps): ReactElement {
  const { t } = useTranslation('pipeline')
  const { stage: currentStage, history, isWithdrawn, lease, viewingAt } = application
  const steps = buildTimeline(currentStage, history)
  const hintKey = lease?.isSigned === false ? 'leaseReady' : currentStage
  const hint = t(`application.hints.${isWithdrawn ? 'withdrawn' : hintKey}`)

  function getTitle(stage: Stage): string {
    if (stage === 'declined' && isWithdrawn) return t('withdrawn')
    if (stage === 'viewing' && viewingAt) return t('application.viewingBooked')
    return t(`application.steps.${stage}`)
  }

  return (
    <Card>
      {steps.map(({ stage, status, reachedAt }, index) => (
        <TimelineRow
          key={stage}
          marker={stage === 'declined' ? 'stopped' : status}
          title={getTitle(stage)}
          detail={status === 'current' ? hint : undefined}
          time={reachedAt && formatShortDate(reachedAt)}
          isLast={index === steps.length - 1}
        />
      ))}
    </Card>
  )
}
