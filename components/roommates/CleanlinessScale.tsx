import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'

import { clsx } from 'clsx'
import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { playSelectionHaptic } from '@/lib/haptics'
import { CLEANLINESS_LEVELS } from '@/server/src/rules/roommates'

type CleanlinessScaleProps = { value: number; onChange: (level: number) => void }

export function CleanlinessScale({ value, onChange }: CleanlinessScaleProps): ReactElement {
  const { t } = useTranslation('roommates')
  return (
    <View role="radiogroup" className="gap-2">
      {CLEANLINESS_LEVELS.map((level) => (
        <Pressable
          key={level}
          role="radio"
          aria-checked={level === value}
          onPress={() => {
            playSelectionHaptic()
            onChange(level)
          }}
          className={clsx(
            'min-h-[52px] flex-row items-center gap-3 rounded-control active:opacity-70',
            level === value
              ? 'border-2 border-primary bg-surface px-[11px] py-[7px]'
              : 'border border-border px-3 py-2'
          )}>
          <View
            className={clsx(
              'h-8 w-8 items-center justify-center rounded-full',
              level === value ? 'bg-accent' : 'bg-surface'
            )}>
            <AppText variant="label">{level}</AppText>
          </View>
          <AppText className="flex-1">{t(`editor.answers.levels.${level}`)}</AppText>
        </Pressable>
      ))}
    </View>
  )
}
