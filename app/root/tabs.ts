import type { ComponentType } from 'react'

import type { TabName } from '@/lib/navigation/routes'

import { BillingScreen } from '../billing/BillingScreen'
import { InboxScreen } from '../chat/InboxScreen'
import { CommunitiesScreen } from '../communities/CommunitiesScreen'
import { ExploreScreen } from '../explore/ExploreScreen'
import { MyRentalsScreen } from '../leases/MyRentalsScreen'
import { TenantsScreen } from '../leases/TenantsScreen'
import { ListingsScreen } from '../listings/ListingsScreen'
import { PipelineScreen } from '../pipeline/PipelineScreen'
import { RoommatesScreen } from '../roommates/RoommatesScreen'

export const TAB_SCREENS: Record<TabName, ComponentType> = {
  Explore: ExploreScreen,
  Roommates: RoommatesScreen,
  Communities: CommunitiesScreen,
  Inbox: InboxScreen,
  MyRentals: MyRentalsScreen,
  Listings: ListingsScreen,
  Pipeline: PipelineScreen,
  Tenants: TenantsScreen,
  Billing: BillingScreen
}
