import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { Card } from '@/components/common/Card'
import { Section } from '@/components/common/Section'
import type { Schema } from '@/lib/api/types'
import { formatDateTime } from '@/lib/dates'
import { formatPersonName } from '@/lib/text'
import { isStageBefore } from '@/server/src/rules/pipeline'

import { TimelineRow } from './TimelineRow'

type Move = Schema<'Inquiry'>['history'][number]

type InquiryHistoryProps = { inquiry: Schema<'Inquiry'> }

function getMarker({ fromStage, toStage }: Move): 'done' | 'stopped' | 'reversed' {
  if (toStage === 'declined') return 'stopped'
  return fromStage && isStageBefore(toStage, fromStage) ? 'reversed' : 'done'
}

export function InquiryHistory({ inquiry }: InquiryHistoryProps): ReactElement {
  const { t } = useTranslation('pipeline')
  const newestFirst = [...inquiry.history].reverse()
  return (
    <Section title={t('inquiry.history')}>
      <Card>
        {newestFirst.map((move, index) => (
          <TimelineRow
            key={move.id}
            marker={getMarker(move)}
            title={
              index === 0 && inquiry.isWithdrawn ? t('withdrawn') : t(`stages.${move.toStage}`)
            }
            detail={`${formatPersonName(move.authorName)}\n${formatDateTime(move.createdAt)}`}
            isLast={index === newestFirst.length - 1}
          />
        ))}
      </Card>
    </Section>
  )
}
