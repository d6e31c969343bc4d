import { TASK_SCREEN_OPTIONS, type Flow } from '@/lib/navigation/flow'

import { InviteTenantScreen } from './InviteTenantScreen'
import { IssueLeaseScreen } from './IssueLeaseScreen'
import { LeaseScreen } from './LeaseScreen'
import { PdfViewerScreen } from './PdfViewerScreen'
import { RenewLeaseScreen } from './RenewLeaseScreen'
import { SignLeaseScreen } from './SignLeaseScreen'
import { TenantInvitationScreen } from './TenantInvitationScreen'

export const leasesFlow: Flow = {
  screens: {
    Lease: { component: LeaseScreen, path: 'leases/:leaseId' },
    SignLease: { component: SignLeaseScreen },
    RenewLease: { component: RenewLeaseScreen, options: TASK_SCREEN_OPTIONS },
    IssueLease: { component: IssueLeaseScreen, options: TASK_SCREEN_OPTIONS },
    InviteTenant: { component: InviteTenantScreen, options: TASK_SCREEN_OPTIONS },
    TenantInvitation: { component: TenantInvitationScreen, path: 'tenant-invitations/:token' },
    PdfViewer: { component: PdfViewerScreen }
  }
}
