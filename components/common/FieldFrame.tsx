import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { clsx } from 'clsx'

import { AppText } from './AppText'
import { FieldError } from './FieldError'

export type FieldFrameProps = {
  label: string
  hint?: string
  errorCode?: string
  className?: string
}

/** Puts a label above any input, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  errorCode,
  className,
  children
}: FieldFrameProps & { children: ReactNode }): ReactElement {
  return (
    <View className={clsx('gap-1.5', className)}>
      <AppText variant="label">{label}</AppText>
      {children}
      <FieldError code={errorCode} />
      {hint && !errorCode ? (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  )
}
