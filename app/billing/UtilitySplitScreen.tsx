import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { UtilityAmountFields } from '@/components/billing/UtilityAmountFields'
import { UtilityReviewSheet } from '@/components/billing/UtilityReviewSheet'
import { Button } from '@/components/common/Button'
import { Chip } from '@/components/common/Chip'
import { ChipRow } from '@/components/common/ChipRow'
import { DateField } from '@/components/common/DateField'
import { Screen } from '@/components/common/Screen'
import { ScreenBody } from '@/components/common/ScreenBody'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { PropertySelectField } from '@/components/listings/PropertySelectField'
import { useWorkspace } from '@/hooks/account/useCurrentUser'
import { useAppForm } from '@/hooks/common/useAppForm'
import { useApiWrite } from '@/hooks/common/useWrite'
import type { Schema } from '@/lib/api/types'
import {
  toUtilitySplitRequest,
  utilityFormSchema,
  type UtilityFormValues,
  type UtilitySplitRequest
} from '@/lib/billing/utilityForm'
import { getToday } from '@/lib/dates'
import type { ScreenProps } from '@/lib/navigation/routes'
import { BILLING_LEAD_DAYS, getMonthRange, shiftMonth } from '@/server/src/rules/billing'
import { addDays } from '@/server/src/rules/calendar'
import { UTILITIES } from '@/server/src/rules/utilitySplit'

const UTILITY_ICONS = {
  electricity: 'flash-outline',
  water: 'water-outline',
  internet: 'wifi',
  gas: 'flame-outline'
} as const

type Review = { split: Schema<'UtilitySplit'>; request: UtilitySplitRequest }

function getInitialValues(): UtilityFormValues {
  const [startDate, endDate] = getMonthRange(shiftMonth(getToday().slice(0, 7), -1))
  return {
    propertyId: '',
    utility: 'electricity',
    startDate,
    endDate,
    dueDate: addDays(getToday(), BILLING_LEAD_DAYS),
    basis: 'meter',
    meter: { previousReading: '', currentReading: '', ratePhp: '' },
    totalPhp: ''
  }
}

export function UtilitySplitScreen({ navigation }: ScreenProps<'UtilitySplit'>): ReactElement {
  const { t } = useTranslation('billing')
  const form = useAppForm(
    utilityFormSchema,
    getInitialValues(),
    `utility-split:${useWorkspace().id}`
  )
  const { control } = form
  const property = useController({ control, name: 'propertyId' })
  const utility = useController({ control, name: 'utility' })
  const [review, setReview] = useState<Review>()

  const preview = useApiWrite('post', '/properties/{id}/utility-splits/preview', {
    form,
    invalidates: [],
    onSuccess: (split, request) => setReview({ split, request })
  })
  const send = useApiWrite('post', '/properties/{id}/utility-splits', {
    successMessage: t('utility.sent'),
    onSuccess: () => {
      form.markSaved()
      navigation.goBack()
    }
  })
  const submit = form.handleSubmit((values) => preview.run(toUtilitySplitRequest(values)))

  return (
    <Screen>
      <ScreenHeader leading="close" title={t('utility.title')} />
      <ScreenBody
        footer={<Button label={t('utility.review')} isBusy={preview.isPending} onPress={submit} />}>
        <View className="-mx-5">
          <ChipRow>
            {UTILITIES.map((option) => (
              <Chip
                key={option}
                icon={UTILITY_ICONS[option]}
                label={t(`utility.names.${option}`)}
                isSelected={option === utility.field.value}
                onPress={() => utility.field.onChange(option)}
              />
            ))}
          </ChipRow>
        </View>
        <PropertySelectField
          label={t('bill.listing')}
          value={property.field.value}
          onChange={property.field.onChange}
          errorCode={property.fieldState.error?.message}
        />
        <DateField control={control} name="startDate" label={t('utility.startDate')} />
        <DateField control={control} name="endDate" label={t('utility.endDate')} />
        <UtilityAmountFields control={control} />
        <DateField control={control} name="dueDate" label={t('statement.dueDate')} />
      </ScreenBody>
      {review && (
        <UtilityReviewSheet
          split={review.split}
          isSending={send.isPending}
          onSend={() => send.run(review.request)}
          onClose={() => setReview(undefined)}
        />
      )}
    </Screen>
  )
}
