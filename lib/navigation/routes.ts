import type { NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'

import type { AccountParams } from './params/account'
import type { AssistantParams } from './params/assistant'
import type { BillingParams } from './params/billing'
import type { ChatParams } from './params/chat'
import type { ExploreParams } from './params/explore'
import type { LeasesParams } from './params/leases'
import type { ListingsParams } from './params/listings'
import type { PipelineParams } from './params/pipeline'
import type { SocialParams } from './params/social'

export type TabName =
  | 'Explore'
  | 'Roommates'
  | 'Communities'
  | 'Inbox'
  | 'MyRentals'
  | 'Listings'
  | 'Pipeline'
  | 'Tenants'
  | 'Billing'

export type TabParams = Record<TabName, undefined>

export type StackParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & AccountParams &
  AssistantParams &
  BillingParams &
  ChatParams &
  ExploreParams &
  LeasesParams &
  ListingsParams &
  PipelineParams &
  SocialParams

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>
