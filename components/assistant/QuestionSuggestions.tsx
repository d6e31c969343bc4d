import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Chip } from '@/components/common/Chip'
import { FieldFrame } from '@/components/common/FieldFrame'

const TOPICS = [
  'curfew',
  'visitors',
  'utilities',
  'requirements',
  'minimumStay',
  'flooding'
] as const

type QuestionSuggestionsProps = { onSelect: (question: string) => void }

export function QuestionSuggestions({ onSelect }: QuestionSuggestionsProps): ReactElement {
  const { t } = useTranslation('assistant')
  return (
    <FieldFrame label={t('suggestions.title')}>
      <View className="flex-row flex-wrap gap-2">
        {TOPICS.map((topic) => (
          <Chip
            key={topic}
            label={t(`suggestions.labels.${topic}`)}
            onPress={() => onSelect(t(`suggestions.questions.${topic}`))}
          />
        ))}
      </View>
    </FieldFrame>
  )
}
