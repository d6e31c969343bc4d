import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import { AppText } from '@/components/common/AppText'
import { Button } from '@/components/common/Button'
import { DetailRow } from '@/components/common/DetailRow'
import { Sheet } from '@/components/common/Sheet'
import { TextField } from '@/components/common/TextField'
import { useAppForm } from '@/hooks/common/useAppForm'
import { useApiWrite } from '@/hooks/common/useWrite'
import type { Schema } from '@/lib/api/types'
import { createRequiredText } from '@/lib/formRules'
import { formatLeasePeriod } from '@/lib/leasePeriod'
import { MAX_NAME_LENGTH } from '@/server/src/rules/accounts'
import { formatPesos } from '@/server/src/rules/money'

const schema = z.object({ fullName: createRequiredText(MAX_NAME_LENGTH) })

type SignatureSheetProps = { lease: Schema<'Lease'>; onSigned: () => void; onClose: () => void }

export function SignatureSheet({ lease, onSigned, onClose }: SignatureSheetProps): ReactElement {
  const { t } = useTranslation('leases')
  const form = useAppForm(schema, { fullName: '' })
  const signature = useApiWrite('post', '/leases/{id}/signature', {
    form,
    successMessage: t('signing.done'),
    onSuccess: onSigned
  })
  const submit = form.handleSubmit((body) => signature.run({ params: { id: lease.id }, body }))

  return (
    <Sheet
      title={t('signing.sheetTitle')}
      onClose={onClose}
      footer={<Button label={t('signing.submit')} isBusy={signature.isPending} onPress={submit} />}>
      <View className="rounded-control bg-surface px-4 py-2.5">
        <DetailRow label={t('contact.tenant')} value={lease.document?.tenantName ?? ''} />
        <DetailRow label={t('terms.rent')} value={formatPesos(lease.rentPhp)} />
        <DetailRow label={t('terms.deposit')} value={formatPesos(lease.depositPhp)} />
        <DetailRow label={t('terms.period')} value={formatLeasePeriod(lease)} />
      </View>
      <TextField
        control={form.control}
        name="fullName"
        label={t('signing.fullName')}
        hint={t('signing.nameHint')}
        icon="create-outline"
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="done"
      />
      <AppText variant="caption" color="muted">
        {t('signing.consent')}
      </AppText>
    </Sheet>
  )
}
