import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import type { LifestyleForm } from '@/hooks/roommates/useLifestyleForm'

import { ChoiceQuestion } from './ChoiceQuestion'

type HabitsStepProps = { form: LifestyleForm }

export function HabitsStep({ form }: HabitsStepProps): ReactElement {
  const { t } = useTranslation('roommates')
  return (
    <>
      <ChoiceQuestion
        form={form}
        name="smoking"
        label={t('editor.habits.smoking')}
        options={[
          { value: 'no', label: t('badges.non_smoker'), icon: 'leaf-outline' },
          { value: 'yes', label: t('badges.smoker'), icon: 'flame-outline' }
        ]}
      />
      <ChoiceQuestion
        form={form}
        name="pets"
        label={t('editor.habits.pets')}
        options={[
          { value: 'no', label: t('editor.habits.noPets'), icon: 'home-outline' },
          { value: 'yes', label: t('editor.habits.withPets'), icon: 'paw-outline' }
        ]}
      />
      <ChoiceQuestion
        form={form}
        name="guests"
        label={t('editor.habits.guests')}
        options={[
          { value: 'rare', label: t('editor.habits.rare'), icon: 'person-outline' },
          { value: 'sometimes', label: t('editor.habits.sometimes'), icon: 'people-outline' },
          { value: 'often', label: t('editor.habits.often'), icon: 'balloon-outline' }
        ]}
      />
    </>
  )
}
