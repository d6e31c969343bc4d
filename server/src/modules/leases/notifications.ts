import type { Context } from '../../context.ts'
import { formatLongDate } from '../../documents/pdf.ts'
import { LEASE_HOLD_DAYS } from '../../rules/leases.ts'
import { formatPesos } from '../../rules/money.ts'
import { sendNotifications, type NotificationTemplate } from '../notifications/delivery.ts'
import { listAdminIds } from '../workspaces/service.ts'
import type { LeaseRecord } from './queries.ts'

type LeaseTemplate = NotificationTemplate<LeaseRecord>

function defineTemplate(wording: Pick<LeaseTemplate, 'en' | 'fil'>): LeaseTemplate {
  return { category: 'leases', isEmailed: true, ...wording }
}

function getLeasePath(lease: LeaseRecord): string {
  return `/leases/${lease.id}`
}

export function notifyTenant(
  context: Context,
  template: LeaseTemplate,
  lease: LeaseRecord
): Promise<void> {
  return sendNotifications(context, template, [
    { userId: lease.tenantId, params: lease, path: getLeasePath(lease) }
  ])
}

export async function notifyAdmins(
  context: Context,
  template: LeaseTemplate,
  lease: LeaseRecord
): Promise<void> {
  const adminIds = await listAdminIds(context, lease.workspaceId)
  const request = { params: lease, path: getLeasePath(lease), actorId: lease.tenantId }
  const requests = adminIds.map((userId) => ({ ...request, userId }))
  await sendNotifications(context, template, requests)
}

export const tenantNotifications = {
  issued: defineTemplate({
    en: ({ propertyTitle }) => ({
      title: 'Your lease is ready to sign',
      body: `Read and sign your lease for ${propertyTitle} within ${LEASE_HOLD_DAYS} days.`
    }),
    fil: ({ propertyTitle }) => ({
      title: 'Handa nang pirmahan ang lease mo',
      body: `Basahin at pirmahan ang lease mo sa ${propertyTitle} sa loob ng ${LEASE_HOLD_DAYS} araw.`
    })
  }),
  renewalOffered: defineTemplate({
    en: ({ propertyTitle, rentPhp, endDate }) => ({
      title: 'You have a renewal offer',
      body: `Stay at ${propertyTitle} until ${formatLongDate(endDate)} for ${formatPesos(rentPhp)} a month.`
    }),
    fil: ({ propertyTitle, rentPhp, endDate }) => ({
      title: 'May renewal offer ka',
      body: `Manatili sa ${propertyTitle} hanggang ${formatLongDate(endDate)} sa ${formatPesos(rentPhp)} kada buwan.`
    })
  }),
  cancelled: defineTemplate({
    en: ({ propertyTitle, startDate }) => ({
      title: 'Your lease was cancelled',
      body: `The lease for ${propertyTitle} from ${formatLongDate(startDate)} was cancelled.`
    }),
    fil: ({ propertyTitle, startDate }) => ({
      title: 'Kinansela ang lease mo',
      body: `Kinansela ang lease sa ${propertyTitle} na magsisimula sana sa ${formatLongDate(startDate)}.`
    })
  }),
  expired: defineTemplate({
    en: ({ propertyTitle }) => ({
      title: 'Your unsigned lease expired',
      body: `${propertyTitle} is no longer held for you. Message the landlord if you still want it.`
    }),
    fil: ({ propertyTitle }) => ({
      title: 'Nag-expire ang lease na hindi napirmahan',
      body: `Hindi na naka-reserve sa iyo ang ${propertyTitle}. I-message ang landlord kung gusto mo pa ito.`
    })
  }),
  shortened: defineTemplate({
    en: ({ propertyTitle, endDate }) => ({
      title: 'Your lease has an earlier end date',
      body: `The last day of your lease for ${propertyTitle} is ${formatLongDate(endDate)}.`
    }),
    fil: ({ propertyTitle, endDate }) => ({
      title: 'Mas maagang matatapos ang lease mo',
      body: `${formatLongDate(endDate)} ang huling araw ng lease mo sa ${propertyTitle}.`
    })
  }),
  ended: defineTemplate({
    en: ({ propertyTitle }) => ({
      title: 'Your lease has ended',
      body: `Your signed lease for ${propertyTitle} stays in My Rentals.`
    }),
    fil: ({ propertyTitle }) => ({
      title: 'Tapos na ang lease mo',
      body: `Nasa Upa Ko pa rin ang pirmadong lease mo sa ${propertyTitle}.`
    })
  }),
  landlordLeaving: defineTemplate({
    en: ({ propertyTitle }) => ({
      title: 'Your landlord is leaving Pugad',
      body: `Your lease for ${propertyTitle} still stands, but bills and online payments have stopped. Ask your landlord how to pay.`
    }),
    fil: ({ propertyTitle }) => ({
      title: 'Aalis na sa Pugad ang landlord mo',
      body: `May bisa pa rin ang lease mo sa ${propertyTitle}, pero huminto na ang bills at online payments. Itanong sa landlord kung paano magbayad.`
    })
  })
}

export const adminNotifications = {
  accepted: defineTemplate({
    en: ({ tenantName, propertyTitle }) => ({
      title: `${tenantName} accepted your invitation`,
      body: `Their lease for ${propertyTitle} is waiting for their signature. Cancel it if this is not the person you invited.`
    }),
    fil: ({ tenantName, propertyTitle }) => ({
      title: `Tinanggap ni ${tenantName} ang invitation mo`,
      body: `Hinihintay ang pirma niya sa lease sa ${propertyTitle}. I-cancel ito kung hindi siya ang in-invite mo.`
    })
  }),
  signed: defineTemplate({
    en: ({ tenantName, propertyTitle, startDate }) => ({
      title: `${tenantName} signed the lease`,
      body: `The lease for ${propertyTitle} runs from ${formatLongDate(startDate)}.`
    }),
    fil: ({ tenantName, propertyTitle, startDate }) => ({
      title: `Pinirmahan ni ${tenantName} ang lease`,
      body: `${formatLongDate(startDate)} ang simula ng lease sa ${propertyTitle}.`
    })
  }),
  declined: defineTemplate({
    en: ({ tenantName, propertyTitle }) => ({
      title: `${tenantName} declined the lease`,
      body: `The bed that it held at ${propertyTitle} is free again.`
    }),
    fil: ({ tenantName, propertyTitle }) => ({
      title: `Tinanggihan ni ${tenantName} ang lease`,
      body: `Bakante na ulit ang naka-reserve sa kanya sa ${propertyTitle}.`
    })
  }),
  expired: defineTemplate({
    en: ({ tenantName, propertyTitle }) => ({
      title: `${tenantName} did not sign the lease`,
      body: `The bed that it held at ${propertyTitle} is free again.`
    }),
    fil: ({ tenantName, propertyTitle }) => ({
      title: `Hindi pinirmahan ni ${tenantName} ang lease`,
      body: `Bakante na ulit ang naka-reserve sa kanya sa ${propertyTitle}.`
    })
  }),
  ended: defineTemplate({
    en: ({ tenantName, propertyTitle, endDate }) => ({
      title: 'A lease has ended',
      body: `The last day for ${tenantName || 'the tenant'} at ${propertyTitle} was ${formatLongDate(endDate)}.`
    }),
    fil: ({ tenantName, propertyTitle, endDate }) => ({
      title: 'May natapos na lease',
      body: `${formatLongDate(endDate)} ang huling araw ${tenantName ? `ni ${tenantName}` : 'ng tenant'} sa ${propertyTitle}.`
    })
  }),
  tenantLeaving: defineTemplate({
    en: ({ tenantName, propertyTitle }) => ({
      title: `${tenantName} is leaving Pugad`,
      body: `Their lease for ${propertyTitle} still stands, but automatic bills have stopped.`
    }),
    fil: ({ tenantName, propertyTitle }) => ({
      title: `Aalis na sa Pugad si ${tenantName}`,
      body: `May bisa pa rin ang lease niya sa ${propertyTitle}, pero huminto na ang automatic bills.`
    })
  })
}
