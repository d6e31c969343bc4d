import type { ReactElement } from 'react'
import { Pressable } from 'react-native'

import { AppText } from '@/components/common/AppText'

type AuthSwitchLinkProps = { question: string; label: string; onPress: () => void }

export function AuthSwitchLink({ question, label, onPress }: AuthSwitchLinkProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="min-h-11 justify-center active:opacity-70">
      <AppText color="muted" className="text-center">
        {question} <AppText variant="bodyBold">{label}</AppText>
      </AppText>
    </Pressable>
  )
}
