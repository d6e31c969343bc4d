import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { useOpenSheetStore } from '@/lib/stores/openSheets'

type SheetUnderlayProps = { children: ReactNode }

/** Hides `children` from TalkBack while a sheet is open, since Android ignores `aria-modal`. */
export function SheetUnderlay({ children }: SheetUnderlayProps): ReactElement {
  const isCovered = useOpenSheetStore(({ openSheetCount }) => openSheetCount > 0)
  return (
    <View
      collapsable={false}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      className="flex-1">
      {children}
    </View>
  )
}
