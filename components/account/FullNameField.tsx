import type { ReactElement } from 'react'

import type { FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { TextField, type TextFieldProps } from '@/components/common/TextField'

export function FullNameField<Values extends FieldValues, Output>(
  props: Omit<TextFieldProps<Values, Output>, 'label'>
): ReactElement {
  const { t } = useTranslation('auth')
  return (
    <TextField
      label={t('signUp.name')}
      hint={t('signUp.nameHint')}
      icon="id-card-outline"
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
    />
  )
}
