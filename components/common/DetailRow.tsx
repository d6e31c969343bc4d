import type { ReactElement } from 'react'
import { View } from 'react-native'

import { clsx } from 'clsx'

import { AppText } from './AppText'

type DetailRowProps = {
  label: string
  value: string
  /** Draws the row larger and under a divider. */
  isTotal?: boolean
}

export function DetailRow({ label, value, isTotal = false }: DetailRowProps): ReactElement {
  return (
    <View
      className={clsx(
        'flex-row items-start justify-between gap-4',
        isTotal ? 'mt-2 border-t border-border pt-2.5' : 'py-1'
      )}>
      <AppText variant={isTotal ? 'bodyBold' : 'detail'} className="shrink">
        {label}
      </AppText>
      <AppText
        variant={isTotal ? 'body' : 'label'}
        weight={isTotal ? 'extrabold' : 'bold'}
        className="max-w-[65%] text-right">
        {value}
      </AppText>
    </View>
  )
}
