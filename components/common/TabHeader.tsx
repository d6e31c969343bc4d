import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { AccountButton } from './AccountButton'
import { AppText } from './AppText'

type TabHeaderProps = {
  title: string
  /** Icon buttons, shown before the account avatar. */
  children?: ReactNode
}

export function TabHeader({ title, children }: TabHeaderProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2 px-5 py-2">
      <AppText
        role="heading"
        variant="title"
        numberOfLines={1}
        adjustsFontSizeToFit
        className="flex-1">
        {title}
      </AppText>
      {children}
      <AccountButton />
    </View>
  )
}
