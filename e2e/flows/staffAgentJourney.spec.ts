import { setPlan } from '../../server/src/modules/workspaces/team.ts'
import { addDays, toInstant, toManilaDate } from '../../server/src/rules/calendar.ts'
import { createMessage } from '../../server/test/support/chat.ts'
import { createProperty } from '../../server/test/support/properties.ts'
import { createLandlord, createUser, TEST_PASSWORD } from '../../server/test/support/users.ts'
import { getColumn } from '../support/board.ts'
import { expect, test } from '../support/test.ts'

const AGENT = { name: 'Ramon Mendoza', email: 'ramon@example.com' }
const TEMPLATE = { title: 'Appliances', body: 'A mini fridge is fine, for ₱300 a month.' }
const NOTES = 'Her guardian is coming to the viewing.'

test('an agent joins a team, works an inquiry and loses access when removed', async ({
  app,
  page,
  server
}) => {
  const admin = await createLandlord(server)
  const workspacePath = `/workspaces/${admin.workspaceId}`
  await setPlan(server.context, admin.workspaceId, 'enterprise')
  await admin.api.post(`${workspacePath}/templates`, TEMPLATE).expect(200)
  const property = await createProperty(server, admin, { aiEnabled: true })
  const renter = await createUser(server, { name: 'Bea Santos' })
  const otherRenter = await createUser(server, { name: 'Paolo Garcia' })
  const askPath = `/properties/${property.id}/conversations`
  const { body: conversation } = await renter.api.post(askPath).expect(200)
  await otherRenter.api.post(askPath).expect(200)
  const inquiryPath = `/inquiries/${conversation.inquiry.id}`
  const otherRenterText = page.getByText(otherRenter.name)

  const agentId = await test.step('follow the invitation link, sign up and accept', async () => {
    const invitation = { identifier: AGENT.email, role: 'agent' }
    await admin.api.post(`${workspacePath}/member-invitations`, invitation).expect(200)
    const findEmail = () => server.emails.find(({ to }) => to === AGENT.email)
    await expect.poll(findEmail).toBeDefined()
    await page.goto(findEmail().text.match(/http\S+/)[0])
    const appUrl = await page.getByRole('link', { name: 'Open in Pugad' }).getAttribute('href')

    await app.open({ link: appUrl.replace('pugad:/', '') })
    await app.press('Create account')
    await app.fill('Full name', AGENT.name)
    await app.fill('Email or mobile number', AGENT.email)
    await app.fill('Password', TEST_PASSWORD)
    await app.press('Create account')
    await app.press('Join the team')
    await app.expectText('Welcome to the team')

    const { body } = await admin.api.get(`${workspacePath}/workload`)
    return body.assignees.find(({ name }) => name === AGENT.name).id
  })

  await test.step('have no Tenants or Billing tab', async () => {
    await expect(page.getByRole('tab')).toHaveText([/Listings/, /Pipeline/, /Inbox/])
  })

  await test.step('see only the assigned inquiry', async () => {
    await app.press('Pipeline')
    await app.expectText('Inquiries appear here once an admin assigns them to you.')

    await admin.api.put(`${inquiryPath}/assignee`, { assigneeId: agentId }).expect(200)

    await expect(getColumn(page, 'Inquiry').getByText(renter.name)).toBeVisible()
    await expect(otherRenterText).toHaveCount(0)
  })

  await test.step('clear a flag by replying with a quick reply', async () => {
    await createMessage(server, renter, conversation.id, 'Can I bring my fridge?')
    await app.press('Inbox')
    await app.press(/Bea Santos, Needs your reply/)
    await app.expectText('No FAQ covers this question.')
    await expect(otherRenterText).toHaveCount(0)

    await app.press(TEMPLATE.title)
    await app.press('Send')

    await expect(page.getByText('No FAQ covers this question.')).toBeHidden()
    const { body } = await renter.api.get(`/conversations/${conversation.id}/messages`)
    expect(body.items[0]).toMatchObject({ body: TEMPLATE.body, senderName: AGENT.name })
    await app.press('Back')
  })

  await test.step('open a weekly viewing slot, and see who books it', async () => {
    const date = addDays(toManilaDate(new Date()), 3)
    await app.press('Pipeline')
    await app.press('Viewings')
    await app.press('Add a slot')
    await app.press(/^Listing:/)
    await app.press(property.title)
    await app.press(/^Date:/)
    await app.pickDate(date)
    await app.press(/^Time:/)
    await app.pickDate('13:30')
    await app.press('Repeat weekly')
    await app.press('Add 4 slots')
    await app.expectText('4 slots added')

    const [slot] = (await renter.api.get(`/properties/${property.id}/viewing-slots`)).body.items
    expect(slot.startsAt).toBe(toInstant(date, '13:30').toISOString())
    await renter.api.post(`/viewing-slots/${slot.id}/bookings`).expect(200)

    await app.expectText('1 of 1 booked')
    await app.press(renter.name)
  })

  await test.step('write notes', async () => {
    await app.press('Add')
    await app.fill('Only your team sees these.', NOTES)
    await app.press('Save')
    await app.expectText('Notes saved')

    expect((await admin.api.get(inquiryPath)).body.notes).toBe(NOTES)
  })

  await test.step('move the inquiry one stage at a time, up to the lease', async () => {
    await app.press('More options')
    await expect(page.getByRole('dialog').getByRole('button', { name: /Move/ })).toHaveText([
      /Move to Applied/
    ])
    await app.press('Move to Applied')
    await app.press('Move to Screened')
    await app.press('Move to Approved')

    await app.expectText('An admin issues the lease.')
    expect((await admin.api.get(inquiryPath)).body.stage).toBe('approved')
  })

  await test.step('lose access when removed', async () => {
    await admin.api.delete(`${workspacePath}/members/${agentId}`).expect(200)

    await expect(page.getByRole('tab', { name: 'My Rentals' })).toBeVisible()
    await expect(page.getByRole('tab', { name: 'Pipeline' })).toHaveCount(0)
    await expect(page.getByText(NOTES)).toHaveCount(0)
  })
})
