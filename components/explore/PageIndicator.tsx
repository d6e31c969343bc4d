import type { ReactElement } from 'react'
import { View } from 'react-native'

import { clsx } from 'clsx'

import { AppText } from '@/components/common/AppText'

const MAX_DOT_COUNT = 5

type PageIndicatorProps = { variant: 'dots' | 'counter'; index: number; pageCount: number }

export function PageIndicator({ variant, index, pageCount }: PageIndicatorProps): ReactElement {
  if (variant === 'counter') {
    return (
      <View
        pointerEvents="none"
        className="absolute bottom-10 right-5 rounded-full bg-primary/80 px-2.5 py-1">
        <AppText variant="caption" weight="bold" color="white">
          {index + 1} / {pageCount}
        </AppText>
      </View>
    )
  }
  // With more pages than dots, the middle dot stands for every page away from the ends.
  const dotCount = Math.min(pageCount, MAX_DOT_COUNT)
  const activeDotIndex = Math.max(Math.min(index, 2), index - (pageCount - dotCount))
  return (
    <View pointerEvents="none" className="absolute inset-x-0 bottom-3 items-center">
      <View className="flex-row gap-1 rounded-full bg-black/40 px-2 py-1.5">
        {Array.from({ length: dotCount }, (_, dotIndex) => (
          <View
            key={dotIndex}
            className={clsx(
              'h-1.5 rounded-full',
              dotIndex === activeDotIndex ? 'w-4 bg-white' : 'w-1.5 bg-white/60'
            )}
          />
        ))}
      </View>
    </View>
  )
}
