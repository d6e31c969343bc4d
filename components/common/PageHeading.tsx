import type { ReactElement } from 'react'
import { View } from 'react-native'

import { AppText } from './AppText'

type PageHeadingProps = { title: string; subtitle?: string }

export function PageHeading({ title, subtitle }: PageHeadingProps): ReactElement {
  return (
    <View className="gap-1.5">
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {subtitle ? <AppText color="muted">{subtitle}</AppText> : null}
    </View>
  )
}
