import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Controller } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { PesoField } from '@/components/common/PesoField'
import { CityField } from '@/components/explore/CityField'
import type { LifestyleForm } from '@/hooks/roommates/useLifestyleForm'

type BudgetStepProps = { form: LifestyleForm }

export function BudgetStep({ form }: BudgetStepProps): ReactElement {
  const { t } = useTranslation('roommates')
  return (
    <>
      <Controller
        control={form.control}
        name="city"
        render={({ field, fieldState }) => (
          <CityField
            label={t('editor.budget.city')}
            value={field.value}
            errorCode={fieldState.error?.message}
            onChange={(city) => {
              field.onChange(city)
              form.clearErrors('city')
            }}
          />
        )}
      />
      <View className="flex-row gap-3">
        {(['budgetMin', 'budgetMax'] as const).map((name) => (
          <PesoField
            key={name}
            control={form.control}
            name={name}
            label={t(`editor.budget.${name}`)}
            className="flex-1"
            onChange={() => form.clearErrors(['budgetMin', 'budgetMax'])}
          />
        ))}
      </View>
    </>
  )
}
