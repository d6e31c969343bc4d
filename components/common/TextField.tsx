import { useState, type ReactElement, type ReactNode } from 'react'
import { TextInput, View, type TextInputProps } from 'react-native'

import { clsx } from 'clsx'
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form'

import type { IconName } from '@/constants/icons'
import { colors, MAX_FONT_SCALE } from '@/constants/theme'

import { FieldFrame, type FieldFrameProps } from './FieldFrame'
import { Icon } from './Icon'

/** Binds a field component to one value of a `useAppForm` form. */
export type FormFieldProps<Values extends FieldValues, Output> = Omit<
  FieldFrameProps,
  'errorCode'
> & {
  control: Control<Values, unknown, Output>
  name: Path<Values>
}

export type TextFieldProps<Values extends FieldValues, Output> = FormFieldProps<Values, Output> &
  Omit<TextInputProps, 'value' | 'onChangeText' | 'onBlur'> & {
    icon?: IconName
    trailing?: ReactNode
    /** Rewrites the text when the field loses focus. */
    formatOnBlur?: (text: string) => string
  }

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  className,
  icon,
  trailing,
  formatOnBlur,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error }
  } = useController({ control, name })
  const [isFocused, setIsFocused] = useState(false)

  function handleBlur(): void {
    setIsFocused(false)
    if (formatOnBlur && formatOnBlur(value) !== value) onChange(formatOnBlur(value))
    onBlur()
  }

  const validBorderClass = isFocused ? 'border-primary' : 'border-inputBorder'
  return (
    <FieldFrame label={label} hint={hint} errorCode={error?.message} className={className}>
      <View
        className={clsx(
          'flex-row items-center gap-2.5 rounded-control border bg-white pl-4',
          error ? 'border-danger' : validBorderClass,
          trailing ? 'pr-1' : 'pr-4'
        )}>
        {icon && <Icon name={icon} color="muted" />}
        <TextInput
          ref={ref}
          aria-label={label}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          // Moving to the next field would otherwise close and reopen the keyboard.
          submitBehavior={inputProps.returnKeyType === 'next' ? 'submit' : undefined}
          {...inputProps}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          className={clsx(
            'min-w-0 flex-1 font-medium text-[15px] text-primary',
            inputProps.multiline ? 'min-h-28 py-3.5' : 'min-h-[52px]'
          )}
        />
        {trailing}
      </View>
    </FieldFrame>
  )
}
