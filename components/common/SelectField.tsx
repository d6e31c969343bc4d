import type { ReactElement } from 'react'
import { Keyboard, Pressable } from 'react-native'

import { clsx } from 'clsx'

import type { IconName } from '@/constants/icons'

import { AppText } from './AppText'
import { FieldFrame, type FieldFrameProps } from './FieldFrame'
import { Icon } from './Icon'

type SelectFieldProps = FieldFrameProps & {
  valueText: string | undefined
  placeholder: string
  icon?: IconName
  onPress: () => void
}

/** Looks like a text field and opens a picker. */
export function SelectField({
  valueText,
  placeholder,
  icon,
  onPress,
  ...frame
}: SelectFieldProps): ReactElement {
  return (
    <FieldFrame {...frame}>
      <Pressable
        role="button"
        aria-label={`${frame.label}: ${valueText || placeholder}`}
        onPress={() => {
          Keyboard.dismiss()
          onPress()
        }}
        className={clsx(
          'min-h-[54px] flex-row items-center gap-2.5 rounded-control border bg-white px-4 active:opacity-70',
          frame.errorCode ? 'border-danger' : 'border-inputBorder'
        )}>
        {icon && <Icon name={icon} color="muted" />}
        <AppText color={valueText ? 'primary' : 'muted'} numberOfLines={2} className="flex-1">
          {valueText || placeholder}
        </AppText>
        <Icon name="chevron-down" size={16} color="muted" />
      </Pressable>
    </FieldFrame>
  )
}
