import { addDays, toManilaDate } from '../../server/src/rules/calendar.ts'
import { CURFEW_FAQ } from '../../server/test/support/assistant.ts'
import { sendWebhook } from '../../server/test/support/billing.ts'
import { createMessage } from '../../server/test/support/chat.ts'
import { acceptInvitation, signLease } from '../../server/test/support/leases.ts'
import {
  createModerator,
  createUser,
  TEST_PASSWORD,
  type TestUser
} from '../../server/test/support/users.ts'
import { pickIdPhoto } from '../support/idPhotos.ts'
import { pickPhotos } from '../support/photos.ts'
import { expect, test } from '../support/test.ts'

const LANDLORD_NAME = 'Cora Reyes'
const TITLE = 'Sunny room off Taft'
const today = toManilaDate(new Date())

async function listItems(user: TestUser, path: string) {
  return (await user.api.get(path).expect(200)).body.items
}

/** Approves the only item of a moderation queue, and returns its id. */
async function approveQueueItem(moderator: TestUser, queuePath: string): Promise<string> {
  const [{ id }] = await listItems(moderator, queuePath)
  await moderator.api.post(`${queuePath}/${id}/decision`, { approved: true }).expect(200)
  return id
}

test('a landlord goes from sign-up to collected rent', async ({ app, page, server }) => {
  test.slow()
  const moderator = await createModerator(server)
  const applicant = await createUser(server, { name: 'Bea Santos' })
  const invitedTenant = await createUser(server, { name: 'Paolo Garcia' })

  await test.step('signs up', async () => {
    await app.open()
    await app.press('Create account')
    await app.press("I'm a landlord")
    await app.fill('Full name', LANDLORD_NAME)
    await app.fill('Email or mobile number', ' Cora@Example.com')
    await app.fill('Password', TEST_PASSWORD)
    await app.press('Create account')
  })

  await test.step('verifies an ID', async () => {
    await app.press('Verify ID')
    await pickIdPhoto({ app, page }, 'Take photo', 'front', LANDLORD_NAME)
    await pickIdPhoto({ app, page }, 'Take selfie', 'selfie', LANDLORD_NAME)
    await app.press('Send for review')
    await app.press('Done')
    await approveQueueItem(moderator, '/moderation/id-submissions')
  })

  const propertyId = await test.step('creates and publishes a listing', async () => {
    await app.press('New listing')
    await app.fill('Title', TITLE)
    await app.press('Next: location')
    await app.press('City or municipality')
    await page.getByPlaceholder('Search a city or town').fill('manila')
    await app.press(/^Manila/)
    await app.fill('Street and barangay', 'Estrada St, Malate')
    await app.press('Set the pin')
    await app.press('Use this spot')
    await app.press('Next: photos')
    const upload = page.waitForResponse('**/media')
    await pickPhotos({ app, page }, 'Gallery', ['room-1'])
    await upload
    await app.press('Next: price')
    await app.fill('Monthly rent', 'P7,500')
    await app.fill('Deposit', '7500')
    await app.fill('Number of rooms', '2')
    await app.press('Next: details')
    await app.press('Publish')
    await app.expectText('A moderator is checking this listing')
    await app.press('Back')

    const id = await approveQueueItem(moderator, '/moderation/properties')
    expect(await listItems(applicant, '/properties')).toMatchObject([{ id, verified: true }])
    return id
  })

  await test.step('turns on the assistant and adds an FAQ', async () => {
    await app.press('Account')
    await app.press('AI assistant')
    await app.press(`Assistant for ${TITLE}`)
    await app.press(new RegExp(`^${TITLE}`))
    await app.press('Add FAQ')
    await app.press('Curfew')
    await app.fill('Answer', CURFEW_FAQ.answer)
    await app.press('Save')
    await app.expectText('FAQ saved')
    for (let screenCount = 3; screenCount > 0; screenCount--) await app.press('Back')
  })

  await test.step('answers the question that the assistant could not', async () => {
    const { body: conversation } = await applicant.api.post(
      `/properties/${propertyId}/conversations`
    )
    await createMessage(server, applicant, conversation.id, 'may curfew po ba?')
    await app.press('Inbox')
    await app.press(applicant.name)
    await app.expectText('AI assistant · from FAQ “Is there a curfew?”')
    await createMessage(server, applicant, conversation.id, 'Can I bring my piano?')
    await app.expectText('A staff member will reply')
    await app.fill('Message', 'Yes, if it fits the stairs.')
    await app.press('Send')

    await expect
      .poll(() => listItems(applicant, `/conversations/${conversation.id}/messages`))
      .toContainEqual(expect.objectContaining({ body: 'Yes, if it fits the stairs.' }))
    await app.press('Back')
  })

  await test.step('opens a viewing slot and sees who booked it', async () => {
    await app.press('Pipeline')
    await app.press('Viewings')
    await app.press('Add a slot')
    await app.press(/^Listing:/)
    await app.press(TITLE)
    await app.press(/^Date:/)
    await app.pickDate(addDays(today, 2))
    await app.press(/^Time:/)
    await app.pickDate('13:30')
    await app.press('Add 1 slot')
    await app.expectText('1 slot added')

    const [slot] = await listItems(applicant, `/properties/${propertyId}/viewing-slots`)
    await applicant.api.post(`/viewing-slots/${slot.id}/bookings`).expect(200)
    await app.expectText('1 of 1 booked')
    await app.press('Back')
  })

  await test.step('screens and approves the applicant', async () => {
    const answers = { moveInDate: today, months: 12, occupants: 1 }
    await applicant.api.post(`/properties/${propertyId}/applications`, answers).expect(200)
    await app.press('Applied 1')
    await app.press(applicant.name)
    await app.press('Move to Screened')
    await app.press('Move to Approved')
  })

  await test.step('issues the lease', async () => {
    await app.press('Issue lease')
    await app.press('Sign and send lease')
    await app.expectText("Waiting for the tenant's signature")

    const [lease] = await listItems(applicant, '/me/leases')
    await signLease(applicant, lease.id).expect(200)
    await app.expectText(applicant.email)
  })

  await test.step('schedules the rent, starting with a move-in bill', async () => {
    await app.press('Set up rent billing')
    await app.press('Start billing')
    await app.expectText('₱7,500 every month')
    expect(await listItems(applicant, '/me/bills')).toMatchObject([
      { kind: 'move_in', totalPhp: 15_000 }
    ])
    await app.press('Back')
  })

  await test.step('records the move-in', async () => {
    await app.press('Mark as moved in')
    await app.expectText('Marked as moved in')
    await app.press('Back')
  })

  await test.step('invites a tenant who already lives there', async () => {
    await app.press('Tenants')
    await app.press('Invite a tenant')
    await app.expectText('Which listing?')
    await app.press(TITLE)
    await app.fill('Email or mobile number', '0917 555 0142')
    await app.press(/^First day/)
    await app.pickDate(addDays(today, -90))
    await app.press('Sign and send invitation')
    await app.press('Done')

    const findToken = () =>
      server.emails.map(({ text }) => text.match(/\/invite\/tenant\/(\S+)/)?.[1]).find(Boolean)
    await expect.poll(findToken).toBeDefined()
    const { body: lease } = await acceptInvitation(invitedTenant, findToken()).expect(200)
    await signLease(invitedTenant, lease.id).expect(200)
    await app.expectText(invitedTenant.name)
  })

  await test.step('saves the payout settings', async () => {
    await app.press('Billing')
    await app.press('More options')
    await app.press('Payout settings')
    await app.fill('Merchant reference', 'reyes-0142')
    await app.press('Save')
    await app.expectText('Payout settings saved')
    await app.press('Back')
  })

  await test.step('issues a statement and settles it in cash', async () => {
    await app.press('Create a bill')
    await app.press('New statement')
    await app.expectText('Choose a tenant')
    await app.press(invitedTenant.name)
    await app.fill('Item 1', 'Key replacement')
    await app.fill('Amount 1', 'P1,350')
    await app.press(/^Due date/)
    await app.pickDate(today)
    await app.press('Send bill')
    await app.press('Settled outside the app')
    await app.press('Mark as settled')
    await app.expectText('Nothing is left to pay.')
    await app.press('Back')
  })

  await test.step('sees the money collected', async () => {
    await app.expectText('₱15,000 outstanding')
    const [bill] = await listItems(applicant, '/me/bills')
    const { body: payment } = await applicant.api.post(`/bills/${bill.id}/payments`, {
      method: 'qr'
    })
    await sendWebhook(server, payment)

    await app.expectText('₱0 outstanding')
    await app.expectText('₱1,350 settled outside the app')
    await expect(page.getByRole('img', { name: /₱15,000 collected/ })).toBeVisible()
    expect(server.fakePaymentGateway.requests.get(payment.providerRef)).toMatchObject({
      merchantReference: 'reyes-0142'
    })
  })
})
