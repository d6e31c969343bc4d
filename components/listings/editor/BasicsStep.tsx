import type { ReactElement } from 'react'

import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { FieldFrame } from '@/components/common/FieldFrame'
import { TextField } from '@/components/common/TextField'
import { GenderPolicyControl } from '@/components/explore/GenderPolicyControl'
import { PropertyTypeTiles } from '@/components/explore/PropertyTypeTiles'
import type { ListingControl } from '@/lib/listings/form'
import { MAX_TITLE_LENGTH } from '@/server/src/rules/properties'

type BasicsStepProps = { control: ListingControl }

export function BasicsStep({ control }: BasicsStepProps): ReactElement {
  const { t } = useTranslation('listings')
  const { field: type } = useController({ control, name: 'type' })
  const { field: genderPolicy } = useController({ control, name: 'genderPolicy' })
  return (
    <>
      <PropertyTypeTiles value={type.value} onChange={type.onChange} />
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
        <GenderPolicyControl value={genderPolicy.value} onChange={genderPolicy.onChange} />
      </FieldFrame>
    </>
  )
}
