import { useEffect, useRef, type ReactElement } from 'react'

import { ScrollView, View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Chip } from '@/components/common/Chip'
import type { Schema } from '@/lib/api/types'
import { STAGES } from '@/server/src/rules/pipeline'

// Keeps part of the previous chip in view.
const LEADING_MARGIN = 90

type StageChipsProps = {
  counts: Schema<'StageCounts'>
  activeIndex: number
  onSelect: (index: number) => void
}

/** One chip per column. The row follows the active column as the board scrolls. */
export function StageChips({ counts, activeIndex, onSelect }: StageChipsProps): ReactElement {
  const { t } = useTranslation('pipeline')
  const scrollViewRef = useRef<ScrollView>(null)
  const chipOffsets = useRef<number[]>([])

  useEffect(() => {
    const x = Math.max((chipOffsets.current[activeIndex] ?? 0) - LEADING_MARGIN, 0)
    scrollViewRef.current?.scrollTo({ x })
  }, [activeIndex])

  return (
    <View>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-5 py-1">
        {STAGES.map((stage, index) => (
          <View
            key={stage}
            onLayout={({ nativeEvent }) => {
              chipOffsets.current[index] = nativeEvent.layout.x
            }}>
            <Chip
              label={`${t(`stages.${stage}`)} ${counts[stage]}`}
              isSelected={index === activeIndex}
              onPress={() => onSelect(index)}
            />
          </View>
        ))}
      </ScrollView>
    </View>
  )
}
