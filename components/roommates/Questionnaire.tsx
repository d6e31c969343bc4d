import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { FieldError } from '@/components/common/FieldError'
import { PageHeading } from '@/components/common/PageHeading'
import { ScreenBody } from '@/components/common/ScreenBody'
import { StepProgress } from '@/components/common/StepProgress'
import { useHardwareBack } from '@/hooks/common/useHardwareBack'
import { useLifestyleForm } from '@/hooks/roommates/useLifestyleForm'
import type { Schema } from '@/lib/api/types'

import { AboutStep } from './AboutStep'
import { BudgetStep } from './BudgetStep'
import { ChoiceQuestion } from './ChoiceQuestion'

// A step without `Fields` asks one multiple-choice question for each of its `fieldNames`.
const STEPS = [
  { name: 'routine', fieldNames: ['sleep', 'cleanliness'] },
  { name: 'habits', fieldNames: ['smoking', 'pets', 'guests'] },
  { name: 'budget', Fields: BudgetStep, fieldNames: ['city', 'budgetMin', 'budgetMax'] },
  { name: 'about', Fields: AboutStep, fieldNames: ['bio'] }
] as const

type QuestionnaireProps = { profile: Schema<'LifestyleProfile'> | null }

export function Questionnaire({ profile }: QuestionnaireProps): ReactElement {
  const { t } = useTranslation(['roommates', 'common'])
  const { form, submit, isSaving } = useLifestyleForm(profile)
  const [stepIndex, setStepIndex] = useState(0)
  const step = STEPS[stepIndex] ?? STEPS[0]
  const { name, fieldNames } = step
  const isChoiceStep = !('Fields' in step)
  const isAnswerMissing = isChoiceStep && fieldNames.some((field) => field in form.formState.errors)
  const isLastStep = stepIndex === STEPS.length - 1

  function showPreviousStep(): void {
    setStepIndex(stepIndex - 1)
  }

  useHardwareBack(showPreviousStep, stepIndex > 0)

  async function showNextStep(): Promise<void> {
    if (await form.trigger(fieldNames)) setStepIndex(stepIndex + 1)
  }

  const footer = (
    <>
      {/* On a short screen, the unanswered question can be below the fold. */}
      <FieldError code={isAnswerMissing ? 'answers_missing' : undefined} />
      <View className="flex-row gap-2">
        {stepIndex > 0 && (
          <Button
            label={t('common:actions.back')}
            variant="secondary"
            className="min-w-24"
            onPress={showPreviousStep}
          />
        )}
        <Button
          label={isLastStep ? t('editor.submit') : t('common:actions.continue')}
          className="flex-1"
          isBusy={isSaving}
          onPress={isLastStep ? submit : showNextStep}
        />
      </View>
    </>
  )

  return (
    <ScreenBody key={name} footer={footer}>
      <StepProgress stepIndex={stepIndex} stepCount={STEPS.length} />
      <PageHeading title={t(`editor.${name}.title`)} subtitle={t(`editor.${name}.subtitle`)} />
      <View className="gap-6 pt-1">
        {isChoiceStep ? (
          step.fieldNames.map((field) => <ChoiceQuestion key={field} form={form} name={field} />)
        ) : (
          <step.Fields form={form} />
        )}
      </View>
    </ScreenBody>
  )
}
