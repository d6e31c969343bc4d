import type { ReactElement } from 'react'
import { View } from 'react-native'

import { clsx } from 'clsx'
import { useTranslation } from 'react-i18next'

type StepProgressProps = { stepIndex: number; stepCount: number }

export function StepProgress({ stepIndex, stepCount }: StepProgressProps): ReactElement {
  const { t } = useTranslation()
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('stepOf', { step: stepIndex + 1, total: stepCount })}
      className="flex-row gap-1.5">
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          className={clsx(
            'h-[5px] flex-1 rounded-full',
            index <= stepIndex ? 'bg-primary' : 'bg-border'
          )}
        />
      ))}
    </View>
  )
}
