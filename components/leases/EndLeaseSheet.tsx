import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { DateField } from '@/components/common/DateField'
import { Notice } from '@/components/common/Notice'
import { Sheet } from '@/components/common/Sheet'
import { useAppForm } from '@/hooks/common/useAppForm'
import { useApiWrite } from '@/hooks/common/useWrite'
import { leaseTermsSchema } from '@/hooks/leases/useLeaseForm'
import type { Schema } from '@/lib/api/types'
import { getToday } from '@/lib/dates'
import { addDays } from '@/server/src/rules/calendar'

const schema = leaseTermsSchema.pick({ endDate: true })

type EndLeaseSheetProps = { lease: Schema<'Lease'>; onClose: () => void }

export function EndLeaseSheet({ lease, onClose }: EndLeaseSheetProps): ReactElement {
  const { t } = useTranslation('leases')
  const latestDate = addDays(lease.endDate, -1)
  const today = getToday()
  const isTodayAllowed = lease.startDate <= today && today <= latestDate
  const form = useAppForm(schema, { endDate: isTodayAllowed ? today : latestDate })
  const earlyEnd = useApiWrite('post', '/leases/{id}/early-end', {
    form,
    successMessage: t('earlyEnd.done'),
    onSuccess: onClose
  })
  const submit = form.handleSubmit((body) => earlyEnd.run({ params: { id: lease.id }, body }))

  return (
    <Sheet
      title={t('earlyEnd.title')}
      subtitle={t('earlyEnd.subtitle')}
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          label={t('earlyEnd.action')}
          isBusy={earlyEnd.isPending}
          onPress={submit}
        />
      }>
      <DateField
        control={form.control}
        name="endDate"
        label={t('earlyEnd.endDate')}
        minimumDate={lease.startDate}
        maximumDate={latestDate}
      />
      <Notice
        icon="warning"
        title={lease.renewalLeaseId ? t('earlyEnd.cancelsRenewal') : undefined}
        message={t('earlyEnd.consequences')}
      />
    </Sheet>
  )
}
