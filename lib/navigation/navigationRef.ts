import { createNavigationContainerRef } from '@react-navigation/native'

import type { StackParams } from './routes'

/** The mounted navigation container, for navigation that does not start on a screen. */
export const navigationRef = createNavigationContainerRef<StackParams>()
