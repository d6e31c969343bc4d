import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Card } from '@/components/common/Card'
import { DateField } from '@/components/common/DateField'
import { DetailRow } from '@/components/common/DetailRow'
import { PesoField } from '@/components/common/PesoField'
import { TextField } from '@/components/common/TextField'
import { getToday } from '@/lib/dates'
import type { ListingControl } from '@/lib/listings/form'
import { formatPesos, parsePesos } from '@/server/src/rules/money'
import { getMoveInTotal } from '@/server/src/rules/properties'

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
      <Card variant="surface">
        <DetailRow label={t('editor.advance')} value={formatPesos(pricePhp)} />
        <DetailRow label={t('editor.deposit')} value={formatPesos(depositPhp)} />
        <DetailRow
          label={t('editor.moveInTotal')}
          value={formatPesos(getMoveInTotal({ pricePhp, depositPhp }))}
          isTotal
        />
      </Card>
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
