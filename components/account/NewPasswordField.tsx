import type { ReactElement } from 'react'

import type { FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { PasswordField } from '@/components/common/PasswordField'
import type { FormFieldProps } from '@/components/common/TextField'

type NewPasswordFieldProps<Values extends FieldValues, Output> = FormFieldProps<Values, Output> & {
  onSubmit: () => void
}

/** The last field of a form that sets a password. Its return key submits the form. */
export function NewPasswordField<Values extends FieldValues, Output>({
  onSubmit,
  ...field
}: NewPasswordFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation('auth')
  return (
    <PasswordField
      {...field}
      hint={t('passwordHint')}
      autoComplete="new-password"
      returnKeyType="go"
      onSubmitEditing={() => onSubmit()}
    />
  )
}
