import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import { Button } from '@/components/common/Button'
import { Chip } from '@/components/common/Chip'
import { Sheet } from '@/components/common/Sheet'
import { TextField } from '@/components/common/TextField'
import { useAppForm } from '@/hooks/common/useAppForm'
import { createOptionalText } from '@/lib/formRules'
import { MAX_REJECT_REASON_LENGTH } from '@/server/src/rules/moderation'

const schema = z.object({
  reason: createOptionalText(MAX_REJECT_REASON_LENGTH).min(1, 'reject_reason_required')
})

type RejectionSheetProps = {
  commonReasons: string[]
  isPending: boolean
  onReject: (reason: string) => void
  onClose: () => void
}

export function RejectionSheet({
  commonReasons,
  isPending,
  onReject,
  onClose
}: RejectionSheetProps): ReactElement {
  const { t } = useTranslation('verification')
  const form = useAppForm(schema, { reason: '' })

  function appendReason(reason: string): void {
    const text = `${form.getValues('reason')} ${reason}`.trim()
    form.setValue('reason', text, { shouldValidate: true })
  }

  return (
    <Sheet
      title={t('decision.rejectTitle')}
      onClose={onClose}
      footer={
        <Button
          label={t('decision.reject')}
          variant="danger"
          isBusy={isPending}
          onPress={form.handleSubmit(({ reason }) => onReject(reason))}
        />
      }>
      <View className="items-start gap-2">
        {commonReasons.map((reason) => (
          <Chip key={reason} label={reason} icon="add" onPress={() => appendReason(reason)} />
        ))}
      </View>
      <TextField
        control={form.control}
        name="reason"
        label={t('decision.reason')}
        hint={t('decision.reasonHint')}
        multiline
      />
    </Sheet>
  )
}
