import type { ReactElement } from 'react'

import { useController, type FieldValues } from 'react-hook-form'

import { NumberStepper } from '@/components/common/NumberStepper'
import type { FormFieldProps } from '@/components/common/TextField'

type StepperFieldProps<Values extends FieldValues, Output> = FormFieldProps<Values, Output> & {
  minimum?: number
  maximum: number
}

export function StepperField<Values extends FieldValues, Output>({
  control,
  name,
  minimum = 1,
  ...stepper
}: StepperFieldProps<Values, Output>): ReactElement {
  const { field } = useController({ control, name })
  return (
    <NumberStepper {...stepper} minimum={minimum} value={field.value} onChange={field.onChange} />
  )
}
