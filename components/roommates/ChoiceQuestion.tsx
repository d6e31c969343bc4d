import type { ReactElement } from 'react'

import { useController } from 'react-hook-form'

import { FieldFrame } from '@/components/common/FieldFrame'
import { OptionTiles } from '@/components/common/OptionTiles'
import type { IconName } from '@/constants/icons'
import type { LifestyleForm } from '@/hooks/roommates/useLifestyleForm'

type ChoiceQuestionProps = {
  form: LifestyleForm
  name: 'sleep' | 'smoking' | 'pets' | 'guests'
  label: string
  options: { value: string; label: string; icon: IconName }[]
}

export function ChoiceQuestion({ form, name, label, options }: ChoiceQuestionProps): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name })
  return (
    <FieldFrame label={label} errorCode={fieldState.error?.message}>
      <OptionTiles
        options={options}
        value={field.value}
        onChange={(value) => {
          field.onChange(value)
          form.clearErrors(name)
        }}
      />
    </FieldFrame>
  )
}
