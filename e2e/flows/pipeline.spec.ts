import { getInquiryRecord } from '../../server/src/modules/inquiries/service.ts'
import { createInquiry } from '../../server/test/support/inquiries.ts'
import { createTeam } from '../../server/test/support/team.ts'
import { createUser } from '../../server/test/support/users.ts'
import { createSlot } from '../../server/test/support/viewings.ts'
import { dragCard, getColumn } from '../support/board.ts'
import { expect, test } from '../support/test.ts'

test('acceptance 5: booking a slot that is already taken says "Slot full"', async ({
  app,
  page,
  server
}) => {
  const { admin, propertyId } = await createTeam(server)
  const slot = await createSlot(server, admin, propertyId, { capacity: 1 })
  await app.open({ user: await createUser(server), link: `/listings/${propertyId}` })
  await app.press('Book viewing')
  await app.press('1:30 PM')
  const otherRenter = await createUser(server)
  await otherRenter.api.post(`/viewing-slots/${slot.id}/bookings`).expect(200)

  await app.press(/^Book .* at 1:30 PM$/)

  await expect(page.getByRole('alert').getByText('Slot full')).toBeVisible()
  await expect(page.getByRole('radio', { name: /1:30 PM.*Slot full/ })).toBeDisabled()
})

test('acceptance 6: Apply routes an unverified renter to ID verification', async ({
  app,
  server,
  t
}) => {
  const { propertyId } = await createTeam(server)
  const renter = await createUser(server, { idStatus: 'none' })
  await app.open({ user: renter, link: `/listings/${propertyId}` })

  await app.press('Apply')

  await app.expectText(t('verification:title'))
})

test("acceptance 7: an agent's drag from viewing to approved snaps back", async ({
  app,
  page,
  server
}) => {
  const { agent, propertyId } = await createTeam(server)
  const { id } = await createInquiry(server, propertyId, await createUser(server), {
    stage: 'viewing',
    assigneeId: agent.id
  })
  await app.open({ user: agent, mode: 'managing' })
  await app.press('Pipeline')
  await app.press('Viewing 1')
  const moveResponse = page.waitForResponse(
    (response) => response.url().endsWith('/stage') && response.request().method() === 'POST'
  )

  await dragCard(page, 'Bea Santos', 'Approved')

  expect((await moveResponse).request().postDataJSON().stage).toBe('approved')
  expect((await moveResponse).status()).toBe(409)
  await app.expectText('Only the next stage is allowed.')
  await expect(getColumn(page, 'Viewing').getByText('Bea Santos')).toBeInViewport()
  expect((await getInquiryRecord(server.context, id)).stage).toBe('viewing')
})

test('a drag to the next column moves the card', async ({ app, page, server }) => {
  const { admin, propertyId } = await createTeam(server)
  const { id } = await createInquiry(server, propertyId, await createUser(server))
  await app.open({ user: admin, mode: 'managing' })
  await app.press('Pipeline')

  await dragCard(page, 'Bea Santos', 'Viewing')

  await app.expectText('Moved to Viewing')
  await expect(getColumn(page, 'Viewing').getByText('Bea Santos')).toBeInViewport()
  expect((await getInquiryRecord(server.context, id)).stage).toBe('viewing')
})

test('the board opens on the first column that has a card', async ({ app, page, server }) => {
  const { admin, propertyId } = await createTeam(server)
  await createInquiry(server, propertyId, await createUser(server), { stage: 'screened' })
  await app.open({ user: admin, mode: 'managing' })

  await app.press('Pipeline')

  await expect(getColumn(page, 'Screened').getByText('Bea Santos')).toBeInViewport({ ratio: 1 })
})

test('a column loads its next page when scrolled', async ({ app, page, server }) => {
  const { admin, propertyId } = await createTeam(server)
  for (let index = 0; index < 25; index++) {
    await createInquiry(server, propertyId, await createUser(server, { name: `Renter ${index}` }))
  }
  await app.open({ user: admin, mode: 'managing' })
  await app.press('Pipeline')
  await page.getByText('Renter 24').hover()

  await expect(async () => {
    await page.mouse.wheel(0, 1500)
    await expect(page.getByText('Renter 0', { exact: true })).toBeInViewport({ timeout: 1000 })
  }).toPass({ timeout: 30_000 })
})

test('a renter reschedules a viewing and then cancels it', async ({ app, server }) => {
  const { admin, propertyId } = await createTeam(server)
  const slot = await createSlot(server, admin, propertyId)
  await createSlot(server, admin, propertyId, { time: '16:00' })
  const renter = await createUser(server)
  const { body } = await renter.api.post(`/viewing-slots/${slot.id}/bookings`)
  await app.open({ user: renter, link: `/applications/${body.inquiryId}` })

  await app.press('Reschedule')
  await app.press('4:00 PM')
  await app.press(/^Move to .* at 4:00 PM$/)
  await app.expectText('Viewing rescheduled')
  await app.press('Cancel viewing')
  await app.press('Yes, cancel it')

  await app.expectText('Viewing cancelled')
  expect((await renter.api.get('/me/viewing-bookings')).body.items).toEqual([])
})
