import type { ComponentType } from 'react'

import type { NativeStackNavigationOptions } from '@react-navigation/native-stack'

import type { ScreenProps, StackParams } from './routes'

type ScreenDefinition<Name extends keyof StackParams> = {
  component: ComponentType<ScreenProps<Name>>
  /** The link that opens the screen, such as `bills/:billId`. */
  path?: string
  /** The link is ignored for a user who belongs to no workspace. */
  requiresWorkspace?: boolean
  options?: NativeStackNavigationOptions
}

/** The screens that one directory of `app/` adds to the root stack. */
export type Flow = {
  screens: { [Name in keyof StackParams]?: ScreenDefinition<Name> }
}

/**
 * For editors and other tasks that the user closes. `presentation: 'modal'` is avoided because
 * on iOS it would cover the app's sheets and toasts.
 */
export const TASK_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false
}
