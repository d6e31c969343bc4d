import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { Card } from '@/components/common/Card'
import { ListRow } from '@/components/common/ListRow'
import { Notice } from '@/components/common/Notice'
import type { Schema } from '@/lib/api/types'
import { formatShortDate } from '@/lib/dates'
import { BILLING_LEAD_DAYS } from '@/server/src/rules/billing'
import { addDays } from '@/server/src/rules/calendar'
import { formatPesos } from '@/server/src/rules/money'

type ScheduleCardProps = {
  billing: Schema<'LeaseBilling'>
  /** Omitted for a user who cannot manage the schedule. */
  onEdit?: () => void
}

export function ScheduleCard({ billing, onEdit }: ScheduleCardProps): ReactElement | null {
  const { t } = useTranslation('billing')
  const { schedule, offer, rentPhp } = billing

  if (schedule) {
    const { nextDueDate, isStopped, totalPhp } = schedule
    if (!nextDueDate)
      return <Notice tone="neutral" icon="repeat" message={t('schedule.finished')} />
    const progress = t('schedule.nextBill', {
      sendDate: formatShortDate(addDays(nextDueDate, -BILLING_LEAD_DAYS)),
      dueDate: formatShortDate(nextDueDate)
    })
    return (
      <Card className="py-2">
        <ListRow
          icon="repeat"
          tone={isStopped ? 'warning' : 'success'}
          title={t('schedule.monthlyAmount', { amount: formatPesos(totalPhp) })}
          subtitle={isStopped ? t('schedule.stopped') : progress}
          onPress={onEdit}
        />
      </Card>
    )
  }
  if (!offer || !onEdit) return null
  return (
    <Card className="gap-2 pt-2">
      <ListRow
        icon="repeat"
        tone="warning"
        title={t('schedule.offerTitle')}
        subtitle={t('schedule.offerMessage', { amount: formatPesos(rentPhp) })}
      />
      <Button label={t('schedule.setUp')} onPress={onEdit} />
    </Card>
  )
}
