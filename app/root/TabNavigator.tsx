import type { ReactElement } from 'react'

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'

import { TabBar } from '@/components/common/TabBar'
import { useMode, useOptionalWorkspace, usePermission } from '@/hooks/account/useCurrentUser'
import { useInboxBadgeCount } from '@/hooks/chat/useInboxBadgeCount'
import type { TabName, TabParams } from '@/lib/navigation/routes'

import { TAB_SCREENS } from './tabs'

const Tabs = createBottomTabNavigator<TabParams>()

const RENTING_TABS: TabName[] = ['Explore', 'Roommates', 'Communities', 'Inbox', 'MyRentals']
const MANAGING_TABS: TabName[] = ['Listings', 'Pipeline', 'Tenants', 'Billing', 'Inbox']
const AGENT_TABS: TabName[] = ['Listings', 'Pipeline', 'Inbox']

export function TabNavigator(): ReactElement {
  const isRenting = useMode() === 'renting'
  const workspace = useOptionalWorkspace()
  const staffTabs = usePermission('readAll') ? MANAGING_TABS : AGENT_TABS
  const inboxBadgeCount = useInboxBadgeCount()

  return (
    <Tabs.Navigator
      // Switching mode or workspace discards each tab's filters and scroll position.
      key={isRenting ? 'renting' : workspace?.id}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}>
      {(isRenting ? RENTING_TABS : staffTabs).map((name) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={TAB_SCREENS[name]}
          options={{ tabBarBadge: name === 'Inbox' ? inboxBadgeCount : undefined }}
        />
      ))}
    </Tabs.Navigator>
  )
}
