import { addDays, toManilaDate } from '../../server/src/rules/calendar.ts'
import { createInquiry } from '../../server/test/support/inquiries.ts'
import {
  acceptInvitation,
  createLease,
  createLeaseParties,
  sendInvitation
} from '../../server/test/support/leases.ts'
import { createLandlord, createUser } from '../../server/test/support/users.ts'
import { waitForPdf } from '../support/pdf.ts'
import { test } from '../support/test.ts'

const today = toManilaDate(new Date())
const terms = { startDate: addDays(today, 21), endDate: addDays(today, 385), unitLabel: 'Bed 4B' }

test('rentals and tenants with sample content', async ({ app, page, t }) => {
  test.slow()
  const { renter, landlord } = await app.seed()
  await app.open({ user: renter })
  await app.press(t('tabs.MyRentals'))
  await app.expectText('Bed 4B')
  await app.capture('leases/my-rentals')

  await app.press(t('leases:rentals.viewLease'))
  await app.expectText(landlord.email)
  await app.capture('leases/lease-tenant')

  await app.press(t('leases:document.title'))
  await waitForPdf(page)
  await app.capture('leases/pdf-viewer')

  await app.open({ user: landlord, mode: 'managing' })
  await app.press(t('tabs.Tenants'))
  await app.expectText('Lia Cruz')
  await app.capture('leases/tenants')

  await app.press(t('leases:tenants.lists.invited'))
  await app.expectText('0917 555 0142')
  await app.capture('leases/invitations')

  await app.press(t('actions.more'))
  await app.capture('leases/invitation-menu')

  await app.press(t('actions.close'))
  await app.press(t('leases:tenants.lists.past'))
  await app.expectText('Ana Lopez')
  await app.capture('leases/tenants-past')

  await app.fill(t('leases:tenants.search'), 'zzz')
  await app.expectText(t('leases:tenants.noMatch.title'))
  await app.capture('leases/tenants-no-match')
})

test('managing a lease', async ({ app, server, t }) => {
  const { landlord, property } = await createLeaseParties(server)
  const tenant = await createUser(server, { name: 'Ma. Concepcion Niña Dela Peña-Villanueva' })
  const dates = { startDate: addDays(today, -160), endDate: addDays(today, 20) }
  const lease = await createLease(server, property.id, tenant, { ...terms, ...dates })
  await app.open({ user: landlord, mode: 'managing', link: `/leases/${lease.id}` })
  await app.expectText(tenant.email)
  await app.capture('leases/lease-landlord')

  await app.press(t('leases:lease.manage'))
  await app.capture('leases/lease-menu')

  await app.press(t('leases:unitLabel.action'))
  await app.capture('leases/unit-label')

  await app.press(t('actions.close'))
  await app.press(t('leases:renewal.title'))
  await app.fill(t('leases:terms.rent'), '5250')
  await app.capture('leases/renewal')

  await app.press(t('leases:editor.submit.renewal'))
  await app.expectText(t('leases:notices.unsigned.workspace'))
  await app.capture('leases/renewal-sent')

  await app.press(t('actions.back'))
  await app.expectText(t('leases:notices.renewalOffered'))
  await app.press(t('leases:lease.manage'))
  await app.press(t('leases:earlyEnd.title'))
  await app.capture('leases/end-early')

  await app.press(t('leases:earlyEnd.endDate'))
  await app.pickDate(addDays(today, -1))
  await app.press(t('leases:earlyEnd.action'))
  await app.expectText(t('leases:phases.ended_early'))
  await app.capture('leases/lease-ended')

  await app.open({ user: tenant })
  await app.press(t('tabs.MyRentals'))
  await app.expectText(t('leases:rentals.past'))
  await app.capture('leases/my-rentals-past')
})

test('inviting a tenant', async ({ app, page, server, t }) => {
  const { landlord, property } = await createLeaseParties(server, { capacity: 4 })
  await app.open({ user: landlord, mode: 'managing' })
  await app.press(t('tabs.Tenants'))
  await app.expectText(t('leases:tenants.empty.current.title'))
  await app.capture('leases/tenants-empty')

  await app.press(t('leases:invite.title'))
  await app.expectText(t('leases:invite.chooseListing'))
  await app.capture('leases/invite-listing')

  await app.press(property.title)
  await app.press(t('leases:editor.submit.invitation'))
  await app.expectText(t('errors.required'))
  await app.capture('leases/invite-form')

  await app.fill(t('identifier'), '0917 555 0142')
  await app.fill(t('leases:terms.deposit'), '15000')
  await page.getByText(t('leases:editor.attachFile')).scrollIntoViewIfNeeded()
  await app.capture('leases/invite-rent-control')

  await app.press(t('leases:editor.standardLease'))
  await waitForPdf(page)
  await app.capture('leases/invite-preview')

  await app.press(t('actions.back'))
  await app.press(t('leases:editor.submit.invitation'))
  await app.expectText(t('leases:invite.sent.title'))
  await app.capture('leases/invite-sent')
})

test('accepting and signing', async ({ app, page, server, t }) => {
  const { landlord, property, tenant } = await createLeaseParties(server)
  const { body: invitation } = await sendInvitation(landlord, property.id, terms)
  await page.goto(invitation.url)
  await app.capture('leases/web-invitation')

  await app.open({ user: tenant, link: `/tenant-invitations/${invitation.token}` })
  await app.expectText(t('leases:offer.accept'))
  await app.capture('leases/offer')

  await app.press(t('leases:offer.accept'))
  await app.expectText(t('leases:notices.unsigned.tenant'))
  await app.capture('leases/lease-unsigned')

  await app.press(t('actions.back'))
  await app.press(t('tabs.MyRentals'))
  await app.expectText(t('leases:rentals.review'))
  await app.capture('leases/my-rentals-unsigned')

  await app.press(t('leases:rentals.review'))
  await app.press(t('leases:signing.title'))
  await waitForPdf(page)
  await app.capture('leases/sign-read')

  await app.press(t('leases:signing.continue'))
  await app.capture('leases/sign-sheet')

  await app.fill(t('leases:signing.fullName'), 'Bea')
  await app.press(t('leases:signing.submit'))
  await app.expectText(t('leases:errors.lease_signature_mismatch'))
  await app.capture('leases/sign-mismatch')

  await app.fill(t('leases:signing.fullName'), tenant.name)
  await app.press(t('leases:signing.submit'))
  await app.expectText(t('leases:document.fingerprint'))
  await page.getByText(t('leases:document.fingerprint')).scrollIntoViewIfNeeded()
  await app.capture('leases/lease-signed')

  await app.press(t('actions.back'))
  await app.expectText(t('billing:noBillsDue'))
  await app.capture('leases/my-rentals-no-bills')
})

test('invitations that cannot be accepted', async ({ app, page, server, t }) => {
  const { landlord, property, tenant } = await createLeaseParties(server)
  const invite = async () => (await sendInvitation(landlord, property.id, terms)).body
  const links = { used: await invite(), expired: await invite(), revoked: await invite() }
  const lateLink = await invite()
  await acceptInvitation(await createUser(server), links.used.token)
  await landlord.api.delete(`/tenant-invitations/${links.revoked.id}`)
  await server.context.db.execute(
    "UPDATE tenant_invitations SET expires_at = '2020-01-01' WHERE id = ?",
    [links.expired.id]
  )

  for (const [status, { token }] of Object.entries(links)) {
    await app.open({ user: tenant, link: `/tenant-invitations/${token}` })
    await app.expectText(t(`leases:offer.${status}.title`))
    await app.capture(`leases/offer-${status}`)
  }

  await app.open({ user: tenant, link: `/tenant-invitations/${lateLink.token}` })
  await app.press(t('leases:offer.accept'))
  await app.expectText(t('leases:offer.full'))
  await app.capture('leases/offer-full')

  await page.goto(links.expired.url)
  await app.capture('leases/web-expired')
})

test('no lease yet, and a PDF that cannot load', async ({ app, server, t }) => {
  const { property, tenant } = await createLeaseParties(server)
  await app.open({ user: tenant })
  await app.press(t('tabs.MyRentals'))
  await app.expectText(t('leases:rentals.empty.title'))
  await app.capture('leases/my-rentals-empty')

  await createInquiry(server, property.id, tenant, { stage: 'applied' })
  await app.open({ user: tenant })
  await app.press(t('tabs.MyRentals'))
  await app.expectText(t('leases:rentals.empty.hint'))
  await app.capture('leases/my-rentals-applying')

  const lease = await createLease(server, property.id, tenant, terms)
  await app.open({ user: tenant, link: `/leases/${lease.id}` })
  await app.expectText(t('leases:document.title'))
  await app.setOffline(true)
  await app.expectText(t('offline.title'))
  await app.press(t('leases:document.title'))
  await app.expectText(t('offline.checkConnection'))
  await app.capture('leases/pdf-offline')
})

test('issuing a lease for a full listing', async ({ app, server, t }) => {
  const { landlord, property, tenant } = await createLeaseParties(server)
  const inquiry = await createInquiry(server, property.id, tenant, { stage: 'approved' })
  await createLease(server, property.id, await createUser(server), terms)
  await app.open({ user: landlord, mode: 'managing', link: `/inquiries/${inquiry.id}` })
  await app.press(t('pipeline:inquiry.issueLease'))
  await app.expectText(t('leases:terms.startDate'))
  await app.capture('leases/issue')

  await app.press(t('leases:editor.submit.application'))
  await app.expectText(t('leases:errors.lease_no_vacancy'))
  await app.capture('leases/issue-full')
})

test('declining a lease', async ({ app, server, t }) => {
  const { property, tenant } = await createLeaseParties(server)
  const lease = await createLease(server, property.id, tenant, { ...terms, status: 'invited' })
  await app.open({ user: tenant, link: `/leases/${lease.id}` })
  await app.press(t('leases:decline.short'))
  await app.expectText(t('leases:decline.title'))
  await app.capture('leases/decline')

  await app.press(t('leases:decline.action'))
  await app.expectText(t('leases:phases.declined'))
  await app.capture('leases/lease-declined')
})

test('inviting a tenant with no listing', async ({ app, server, t }) => {
  await app.open({ user: await createLandlord(server), mode: 'managing' })
  await app.press(t('tabs.Tenants'))
  await app.press(t('leases:invite.title'))
  await app.expectText(t('leases:invite.noListings.title'))
  await app.capture('leases/invite-no-listing')
})
