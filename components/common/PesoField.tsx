import type { ReactElement } from 'react'

import type { FieldValues } from 'react-hook-form'

import { formatPesos, parsePesos } from '@/server/src/rules/money'

import { TextField, type TextFieldProps } from './TextField'

function formatTypedPesos(text: string): string {
  const amountPhp = parsePesos(text)
  return amountPhp === null ? text : formatPesos(amountPhp)
}

/** The form value is the typed text; the peso rules in `lib/formRules` turn it into a number. */
export function PesoField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>
): ReactElement {
  return (
    <TextField
      keyboardType="number-pad"
      placeholder="₱0"
      formatOnBlur={formatTypedPesos}
      {...props}
    />
  )
}
