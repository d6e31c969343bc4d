import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { DateField } from '@/components/common/DateField'
import { PesoField } from '@/components/common/PesoField'
import { TextField } from '@/components/common/TextField'
import { MoveInCostCard } from '@/components/explore/MoveInCostCard'
import { getToday } from '@/lib/dates'
import type { ListingControl } from '@/lib/listings/form'
import { parsePesos } from '@/server/src/rules/money'

import { RentControlNotice } from '../RentControlNotice'

type PriceStepProps = { control: ListingControl }

export function PriceStep({ control }: PriceStepProps): ReactElement {
  const { t } = useTranslation('listings')
  const [priceText, depositText, city, type] = useWatch({
    control,
    name: ['pricePhp', 'depositPhp', 'city', 'type']
  })
  const pricePhp = parsePesos(priceText) ?? 0
  const depositPhp = parsePesos(depositText) ?? 0

  return (
    <>
      <View className="flex-row gap-3">
        <PesoField control={control} name="pricePhp" label={t('editor.rent')} className="flex-1" />
        <PesoField
          control={control}
          name="depositPhp"
          label={t('editor.deposit')}
          className="flex-1"
        />
      </View>
      <RentControlNotice rentPhp={pricePhp} depositPhp={depositPhp} city={city} />
      <MoveInCostCard pricePhp={pricePhp} depositPhp={depositPhp} />
      <View className="flex-row gap-3">
        <TextField
          control={control}
          name="capacity"
          label={t(`editor.capacity.${type}`)}
          keyboardType="number-pad"
          className="flex-1"
        />
        <TextField
          control={control}
          name="externalOccupantCount"
          label={t('editor.externalOccupants')}
          hint={t('editor.externalOccupantsHint')}
          keyboardType="number-pad"
          className="flex-1"
        />
      </View>
      <DateField
        control={control}
        name="availableFrom"
        label={t('editor.availableFrom')}
        minimumDate={getToday()}
      />
    </>
  )
}
