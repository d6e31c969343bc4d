import type { ReactElement } from 'react'

import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { FieldFrame } from '@/components/common/FieldFrame'
import { OptionTiles } from '@/components/common/OptionTiles'
import { SegmentedControl } from '@/components/common/SegmentedControl'
import { TextField } from '@/components/common/TextField'
import { PROPERTY_TYPE_ICONS } from '@/constants/amenities'
import type { ListingControl } from '@/lib/listings/form'
import { MAX_TITLE_LENGTH, PROPERTY_TYPES } from '@/server/src/rules/properties'

const GENDER_OPTIONS = ['any', 'female', 'male'] as const

type BasicsStepProps = { control: ListingControl }

export function BasicsStep({ control }: BasicsStepProps): ReactElement {
  const { t } = useTranslation(['listings', 'explore'])
  const { field: type } = useController({ control, name: 'type' })
  const { field: genderPolicy } = useController({ control, name: 'genderPolicy' })
  return (
    <>
      <OptionTiles
        options={PROPERTY_TYPES.map((value) => ({
          value,
          label: t(`explore:types.${value}`),
          icon: PROPERTY_TYPE_ICONS[value]
        }))}
        value={type.value}
        onChange={type.onChange}
      />
      <TextField
        control={control}
        name="title"
        label={t('editor.title')}
        placeholder={t('editor.titlePlaceholder')}
        maxLength={MAX_TITLE_LENGTH}
        returnKeyType="done"
      />
      <TextField
        control={control}
        name="description"
        label={t('editor.description')}
        placeholder={t('editor.descriptionPlaceholder')}
        multiline
      />
      <FieldFrame label={t('editor.openTo')}>
        <SegmentedControl
          options={GENDER_OPTIONS.map((value) => ({ value, label: t(`editor.genders.${value}`) }))}
          value={genderPolicy.value}
          onChange={genderPolicy.onChange}
        />
      </FieldFrame>
    </>
  )
}
