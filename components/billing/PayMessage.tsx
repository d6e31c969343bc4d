import type { ReactElement } from 'react'
import { View } from 'react-native'

import { AppText } from '@/components/common/AppText'
import { IconTile } from '@/components/common/IconTile'
import type { IconName } from '@/constants/icons'
import type { Tone } from '@/constants/theme'

type PayMessageProps = { icon: IconName; tone: Tone; title: string; message?: string }

export function PayMessage({ icon, tone, title, message }: PayMessageProps): ReactElement {
  return (
    <View role="alert" className="items-center gap-1.5 py-6">
      <IconTile icon={icon} tone={tone} size={72} />
      <AppText variant="heading" className="mt-2 text-center">
        {title}
      </AppText>
      {message ? (
        <AppText color="muted" className="text-center">
          {message}
        </AppText>
      ) : null}
    </View>
  )
}
