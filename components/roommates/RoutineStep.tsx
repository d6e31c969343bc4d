import type { ReactElement } from 'react'

import { Controller } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { FieldFrame } from '@/components/common/FieldFrame'
import type { LifestyleForm } from '@/hooks/roommates/useLifestyleForm'

import { ChoiceQuestion } from './ChoiceQuestion'
import { CleanlinessScale } from './CleanlinessScale'

type RoutineStepProps = { form: LifestyleForm }

export function RoutineStep({ form }: RoutineStepProps): ReactElement {
  const { t } = useTranslation('roommates')
  return (
    <>
      <ChoiceQuestion
        form={form}
        name="sleep"
        label={t('editor.routine.sleep')}
        options={[
          { value: 'early', label: t('editor.routine.early'), icon: 'sunny-outline' },
          { value: 'late', label: t('editor.routine.late'), icon: 'moon-outline' }
        ]}
      />
      <Controller
        control={form.control}
        name="cleanliness"
        render={({ field, fieldState }) => (
          <FieldFrame label={t('editor.routine.cleanliness')} errorCode={fieldState.error?.message}>
            <CleanlinessScale
              value={field.value}
              onChange={(level) => {
                field.onChange(level)
                form.clearErrors('cleanliness')
              }}
            />
          </FieldFrame>
        )}
      />
    </>
  )
}
