import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useController, useWatch, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { PesoField } from '@/components/common/PesoField'
import { SegmentedControl } from '@/components/common/SegmentedControl'
import { TextField } from '@/components/common/TextField'
import type { UtilityFormOutput, UtilityFormValues } from '@/lib/billing/utilityForm'

type UtilityAmountFieldsProps = { control: Control<UtilityFormValues, unknown, UtilityFormOutput> }

export function UtilityAmountFields({ control }: UtilityAmountFieldsProps): ReactElement {
  const { t } = useTranslation('billing')
  const { value: basis, onChange } = useController({ control, name: 'basis' }).field
  const unit = t(`utility.units.${useWatch({ control, name: 'utility' })}`)
  return (
    <>
      <SegmentedControl
        options={[
          { value: 'meter', label: t('utility.byMeter') },
          { value: 'total', label: t('utility.byTotal') }
        ]}
        value={basis}
        onChange={onChange}
      />
      {basis === 'total' ? (
        <PesoField control={control} name="totalPhp" label={t('utility.totalAmount')} />
      ) : (
        <>
          <View className="flex-row gap-2">
            {(['previousReading', 'currentReading'] as const).map((reading) => (
              <TextField
                key={reading}
                control={control}
                name={`meter.${reading}`}
                label={t(`utility.${reading}`)}
                placeholder={unit}
                keyboardType="decimal-pad"
                className="flex-1"
              />
            ))}
          </View>
          <TextField
            control={control}
            name="meter.ratePhp"
            label={t('utility.rate', { unit })}
            placeholder="₱0.00"
            keyboardType="decimal-pad"
          />
        </>
      )}
    </>
  )
}
