import type { ReactElement } from 'react'

import { View } from 'react-native'

import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import { Button } from '@/components/common/Button'
import { Card } from '@/components/common/Card'
import { DateField } from '@/components/common/DateField'
import { Notice } from '@/components/common/Notice'
import { ScreenBody } from '@/components/common/ScreenBody'
import { TextField } from '@/components/common/TextField'
import { PropertySummaryRow } from '@/components/listings/PropertySummaryRow'
import { useCurrentUser } from '@/hooks/account/useCurrentUser'
import { useAppForm } from '@/hooks/common/useAppForm'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import { useApiWrite } from '@/hooks/common/useWrite'
import { useRequestNotificationPermission } from '@/hooks/notifications/useRequestNotificationPermission'
import type { ApiResponse } from '@/lib/api/types'
import { formatDate, getToday } from '@/lib/dates'
import { createOptionalText } from '@/lib/formRules'
import type { ApplicationAnswers } from '@/lib/navigation/params/pipeline'
import {
  MAX_APPLICATION_MESSAGE_LENGTH,
  MAX_OCCUPANT_COUNT,
  MAX_STAY_MONTHS
} from '@/server/src/rules/pipeline'

import { StepperField } from './StepperField'

const schema = z.object({
  moveInDate: z.string().min(1, 'required'),
  months: z.number(),
  occupants: z.number(),
  message: createOptionalText(MAX_APPLICATION_MESSAGE_LENGTH)
})

const EMPTY_ANSWERS = { moveInDate: '', months: 6, occupants: 1, message: '' }

type ApplicationFormProps = {
  property: ApiResponse<'get', '/properties/{id}'>
  answers?: ApplicationAnswers
  onSent: (inquiryId: string) => void
}

export function ApplicationForm({ property, answers, onSent }: ApplicationFormProps): ReactElement {
  const { t } = useTranslation(['pipeline', 'common'])
  const navigation = useAppNavigation()
  const isIdVerified = useCurrentUser().idStatus === 'verified'
  const requestNotificationPermission = useRequestNotificationPermission()
  const form = useAppForm(schema, answers ?? EMPTY_ANSWERS, `application:${property.id}`)
  const { control } = form
  const moveInDate = useWatch({ control, name: 'moveInDate' })
  const apply = useApiWrite('post', '/properties/{id}/applications', {
    form,
    successMessage: t('apply.sent'),
    onSuccess({ id }) {
      form.markSaved()
      onSent(id)
      void requestNotificationPermission()
    },
    onError({ code }) {
      if (code !== 'id_verification_required') return
      navigation.replace('IdVerification', { applyToPropertyId: property.id })
    }
  })
  const submit = form.handleSubmit((body) => apply.run({ params: { id: property.id }, body }))

  const { vacantFrom } = property
  const isBeforeVacancy = vacantFrom !== null && vacantFrom > (moveInDate || getToday())

  return (
    <ScreenBody
      footer={
        <Button
          label={answers ? t('common:actions.save') : t('apply.submit')}
          isBusy={apply.isPending}
          onPress={submit}
        />
      }>
      <Card variant="surface" className="py-2">
        <PropertySummaryRow property={{ ...property, photoUrl: property.photos[0] ?? null }} />
      </Card>
      <DateField
        control={control}
        name="moveInDate"
        label={t('answers.moveInDate')}
        hint={isBeforeVacancy ? t('apply.vacantFrom', { date: formatDate(vacantFrom) }) : undefined}
        minimumDate={getToday()}
      />
      <View>
        <StepperField
          control={control}
          name="months"
          label={t('apply.months')}
          hint={t('apply.monthsHint')}
          maximum={MAX_STAY_MONTHS}
        />
        <StepperField
          control={control}
          name="occupants"
          label={t('answers.occupants')}
          hint={t('apply.occupantsHint')}
          maximum={MAX_OCCUPANT_COUNT}
        />
      </View>
      <TextField
        control={control}
        name="message"
        label={t('apply.message')}
        placeholder={t('apply.messagePlaceholder')}
        multiline
      />
      <Notice
        tone={isIdVerified ? 'success' : 'warning'}
        icon={isIdVerified ? 'shield-checkmark' : 'time'}
        message={t(isIdVerified ? 'apply.idVerified' : 'apply.idPending')}
      />
    </ScreenBody>
  )
}
