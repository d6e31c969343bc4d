import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useFieldArray, useFormState, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { Card } from '@/components/common/Card'
import { Chip } from '@/components/common/Chip'
import { ChipRow } from '@/components/common/ChipRow'
import { FieldError } from '@/components/common/FieldError'
import { IconButton } from '@/components/common/IconButton'
import { PesoField } from '@/components/common/PesoField'
import { TextField } from '@/components/common/TextField'
import { createItemValues, sumTypedItems, type BillFormControl } from '@/lib/billing/billForm'
import { MAX_LINE_ITEM_COUNT } from '@/server/src/rules/billing'
import { formatPesos } from '@/server/src/rules/money'

const PRESETS = ['other', 'water', 'electricity', 'internet', 'rent', 'discount'] as const

type LineItemsFieldProps = { control: BillFormControl }

export function LineItemsField({ control }: LineItemsFieldProps): ReactElement {
  const { t } = useTranslation('billing')
  const { fields, append, remove, update } = useFieldArray({ control, name: 'items' })
  const items = useWatch({ control, name: 'items' })
  const error = useFormState({ control, name: 'items' }).errors.items

  function addPreset(preset: (typeof PRESETS)[number]): void {
    const label = preset === 'other' ? '' : t(`items.presets.${preset}`)
    const item = createItemValues(label, preset === 'discount')
    const blankIndex = items.findIndex((other) => !other.label && !other.amountPhp)
    if (label && blankIndex >= 0) return update(blankIndex, item)
    append(item, { focusName: `items.${fields.length}.${label ? 'amountPhp' : 'label'}` })
  }

  return (
    <View className="gap-3">
      {fields.map(({ id, isDiscount }, index) => {
        const number = index + 1
        return (
          <View key={id} className="flex-row items-start gap-2">
            <TextField
              control={control}
              name={`items.${index}.label`}
              label={t('items.label', { number })}
              placeholder={t('items.placeholder')}
              className="flex-[5]"
            />
            <PesoField
              control={control}
              name={`items.${index}.amountPhp`}
              label={t(isDiscount ? 'items.discountAmount' : 'items.amount', { number })}
              className="min-w-[122px] flex-[4]"
            />
            {fields.length > 1 && (
              <IconButton
                icon="trash-outline"
                variant="plain"
                color="muted"
                label={t('items.remove', { number })}
                className="-ml-2 -mr-3 mt-[30px]"
                onPress={() => remove(index)}
              />
            )}
          </View>
        )
      })}
      {fields.length < MAX_LINE_ITEM_COUNT && (
        <View className="-mx-5">
          <ChipRow>
            {PRESETS.map((preset) => (
              <Chip
                key={preset}
                icon={preset === 'discount' ? 'remove' : 'add'}
                label={t(`items.presets.${preset}`)}
                onPress={() => addPreset(preset)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      <Card variant="surface" className="flex-row items-center justify-between gap-3 py-3">
        <AppText variant="bodyBold">{t('total')}</AppText>
        <AppText variant="heading">{formatPesos(sumTypedItems(items))}</AppText>
      </Card>
      <FieldError code={error?.root?.message ?? error?.message} />
    </View>
  )
}
