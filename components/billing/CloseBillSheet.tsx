import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import { Button } from '@/components/common/Button'
import { Sheet } from '@/components/common/Sheet'
import { TextField } from '@/components/common/TextField'
import { useAppForm } from '@/hooks/common/useAppForm'
import { useApiWrite } from '@/hooks/common/useWrite'
import type { Schema } from '@/lib/api/types'
import { createOptionalText } from '@/lib/formRules'
import { MAX_VOID_NOTE_LENGTH } from '@/server/src/rules/billing'
import { formatPesos } from '@/server/src/rules/money'

const schema = z.object({ note: createOptionalText(MAX_VOID_NOTE_LENGTH) })

export type CloseReason = 'cancelled' | 'settled_outside'

type CloseBillSheetProps = { bill: Schema<'Bill'>; reason: CloseReason; onClose: () => void }

export function CloseBillSheet({ bill, reason, onClose }: CloseBillSheetProps): ReactElement {
  const { t } = useTranslation('billing')
  const form = useAppForm(schema, { note: '' })
  const voidBill = useApiWrite('post', '/bills/{id}/void', {
    form,
    successMessage: t(`close.${reason}.done`),
    onSuccess: onClose
  })
  const submit = form.handleSubmit(({ note }) =>
    voidBill.run({ params: { id: bill.id }, body: { reason, note } })
  )
  return (
    <Sheet
      title={t(`close.${reason}.action`)}
      subtitle={t(`close.${reason}.message`, { amount: formatPesos(bill.totalPhp) })}
      onClose={onClose}
      footer={
        <Button
          label={t(`close.${reason}.confirm`)}
          variant={reason === 'cancelled' ? 'danger' : 'primary'}
          isBusy={voidBill.isPending}
          onPress={submit}
        />
      }>
      <TextField
        control={form.control}
        name="note"
        label={t('close.note')}
        placeholder={t(`close.${reason}.placeholder`)}
        returnKeyType="done"
      />
    </Sheet>
  )
}
