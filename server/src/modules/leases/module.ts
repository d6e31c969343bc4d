import type { Module } from '../../module.ts'
import { deleteUnusedFiles } from './documents.ts'
import { invitationRoutes } from './invitationRoutes.ts'
import { closeStaleInvitations } from './invitations.ts'
import { issuingRoutes } from './issuingRoutes.ts'
import { endLapsedLeases } from './lapses.ts'
import { exportLeaseData, leaseListeners } from './privacy.ts'
import { leaseRoutes } from './routes.ts'

export const leasesModule: Module = {
  name: 'leases',
  routes: [...leaseRoutes, ...issuingRoutes, ...invitationRoutes],
  jobs: [
    { name: 'end-lapsed-leases', cron: '*/5 * * * *', run: endLapsedLeases },
    { name: 'close-stale-tenant-invitations', cron: '23 3 * * *', run: closeStaleInvitations },
    { name: 'delete-unused-lease-files', cron: '29 3 * * *', run: deleteUnusedFiles }
  ],
  listeners: leaseListeners,
  exportUserData: exportLeaseData
}
