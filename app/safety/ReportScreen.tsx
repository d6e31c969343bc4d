import type { ReactElement } from 'react'

import { Controller } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import { Button } from '@/components/common/Button'
import { FieldError } from '@/components/common/FieldError'
import { Notice } from '@/components/common/Notice'
import { PageHeading } from '@/components/common/PageHeading'
import { Screen } from '@/components/common/Screen'
import { ScreenBody } from '@/components/common/ScreenBody'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { TextField } from '@/components/common/TextField'
import { BlockOwnerButton } from '@/components/safety/BlockOwnerButton'
import { ReasonOptions } from '@/components/safety/ReasonOptions'
import { useAppForm } from '@/hooks/common/useAppForm'
import { useDiscardGuard } from '@/hooks/common/useDiscardGuard'
import { useApiWrite } from '@/hooks/common/useWrite'
import { createOptionalText } from '@/lib/formRules'
import type { ScreenProps } from '@/lib/navigation/routes'
import { MAX_REPORT_TEXT_LENGTH, REPORT_REASONS } from '@/server/src/rules/safety'

const schema = z
  .object({
    reason: z.enum(REPORT_REASONS).nullable().pipe(z.enum(REPORT_REASONS, 'choice_required')),
    details: createOptionalText(MAX_REPORT_TEXT_LENGTH)
  })
  .refine(({ reason, details }) => reason !== 'other' || details !== '', {
    path: ['details'],
    error: 'required'
  })

export function ReportScreen({ navigation, route }: ScreenProps<'Report'>): ReactElement {
  const { t } = useTranslation('safety')
  const { subjectType, subjectId } = route.params
  const form = useAppForm(schema, { reason: null, details: '' })
  const allowLeaving = useDiscardGuard(form.formState.dirtyFields.details === true)
  const report = useApiWrite('post', '/reports', {
    form,
    successMessage: t('report.done'),
    invalidates: ['/moderation/reports'],
    onSuccess: () => {
      allowLeaving()
      navigation.goBack()
    }
  })
  const submit = form.handleSubmit((values) =>
    report.run({ body: { subjectType, subjectId, ...values } })
  )

  return (
    <Screen>
      <ScreenHeader leading="close" title={t(`report.titles.${subjectType}`)} />
      <ScreenBody
        footer={<Button label={t('report.submit')} isBusy={report.isPending} onPress={submit} />}>
        <PageHeading title={t('report.heading')} subtitle={t('report.privacy')} />
        {subjectType === 'message' && (
          <Notice tone="info" icon="lock-closed" message={t('report.messagePrivacy')} />
        )}
        <Controller
          control={form.control}
          name="reason"
          render={({ field, fieldState }) => (
            <>
              <FieldError code={fieldState.error?.message} />
              <ReasonOptions value={field.value} onChange={field.onChange} />
            </>
          )}
        />
        <TextField
          control={form.control}
          name="details"
          label={t('report.details')}
          placeholder={t('report.detailsPlaceholder')}
          maxLength={MAX_REPORT_TEXT_LENGTH}
          multiline
        />
        {subjectType === 'property' && <BlockOwnerButton propertyId={subjectId} />}
      </ScreenBody>
    </Screen>
  )
}
