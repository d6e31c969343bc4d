import { useState, type ReactElement } from 'react'

import type { FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { IconButton } from './IconButton'
import { TextField, type TextFieldProps } from './TextField'

export function PasswordField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>
): ReactElement {
  const { t } = useTranslation()
  const [isRevealed, setIsRevealed] = useState(false)
  return (
    <TextField
      icon="lock-closed-outline"
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      trailing={
        <IconButton
          variant="plain"
          color="muted"
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(isRevealed ? 'actions.hidePassword' : 'actions.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  )
}
