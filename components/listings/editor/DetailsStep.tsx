import type { ReactElement } from 'react'

import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { FieldFrame } from '@/components/common/FieldFrame'
import { TextField } from '@/components/common/TextField'
import { AmenityChips } from '@/components/explore/AmenityChips'
import type { ListingControl } from '@/lib/listings/form'

import { PromoteRow } from '../PromoteRow'

type DetailsStepProps = { control: ListingControl }

export function DetailsStep({ control }: DetailsStepProps): ReactElement {
  const { t } = useTranslation('listings')
  const { field: amenities } = useController({ control, name: 'amenities' })
  const { field: promoted } = useController({ control, name: 'promoted' })

  return (
    <>
      <FieldFrame label={t('editor.amenities')}>
        <AmenityChips value={amenities.value} onChange={amenities.onChange} />
      </FieldFrame>
      <TextField
        control={control}
        name="rules"
        label={t('editor.rules')}
        placeholder={t('editor.rulesPlaceholder')}
        multiline
      />
      <PromoteRow value={promoted.value} onChange={promoted.onChange} />
    </>
  )
}
