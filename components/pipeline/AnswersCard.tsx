import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { Card } from '@/components/common/Card'
import { DetailRow } from '@/components/common/DetailRow'
import type { Schema } from '@/lib/api/types'
import { formatDate } from '@/lib/dates'
import type { ApplicationAnswers } from '@/lib/navigation/params/pipeline'

/** Returns undefined until the renter has applied. */
export function getAnswers({
  moveInDate,
  months,
  occupants,
  message
}: Schema<'Application'> | Schema<'Inquiry'>): ApplicationAnswers | undefined {
  return moveInDate && months && occupants ? { moveInDate, months, occupants, message } : undefined
}

type AnswersCardProps = { answers: ApplicationAnswers }

export function AnswersCard({ answers }: AnswersCardProps): ReactElement {
  const { t } = useTranslation('pipeline')
  return (
    <Card variant="surface">
      <DetailRow label={t('answers.moveInDate')} value={formatDate(answers.moveInDate)} />
      <DetailRow label={t('answers.stay')} value={t('monthCount', { count: answers.months })} />
      <DetailRow label={t('answers.occupants')} value={String(answers.occupants)} />
      {answers.message ? (
        <AppText selectable className="mt-2 border-t border-border pt-3">
          {answers.message}
        </AppText>
      ) : null}
    </Card>
  )
}
