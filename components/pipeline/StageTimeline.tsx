import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { Card } from '@/components/common/Card'
import type { Schema } from '@/lib/api/types'
import { formatShortDate } from '@/lib/dates'
import { buildTimeline } from '@/utils/timeline'

import { TimelineRow } from './TimelineRow'

type StageTimelineProps = { application: Schema<'Application'> }

export function StageTimeline({ application }: StageTimelineProps): ReactElement {
  const { t } = useTranslation('pipeline')
  const { stage: currentStage, history, isWithdrawn, lease } = application
  const steps = buildTimeline(currentStage, history)
  const hintKey = lease?.isSigned === false ? 'leaseReady' : currentStage
  const hint = t(`application.hints.${isWithdrawn ? 'withdrawn' : hintKey}`)

  return (
    <Card>
      {steps.map(({ stage, status, reachedAt }, index) => (
        <TimelineRow
          key={stage}
          marker={stage === 'declined' ? 'stopped' : status}
          title={
            stage === 'declined' && isWithdrawn ? t('withdrawn') : t(`application.steps.${stage}`)
          }
          detail={status === 'current' ? hint : undefined}
          time={reachedAt && formatShortDate(reachedAt)}
          isLast={index === steps.length - 1}
        />
      ))}
    </Card>
  )
}
