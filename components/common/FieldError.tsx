import type { ReactElement } from 'react'
import { View } from 'react-native'

import { translateErrorCode } from '@/lib/i18n'

import { AppText } from './AppText'
import { Icon } from './Icon'

type FieldErrorProps = { code: string | undefined }

export function FieldError({ code }: FieldErrorProps): ReactElement | null {
  if (!code) return null
  return (
    <View role="alert" aria-live="polite" className="flex-row gap-1.5">
      <View className="pt-px">
        <Icon name="alert-circle" size={16} color="danger" />
      </View>
      <AppText variant="detail" color="danger" className="flex-1">
        {translateErrorCode(code)}
      </AppText>
    </View>
  )
}
