import type { ReactElement, ReactNode } from 'react'
import { ScrollView, View } from 'react-native'

type ChipRowProps = { children: ReactNode }

/** A horizontally scrolling row that spans the screen and pads itself by the gutter. */
export function ChipRow({ children }: ChipRowProps): ReactElement {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-5 py-1">
        {children}
      </ScrollView>
    </View>
  )
}
