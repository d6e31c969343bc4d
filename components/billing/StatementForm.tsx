import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { DateField } from '@/components/common/DateField'
import { ScreenBody } from '@/components/common/ScreenBody'
import { useAppForm } from '@/hooks/common/useAppForm'
import { useDiscardGuard } from '@/hooks/common/useDiscardGuard'
import { useWrite } from '@/hooks/common/useWrite'
import type { Schema } from '@/lib/api/types'
import { billFormSchema, toBillFormValues, type BillTerms } from '@/lib/billing/billForm'

import { BilledTenantRow } from './BilledTenantRow'
import { LineItemsField } from './LineItemsField'
import { ReminderDaysField } from './ReminderDaysField'

type StatementFormProps = {
  recipient: { tenantName: string; propertyTitle: string }
  initialTerms: BillTerms
  /** Without a draft, leaving with unsaved input asks first. */
  draftKey?: string
  submitLabel: string
  successMessage: string
  saveBill: (terms: BillTerms) => Promise<Schema<'Bill'>>
  onSaved: (bill: Schema<'Bill'>) => void
}

export function StatementForm({
  recipient,
  initialTerms,
  draftKey,
  submitLabel,
  successMessage,
  saveBill,
  onSaved
}: StatementFormProps): ReactElement {
  const { t } = useTranslation('billing')
  const form = useAppForm(billFormSchema, toBillFormValues(initialTerms), draftKey)
  const allowLeaving = useDiscardGuard(!draftKey && form.formState.isDirty)
  const save = useWrite(saveBill, {
    form,
    successMessage,
    onSuccess: (bill) => {
      form.markSaved()
      allowLeaving()
      onSaved(bill)
    }
  })
  const submit = form.handleSubmit((terms) => save.run(terms))

  return (
    <ScreenBody footer={<Button label={submitLabel} isBusy={save.isPending} onPress={submit} />}>
      <BilledTenantRow {...recipient} />
      <LineItemsField control={form.control} />
      <DateField control={form.control} name="dueDate" label={t('statement.dueDate')} />
      <ReminderDaysField control={form.control} />
    </ScreenBody>
  )
}
