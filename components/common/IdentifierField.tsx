import type { ReactElement } from 'react'

import type { FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { TextField, type TextFieldProps } from './TextField'

/** A field for an email or a mobile number. */
export function IdentifierField<Values extends FieldValues, Output>(
  props: Omit<TextFieldProps<Values, Output>, 'label'>
): ReactElement {
  const { t } = useTranslation()
  return (
    <TextField
      label={t('identifier')}
      icon="person-outline"
      keyboardType="email-address"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  )
}
