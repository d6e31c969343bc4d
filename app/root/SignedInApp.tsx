import { useEffect, useState, type ReactElement } from 'react'

import { CurrentUserContext } from '@/hooks/account/useCurrentUser'
import type { Schema } from '@/lib/api/types'
import { dismissDialogs } from '@/lib/feedback'
import { createSocket, maintainConnection } from '@/lib/socket/client'
import { SocketContext } from '@/lib/socket/SocketContext'

import { flowScreens } from './flows'
import { FlowStack } from './FlowStack'
import { SessionEffects } from './SessionEffects'
import { TabNavigator } from './TabNavigator'

const screens = { Tabs: { component: TabNavigator }, ...flowScreens }

type SignedInAppProps = { apiUrl: string; token: string; user: Schema<'User'> }

export function SignedInApp({ apiUrl, token, user }: SignedInAppProps): ReactElement {
  const [socket] = useState(() => createSocket(apiUrl, token))

  useEffect(() => maintainConnection(socket, token), [socket, token])
  // A session can expire while one of its menus is open.
  useEffect(() => dismissDialogs, [])

  return (
    <CurrentUserContext value={user}>
      <SocketContext value={socket}>
        <FlowStack
          // Losing the last workspace closes every screen that belonged to it.
          key={String(user.workspaces.length > 0)}
          screens={screens}
          initialRouteNames={['Tabs']}>
          <SessionEffects />
        </FlowStack>
      </SocketContext>
    </CurrentUserContext>
  )
}
