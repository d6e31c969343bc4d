import { useState, type ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { Notice } from '@/components/common/Notice'
import { ScreenBody } from '@/components/common/ScreenBody'
import { ToggleRow } from '@/components/common/ToggleRow'
import { useAppForm } from '@/hooks/common/useAppForm'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import { useDiscardGuard } from '@/hooks/common/useDiscardGuard'
import { useApiWrite } from '@/hooks/common/useWrite'
import type { Schema } from '@/lib/api/types'
import { billFormSchema, toBillFormValues } from '@/lib/billing/billForm'
import { formatDate, formatShortDate } from '@/lib/dates'
import { confirmAction } from '@/lib/feedback'
import { BILLING_LEAD_DAYS, DEFAULT_REMINDER_DAYS, listDueDates } from '@/server/src/rules/billing'
import { formatPesos } from '@/server/src/rules/money'

import { BilledTenantRow } from './BilledTenantRow'
import { FirstDueDateField } from './FirstDueDateField'
import { LineItemsField } from './LineItemsField'
import { ReminderDaysField } from './ReminderDaysField'

const DUE_DATE_OPTION_COUNT = 6

type ScheduleFormProps = { leaseId: string; billing: Schema<'LeaseBilling'> }

export function ScheduleForm({ leaseId, billing }: ScheduleFormProps): ReactElement {
  const { t } = useTranslation(['billing', 'common'])
  const navigation = useAppNavigation()
  const { schedule, offer, rentPhp, depositPhp, dueDay, endDate } = billing
  const [includeMoveInBill, setIncludeMoveInBill] = useState(offer?.moveIn?.isSuggested ?? false)
  const form = useAppForm(
    billFormSchema,
    toBillFormValues({
      items: schedule?.items ?? [{ label: t('items.presets.rent'), amountPhp: rentPhp }],
      reminderDays: schedule?.reminderDays ?? DEFAULT_REMINDER_DAYS,
      dueDate: schedule?.firstDueDate ?? offer?.firstDueDate ?? ''
    })
  )
  const allowLeaving = useDiscardGuard(form.formState.isDirty)
  const params = { id: leaseId }

  function closeScreen(): void {
    allowLeaving()
    navigation.goBack()
  }

  const save = useApiWrite('put', '/leases/{id}/billing-schedule', {
    form,
    successMessage: t('schedule.saved'),
    onSuccess: closeScreen
  })
  const stop = useApiWrite('delete', '/leases/{id}/billing-schedule', {
    successMessage: t('schedule.stopDone'),
    onSuccess: closeScreen
  })
  const submit = form.handleSubmit(({ dueDate, ...terms }) => {
    const start = includeMoveInBill ? { includeMoveInBill } : { firstDueDate: dueDate }
    return save.run({ params, body: { ...terms, ...(offer && start) } })
  })

  async function confirmStop(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('schedule.stopTitle'),
      message: t('schedule.stopMessage'),
      confirmLabel: t('schedule.stop'),
      isDestructive: true
    })
    if (isConfirmed) await stop.run({ params })
  }

  const submitLabel = t(schedule ? 'common:actions.save' : 'schedule.start')
  const timing = { leadDays: BILLING_LEAD_DAYS, dueDay, endDate: formatDate(endDate) }
  return (
    <ScreenBody footer={<Button label={submitLabel} isBusy={save.isPending} onPress={submit} />}>
      <BilledTenantRow {...billing} />
      <LineItemsField control={form.control} />
      {offer?.moveIn && (
        <ToggleRow
          title={t('schedule.moveIn')}
          subtitle={t('schedule.moveInDetail', {
            deposit: formatPesos(depositPhp),
            date: formatShortDate(offer.moveIn.dueDate),
            replacedDate: formatShortDate(offer.firstDueDate)
          })}
          value={includeMoveInBill}
          onChange={setIncludeMoveInBill}
        />
      )}
      {offer && !includeMoveInBill && (
        <FirstDueDateField
          control={form.control}
          dueDates={listDueDates(offer.firstDueDate, endDate).slice(0, DUE_DATE_OPTION_COUNT)}
        />
      )}
      <ReminderDaysField control={form.control} />
      <Notice
        tone="info"
        title={schedule ? t('schedule.futureOnly') : undefined}
        message={t('schedule.explanation', timing)}
      />
      {schedule && (
        <Button
          variant="dangerSoft"
          label={t('schedule.stop')}
          isBusy={stop.isPending}
          onPress={confirmStop}
        />
      )}
    </ScreenBody>
  )
}
