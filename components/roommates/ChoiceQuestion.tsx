import type { ReactElement } from 'react'

import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { FieldFrame } from '@/components/common/FieldFrame'
import { OptionTiles } from '@/components/common/OptionTiles'
import type { LifestyleForm } from '@/hooks/roommates/useLifestyleForm'

import { CleanlinessScale } from './CleanlinessScale'

const TILES = {
  sleep: [
    { value: 'early', label: 'editor.answers.early', icon: 'sunny-outline' },
    { value: 'late', label: 'editor.answers.late', icon: 'moon-outline' }
  ],
  smoking: [
    { value: 'no', label: 'badges.non_smoker', icon: 'leaf-outline' },
    { value: 'yes', label: 'badges.smoker', icon: 'flame-outline' }
  ],
  pets: [
    { value: 'no', label: 'editor.answers.noPets', icon: 'home-outline' },
    { value: 'yes', label: 'editor.answers.withPets', icon: 'paw-outline' }
  ],
  guests: [
    { value: 'rare', label: 'editor.answers.rare', icon: 'person-outline' },
    { value: 'sometimes', label: 'editor.answers.sometimes', icon: 'people-outline' },
    { value: 'often', label: 'editor.answers.often', icon: 'balloon-outline' }
  ]
} as const

type ChoiceQuestionProps = { form: LifestyleForm; name: keyof typeof TILES | 'cleanliness' }

export function ChoiceQuestion({ form, name }: ChoiceQuestionProps): ReactElement {
  const { t } = useTranslation('roommates')
  const { field, fieldState } = useController({ control: form.control, name })

  function selectAnswer(value: string | number): void {
    field.onChange(value)
    form.clearErrors(name)
  }

  return (
    <FieldFrame label={t(`editor.questions.${name}`)} errorCode={fieldState.error?.message}>
      {name === 'cleanliness' ? (
        <CleanlinessScale value={Number(field.value)} onChange={selectAnswer} />
      ) : (
        <OptionTiles
          options={TILES[name].map((tile) => ({ ...tile, label: t(tile.label) }))}
          value={String(field.value)}
          onChange={selectAnswer}
        />
      )}
    </FieldFrame>
  )
}
