import type { Flow } from '@/lib/navigation/flow'

import { ConfirmResetScreen } from './ConfirmResetScreen'
import { RequestResetScreen } from './RequestResetScreen'
import { SignInScreen } from './SignInScreen'
import { SignUpScreen } from './SignUpScreen'
import { WelcomeScreen } from './WelcomeScreen'

export const authFlow: Flow = {
  screens: {
    Welcome: { component: WelcomeScreen },
    SignIn: { component: SignInScreen },
    SignUp: { component: SignUpScreen },
    RequestReset: { component: RequestResetScreen },
    ConfirmReset: { component: ConfirmResetScreen }
  }
}
