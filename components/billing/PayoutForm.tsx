import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import { Button } from '@/components/common/Button'
import { DetailRow } from '@/components/common/DetailRow'
import { Notice } from '@/components/common/Notice'
import { PageHeading } from '@/components/common/PageHeading'
import { ScreenBody } from '@/components/common/ScreenBody'
import { TextField } from '@/components/common/TextField'
import { usePermission } from '@/hooks/account/useCurrentUser'
import { useAppForm } from '@/hooks/common/useAppForm'
import { useDiscardGuard } from '@/hooks/common/useDiscardGuard'
import { useApiWrite } from '@/hooks/common/useWrite'
import type { ApiResponse } from '@/lib/api/types'
import { confirmAction } from '@/lib/feedback'
import { MERCHANT_REFERENCE_PATTERN } from '@/server/src/rules/billing'

const schema = z.object({
  merchantReference: z
    .string()
    .trim()
    .min(1, 'required')
    .regex(MERCHANT_REFERENCE_PATTERN, 'invalid_merchant_reference')
})

type PayoutFormProps = {
  workspaceId: string
  account: ApiResponse<'get', '/workspaces/{id}/payout-account'>
}

export function PayoutForm({ workspaceId, account }: PayoutFormProps): ReactElement {
  const { t } = useTranslation(['billing', 'common'])
  const canManage = usePermission('manage', workspaceId)
  const savedReference = account.merchantReference
  const form = useAppForm(schema, { merchantReference: savedReference ?? '' })
  useDiscardGuard(form.formState.isDirty)
  const save = useApiWrite('put', '/workspaces/{id}/payout-account', {
    form,
    successMessage: t('payout.saved'),
    onSuccess: form.markSaved
  })

  const submit = form.handleSubmit(async (body) => {
    const isReplacing = savedReference !== null && savedReference !== body.merchantReference
    const isConfirmed =
      !isReplacing ||
      (await confirmAction({
        title: t('payout.replaceTitle'),
        message: t('payout.replaceMessage', { reference: body.merchantReference }),
        confirmLabel: t('common:actions.save')
      }))
    if (isConfirmed) await save.run({ params: { id: workspaceId }, body })
  })

  return (
    <ScreenBody
      footer={
        canManage && (
          <Button label={t('common:actions.save')} isBusy={save.isPending} onPress={submit} />
        )
      }>
      <PageHeading title={t('payout.heading')} subtitle={t('payout.explanation')} />
      {account.isOnlinePaymentAvailable ? (
        <Notice tone="success" icon="checkmark-circle" message={t('payout.active')} />
      ) : (
        <Notice
          message={t(savedReference ? 'payout.providerMissing' : 'dashboard.payoutMissing')}
        />
      )}
      {canManage ? (
        <TextField
          control={form.control}
          name="merchantReference"
          label={t('payout.reference')}
          hint={t('payout.referenceHint')}
          icon="card-outline"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={() => submit()}
        />
      ) : (
        <DetailRow label={t('payout.reference')} value={savedReference ?? t('payout.notSet')} />
      )}
    </ScreenBody>
  )
}
