import type { ReactElement } from 'react'

import { useSessionStore } from '@/lib/stores/session'

import { authFlow } from '../auth/navigator'
import { FlowStack } from './FlowStack'
import { SignedInApp } from './SignedInApp'

type RootNavigatorProps = { apiUrl: string }

export function RootNavigator({ apiUrl }: RootNavigatorProps): ReactElement {
  const token = useSessionStore((state) => state.token)
  const user = useSessionStore((state) => state.user)
  if (token && user) return <SignedInApp key={token} apiUrl={apiUrl} token={token} user={user} />
  // A user without a token is one whose session expired.
  return (
    <FlowStack
      key={user?.id}
      screens={authFlow.screens}
      initialRouteNames={user ? ['Welcome', 'SignIn'] : ['Welcome']}
    />
  )
}
