import type { Module } from '../module.ts'
import { accountsModule } from './accounts/module.ts'
import { assistantModule } from './assistant/module.ts'
import { billingModule } from './billing/module.ts'
import { chatModule } from './chat/module.ts'
import { citiesModule } from './cities/module.ts'
import { communitiesModule } from './communities/module.ts'
import { inquiriesModule } from './inquiries/module.ts'
import { leasesModule } from './leases/module.ts'
import { mediaModule } from './media/module.ts'
import { notificationsModule } from './notifications/module.ts'
import { partnersModule } from './partners/module.ts'
import { paymentsModule } from './payments/module.ts'
import { privacyModule } from './privacy/module.ts'
import { propertiesModule } from './properties/module.ts'
import { roommatesModule } from './roommates/module.ts'
import { safetyModule } from './safety/module.ts'
import { searchModule } from './search/module.ts'
import { settingsModule } from './settings/module.ts'
import { systemModule } from './system/module.ts'
import { verificationModule } from './verification/module.ts'
import { viewingsModule } from './viewings/module.ts'
import { workspacesModule } from './workspaces/module.ts'

/** Event listeners run in this order. */
export const modules: readonly Module[] = [
  systemModule,
  accountsModule,
  workspacesModule,
  settingsModule,
  privacyModule,
  notificationsModule,
  citiesModule,
  mediaModule,
  verificationModule,
  propertiesModule,
  searchModule,
  partnersModule,
  inquiriesModule,
  viewingsModule,
  leasesModule,
  chatModule,
  assistantModule,
  billingModule,
  paymentsModule,
  roommatesModule,
  communitiesModule,
  safetyModule
]
