import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { PesoField } from '@/components/common/PesoField'
import { TextField } from '@/components/common/TextField'
import { RentControlNotice } from '@/components/listings/RentControlNotice'
import type { LeaseForm, LeaseSource } from '@/hooks/leases/useLeaseForm'
import type { Schema } from '@/lib/api/types'
import { parsePesos } from '@/server/src/rules/money'

import { RentIncreaseNotice } from './RentIncreaseNotice'

type LeaseRentFieldsProps = { form: LeaseForm; source: LeaseSource; draft: Schema<'LeaseDraft'> }

export function LeaseRentFields({ form, source, draft }: LeaseRentFieldsProps): ReactElement {
  const { t } = useTranslation('leases')
  const { control } = form
  const [rentText, depositText] = useWatch({ control, name: ['rentPhp', 'depositPhp'] })
  const rentPhp = parsePesos(rentText) ?? 0
  const depositPhp = parsePesos(depositText) ?? 0

  return (
    <>
      <View className="flex-row gap-3">
        <PesoField control={control} name="rentPhp" label={t('terms.rent')} className="flex-1" />
        <PesoField
          control={control}
          name="depositPhp"
          label={t('terms.deposit')}
          className="flex-1"
        />
      </View>
      {source === 'renewal' && <RentIncreaseNotice draft={draft} newRentPhp={rentPhp} />}
      <RentControlNotice rentPhp={rentPhp} depositPhp={depositPhp} city={draft.city} />
      <View className="flex-row gap-3">
        <TextField
          control={control}
          name="dueDay"
          label={t('editor.dueDay')}
          hint={t('editor.dueDayHint')}
          keyboardType="number-pad"
          maxLength={2}
          className="flex-1"
        />
        <TextField
          control={control}
          name="unitLabel"
          label={t('terms.unitLabel')}
          hint={t('editor.optional')}
          placeholder={t('terms.unitLabelExample')}
          autoCapitalize="words"
          returnKeyType="done"
          className="flex-1"
        />
      </View>
    </>
  )
}
