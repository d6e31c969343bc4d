import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { Sheet } from '@/components/common/Sheet'
import { TextField } from '@/components/common/TextField'
import { useAppForm } from '@/hooks/common/useAppForm'
import { useApiWrite } from '@/hooks/common/useWrite'
import { leaseTermsSchema } from '@/hooks/leases/useLeaseForm'
import type { Schema } from '@/lib/api/types'

const schema = leaseTermsSchema.pick({ unitLabel: true })

type UnitLabelSheetProps = { lease: Schema<'Lease'>; onClose: () => void }

export function UnitLabelSheet({ lease, onClose }: UnitLabelSheetProps): ReactElement {
  const { t } = useTranslation(['leases', 'common'])
  const form = useAppForm(schema, { unitLabel: lease.unitLabel ?? '' })
  const update = useApiWrite('patch', '/leases/{id}', { form, onSuccess: onClose })
  const submit = form.handleSubmit((body) => update.run({ params: { id: lease.id }, body }))

  return (
    <Sheet
      title={t('unitLabel.action')}
      onClose={onClose}
      footer={
        <Button label={t('common:actions.save')} isBusy={update.isPending} onPress={submit} />
      }>
      <TextField
        control={form.control}
        name="unitLabel"
        label={t('terms.unitLabel')}
        placeholder={t('terms.unitLabelExample')}
        hint={t('unitLabel.hint')}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => submit()}
      />
    </Sheet>
  )
}
