import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import { Button } from '@/components/common/Button'
import { Notice } from '@/components/common/Notice'
import { Sheet } from '@/components/common/Sheet'
import { TextField } from '@/components/common/TextField'
import { useAppForm } from '@/hooks/common/useAppForm'
import { useApiWrite } from '@/hooks/common/useWrite'
import type { Schema } from '@/lib/api/types'
import { createOptionalText, createRequiredText } from '@/lib/formRules'
import { formatPersonName } from '@/lib/text'
import { MAX_REPORT_TEXT_LENGTH, type ReportAction } from '@/server/src/rules/safety'

const dismissalSchema = z.object({ reason: createOptionalText(MAX_REPORT_TEXT_LENGTH) })
const removalSchema = z.object({ reason: createRequiredText(MAX_REPORT_TEXT_LENGTH) })

type ReportDecisionSheetProps = {
  report: Schema<'Report'>
  action: ReportAction
  onClose: () => void
}

export function ReportDecisionSheet({
  report,
  action,
  onClose
}: ReportDecisionSheetProps): ReactElement {
  const { t } = useTranslation('safety')
  const isDismissal = action === 'dismiss'
  const name = formatPersonName(report.reportedUser.name)
  const form = useAppForm(isDismissal ? dismissalSchema : removalSchema, { reason: '' })
  const decide = useApiWrite('post', '/moderation/reports/{id}/decision', {
    form,
    successMessage: t(`decision.done.${action}`),
    onSuccess: onClose,
    onError: ({ code }) => {
      if (code === 'report_already_decided') onClose()
    }
  })
  const submit = form.handleSubmit(({ reason }) =>
    decide.run({ params: { id: report.id }, body: { action, reason } })
  )

  return (
    <Sheet
      title={t(`decision.titles.${action}`, { name })}
      subtitle={
        isDismissal
          ? t('decision.dismissEffect')
          : t(`decision.removeEffects.${report.subjectType}`)
      }
      onClose={onClose}
      footer={
        <Button
          label={t(`queue.actions.${action}`)}
          variant={isDismissal ? 'primary' : 'danger'}
          isBusy={decide.isPending}
          onPress={submit}
        />
      }>
      {action === 'suspend' && (
        <Notice tone="danger" icon="ban" message={t('decision.suspendEffect')} />
      )}
      {!isDismissal && (
        <TextField
          control={form.control}
          name="reason"
          label={t('decision.reason')}
          hint={t('decision.reasonHint', { name })}
          maxLength={MAX_REPORT_TEXT_LENGTH}
          multiline
        />
      )}
    </Sheet>
  )
}
