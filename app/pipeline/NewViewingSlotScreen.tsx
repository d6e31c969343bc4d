import type { ReactElement } from 'react'

import { View } from 'react-native'

import { Controller, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import { Button } from '@/components/common/Button'
import { DateField } from '@/components/common/DateField'
import { Screen } from '@/components/common/Screen'
import { ScreenBody } from '@/components/common/ScreenBody'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { ToggleRow } from '@/components/common/ToggleRow'
import { PropertySelectField } from '@/components/listings/PropertySelectField'
import { StepperField } from '@/components/pipeline/StepperField'
import { useAppForm } from '@/hooks/common/useAppForm'
import { useDiscardGuard } from '@/hooks/common/useDiscardGuard'
import { useApiWrite } from '@/hooks/common/useWrite'
import { formatShortDate, getToday } from '@/lib/dates'
import { showSuccessToast } from '@/lib/feedback'
import type { ScreenProps } from '@/lib/navigation/routes'
import { addDays, toInstant } from '@/server/src/rules/calendar'
import {
  MAX_SLOT_CAPACITY,
  MAX_SLOT_LEAD_DAYS,
  MAX_SLOT_WEEK_COUNT
} from '@/server/src/rules/viewings'

const DEFAULT_REPEAT_WEEK_COUNT = 4

const requiredChoice = z.string().min(1, 'required')
const schema = z.object({
  propertyId: requiredChoice,
  date: requiredChoice,
  time: requiredChoice,
  capacity: z.number(),
  weekCount: z.number()
})

export function NewViewingSlotScreen({
  navigation,
  route
}: ScreenProps<'NewViewingSlot'>): ReactElement {
  const { t } = useTranslation('pipeline')
  const { propertyId = '' } = route.params
  const form = useAppForm(schema, { propertyId, date: '', time: '', capacity: 1, weekCount: 1 })
  const { control } = form
  const [date, weekCount] = useWatch({ control, name: ['date', 'weekCount'] })
  const allowLeaving = useDiscardGuard(form.formState.isDirty)
  const create = useApiWrite('post', '/properties/{id}/viewing-slots', {
    onSuccess({ createdCount }) {
      showSuccessToast(t('newSlot.added', { count: createdCount }))
      allowLeaving()
      navigation.goBack()
    },
    onError: ({ fieldCodes: { startsAt } }) =>
      startsAt !== undefined && form.showFieldErrors({ time: startsAt })
  })
  const submit = form.handleSubmit((values) =>
    create.run({
      params: { id: values.propertyId },
      body: {
        startsAt: toInstant(values.date, values.time).toISOString(),
        capacity: values.capacity,
        weekCount: values.weekCount
      }
    })
  )
  const lastDate = date && formatShortDate(addDays(date, (weekCount - 1) * 7))

  return (
    <Screen>
      <ScreenHeader title={t('newSlot.title')} leading="close" />
      <ScreenBody
        footer={
          <Button
            label={t('newSlot.submit', { count: weekCount })}
            isBusy={create.isPending}
            onPress={submit}
          />
        }>
        {!propertyId && (
          <Controller
            control={control}
            name="propertyId"
            render={({ field, fieldState }) => (
              <PropertySelectField
                label={t('board.listing')}
                value={field.value}
                errorCode={fieldState.error?.message}
                onChange={(id) => field.onChange(id)}
              />
            )}
          />
        )}
        <DateField
          control={control}
          name="date"
          label={t('newSlot.date')}
          minimumDate={getToday()}
          maximumDate={addDays(getToday(), MAX_SLOT_LEAD_DAYS - 1)}
        />
        <DateField
          control={control}
          name="time"
          mode="time"
          label={t('newSlot.time')}
          hint={t('newSlot.timeHint')}
        />
        <View>
          <StepperField
            control={control}
            name="capacity"
            label={t('newSlot.capacity')}
            hint={t('newSlot.capacityHint')}
            maximum={MAX_SLOT_CAPACITY}
          />
          <ToggleRow
            title={t('newSlot.repeat')}
            subtitle={t('newSlot.repeatHint')}
            value={weekCount > 1}
            onChange={(isOn) => form.setValue('weekCount', isOn ? DEFAULT_REPEAT_WEEK_COUNT : 1)}
          />
          {weekCount > 1 && (
            <StepperField
              control={control}
              name="weekCount"
              label={t('newSlot.weeks')}
              hint={lastDate && t('newSlot.lastDate', { date: lastDate })}
              minimum={2}
              maximum={MAX_SLOT_WEEK_COUNT}
            />
          )}
        </View>
      </ScreenBody>
    </Screen>
  )
}
