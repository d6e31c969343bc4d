import { addDays, toManilaDate } from '../../server/src/rules/calendar.ts'
import { createInquiry } from '../../server/test/support/inquiries.ts'
import { DEFAULT_LEASE_TERMS } from '../../server/test/support/leases.ts'
import { createProperty } from '../../server/test/support/properties.ts'
import { createTeam } from '../../server/test/support/team.ts'
import { createUser } from '../../server/test/support/users.ts'
import { createSlot } from '../../server/test/support/viewings.ts'
import { dragToColumn, getColumn, liftCard } from '../support/board.ts'
import { expect, test } from '../support/test.ts'

test.describe.configure({ timeout: 240_000 })

test('board and inquiry', async ({ app, page, t }) => {
  const { admin } = await app.seed()
  await app.open({ user: admin, mode: 'managing' })
  await app.press(t('tabs.Pipeline'))
  await app.press(`${t('pipeline:stages.applied')} 3`)
  await app.expectText('Paolo Garcia')
  await app.capture('pipeline/board')

  const y = await liftCard(page, 'Ana Lopez')
  await page.mouse.move((page.viewportSize()?.width ?? 0) - 50, y + 90, { steps: 5 })
  await app.capture('pipeline/board-dragging')
  await dragToColumn(page, getColumn(page, t('pipeline:stages.approved')), y + 90)
  await app.capture('pipeline/board-dragging-refused')
  await page.mouse.up()
  await app.expectText(t('pipeline:errors.stage_skipped'))
  await app.capture('pipeline/board-snapped-back')

  await expect(page.getByText(t('pipeline:errors.stage_skipped'))).not.toBeInViewport()
  await app.press(t('pipeline:board.cardActions', { name: 'Paolo Garcia' }))
  await app.capture('pipeline/board-menu')
  await app.press(t('pipeline:move.decline'))
  await app.capture('pipeline/decline')
  await app.press(t('actions.goBack'))

  await app.press(t('pipeline:assignee.assignName', { name: 'Paolo Garcia' }))
  await app.capture('pipeline/assignee')
  await app.press(t('actions.close'))
  await app.press(t('pipeline:board.filter'))
  await app.capture('pipeline/filter')
  await app.press(t('pipeline:board.showCards'))

  await app.press('Jasmine Ramos')
  await app.expectText(t('pipeline:inquiry.idPending'))
  await app.capture('pipeline/inquiry-id-pending')
  await app.press(t('actions.back'))
  await app.press(`${t('pipeline:stages.approved')} 1`)
  await app.press('Joy Domingo')
  await app.expectText(t('pipeline:inquiry.issueLease'))
  await app.capture('pipeline/inquiry-approved')
  await page.getByRole('button', { name: t('pipeline:move.decline') }).scrollIntoViewIfNeeded()
  await app.capture('pipeline/inquiry-history')
  await app.press(t('actions.edit'))
  await app.capture('pipeline/notes')
})

test('board states', async ({ app, page, server, t }) => {
  const { agent, viewer, propertyId } = await createTeam(server)
  const renter = await createUser(server, { name: 'Ma. Niña Concepcion Dela Peña-Villanueva' })
  await createInquiry(server, propertyId, renter)
  await app.open({ user: agent, mode: 'managing' })
  await app.press(t('tabs.Pipeline'))
  await app.expectText(t('pipeline:board.emptyAgentMessage'))
  await app.capture('pipeline/board-empty')
  await app.press(t('pipeline:slots.upcomingTitle'))
  await app.expectText(t('pipeline:slots.noBookingsTitle'))
  await app.capture('pipeline/viewings-empty')

  const isColumnRequest = ({ pathname }: URL): boolean => pathname.endsWith('/inquiries')
  let failColumns = (): void => {}
  const failure = new Promise<void>((resolve) => (failColumns = resolve))
  await page.route(isColumnRequest, (route) => failure.then(() => route.abort()))
  await app.open({ user: viewer, mode: 'managing' })
  await app.press(t('tabs.Pipeline'))
  await app.expectText(`${t('pipeline:stages.inquiry')} 1`)
  await app.capture('pipeline/column-loading')
  failColumns()
  await app.expectText(t('pipeline:board.columnFailed'))
  await app.capture('pipeline/column-failed')

  await page.unroute(isColumnRequest)
  await app.press(t('actions.retry'))
  await app.expectText(renter.name)
  await app.setOffline(true)
  await app.expectText(t('offline.title'))
  await app.capture('pipeline/board-viewer-offline')
  await app.setOffline(false)
  await app.press(renter.name)
  await app.expectText(t('pipeline:inquiry.readChat'))
  await app.capture('pipeline/inquiry-viewer')
})

test('viewing slots', async ({ app, t }) => {
  const { admin } = await app.seed()
  await app.open({ user: admin, mode: 'managing' })
  await app.press(t('tabs.Pipeline'))
  await app.press(t('pipeline:slots.upcomingTitle'))
  await app.expectText('Trisha Navarro')
  await app.capture('pipeline/viewings')

  await app.press('Bea Santos')
  await app.press(t('pipeline:viewing.upcoming'))
  await app.expectText(t('pipeline:slots.title'))
  await app.capture('pipeline/slots')
  await app.press(t('pipeline:slots.cancelAt', { time: '' }).trim())
  await app.capture('pipeline/slot-cancel')
  await app.press(t('actions.goBack'))

  await app.press(t('pipeline:slots.add'))
  await app.press(t('pipeline:newSlot.repeat'))
  await app.press(t('pipeline:newSlot.submit', { count: 4 }))
  await app.expectText(t('errors.required'))
  await app.capture('pipeline/new-slot')
})

test('booking and applying', async ({ app, page, server, t }) => {
  const { admin, propertyId } = await createTeam(server)
  const renter = await createUser(server, { idStatus: 'pending' })
  await app.open({ user: renter, link: `/listings/${propertyId}` })
  await app.press(t('explore:detail.bookViewing'))
  await app.expectText(t('pipeline:booking.emptyTitle'))
  await app.capture('pipeline/book-empty')

  const fullSlot = await createSlot(server, admin, propertyId, { dayOffset: 2, time: '10:00' })
  await (await createUser(server)).api.post(`/viewing-slots/${fullSlot.id}/bookings`)
  await createSlot(server, admin, propertyId, { dayOffset: 2 })
  for (let dayOffset = 2; dayOffset < 9; dayOffset++) {
    await createSlot(server, admin, propertyId, { dayOffset, time: '16:00', capacity: 3 })
  }
  await app.open({ user: renter, link: `/listings/${propertyId}` })
  await app.press(t('explore:detail.bookViewing'))
  await app.press('1:30 PM')
  await app.capture('pipeline/book')
  await page.getByRole('dialog').getByRole('button').last().click()
  await app.expectText(t('pipeline:booking.booked'))

  await expect(page.getByText(t('pipeline:booking.booked'))).not.toBeInViewport()
  await app.press(t('explore:detail.apply'))
  await app.press(t('pipeline:apply.submit'))
  await app.expectText(t('errors.required'))
  await app.capture('pipeline/apply-error')
  await app.press(t('pipeline:answers.moveInDate'))
  await app.pickDate(addDays(toManilaDate(new Date()), 21))
  await app.fill(t('pipeline:apply.message'), "Hi po! I'm a third-year nursing student at UST.")
  await app.capture('pipeline/apply')

  await app.press(t('pipeline:apply.submit'))
  await app.expectText(t('pipeline:application.hints.applied'))
  await expect(page.getByText(t('pipeline:apply.sent'))).not.toBeInViewport()
  await app.capture('pipeline/application')
  await app.press(t('pipeline:viewing.reschedule'))
  await app.expectText(t('pipeline:booking.yours'))
  await app.capture('pipeline/reschedule')
  await app.press(t('actions.close'))
  await page
    .getByRole('button', { name: t('pipeline:application.withdraw') })
    .scrollIntoViewIfNeeded()
  await app.capture('pipeline/application-answers')

  await app.press(t('actions.back'))
  await app.press(t('explore:detail.apply'))
  await app.expectText(t('pipeline:apply.existingTitle'))
  await app.capture('pipeline/apply-existing')
  await app.press(t('pipeline:apply.viewExisting'))
  await app.press(t('pipeline:application.withdraw'))
  await app.press(t('pipeline:application.withdraw'))
  await app.expectText(t('pipeline:application.hints.withdrawn'))
  await app.capture('pipeline/application-withdrawn')
})

test('applications in My Rentals', async ({ app, server, t }) => {
  const renter = await createUser(server)
  const { admin, propertyId } = await createTeam(server)
  const studio = await createProperty(server, admin, { title: 'Studio across Ateneo Gate 3' })
  await createInquiry(server, propertyId, renter, { stage: 'approved' })
  const slot = await createSlot(server, admin, studio.id)
  await renter.api.post(`/viewing-slots/${slot.id}/bookings`).expect(200)
  await app.open({ user: renter })
  await app.press(t('tabs.MyRentals'))
  await app.expectText(t('pipeline:applications.sectionTitle'))
  await app.capture('pipeline/my-rentals')
  await app.press(t('actions.seeAll'))
  await app.capture('pipeline/applications')
  await app.press(t('pipeline:applications.closed'))
  await app.expectText(t('pipeline:applications.emptyTitle'))
  await app.capture('pipeline/applications-empty')
})

test('an approved application, as its lease is issued', async ({ app, server, t }) => {
  const { admin, agent, propertyId } = await createTeam(server)
  const renter = await createUser(server)
  const startDate = addDays(toManilaDate(new Date()), 14)
  await renter.api.post(`/properties/${propertyId}/applications`, {
    moveInDate: startDate,
    months: 12,
    occupants: 1
  })
  const { id } = await createInquiry(server, propertyId, renter, { assigneeId: agent.id })
  for (const stage of ['screened', 'approved']) {
    await agent.api.post(`/inquiries/${id}/stage`, { stage }).expect(200)
  }
  await app.open({ user: agent, mode: 'managing', link: `/inquiries/${id}` })
  await app.expectText(t('pipeline:inquiry.awaitingLease'))
  await app.capture('pipeline/inquiry-agent')

  await app.press(t('pipeline:notes.add'))
  await app.fill(t('pipeline:notes.hint'), 'Prefers a lower bunk.')
  await admin.api.put(`/inquiries/${id}/notes`, { notes: 'Her guardian will pay the deposit.' })
  await app.expectText(t('pipeline:notes.changedTitle'))
  await app.capture('pipeline/notes-conflict')

  const terms = { ...DEFAULT_LEASE_TERMS, startDate, endDate: addDays(startDate, 364) }
  await admin.api.post(`/inquiries/${id}/lease`, terms).expect(200)
  await app.open({ user: renter, link: `/applications/${id}` })
  await app.expectText(t('pipeline:application.hints.leaseReady'))
  await app.capture('pipeline/application-lease-ready')
})

test('a declined inquiry', async ({ app, server, t }) => {
  const { admin, propertyId } = await createTeam(server)
  const renter = await createUser(server)
  const { id } = await createInquiry(server, propertyId, renter, { stage: 'declined' })
  await app.open({ user: renter, link: `/applications/${id}` })
  await app.expectText(t('pipeline:application.hints.declined'))
  await app.capture('pipeline/application-declined')

  await app.open({ user: admin, mode: 'managing', link: `/inquiries/${id}` })
  await app.expectText(t('pipeline:move.reopen'))
  await app.capture('pipeline/inquiry-declined')
  await app.press(t('actions.back'))
  await app.press(t('tabs.Pipeline'))
  await app.expectText(t('pipeline:board.columnEmpty'))
  await app.capture('pipeline/board-empty-column')

  await app.press(t('pipeline:board.filter'))
  await app.press('Ramon Mendoza')
  await app.press(t('pipeline:board.showCards'))
  await app.expectText(t('pipeline:board.noMatchTitle'))
  await app.capture('pipeline/board-no-match')
})
