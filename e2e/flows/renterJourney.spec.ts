import { addDays, toManilaDate } from '../../server/src/rules/calendar.ts'
import { createRentItems, sendWebhook } from '../../server/test/support/billing.ts'
import { createMessage } from '../../server/test/support/chat.ts'
import { createProperty } from '../../server/test/support/properties.ts'
import { createRoommate, createTestCommunity } from '../../server/test/support/social.ts'
import {
  createLandlord,
  createModerator,
  TEST_PASSWORD,
  type TestUser
} from '../../server/test/support/users.ts'
import { createSlot } from '../../server/test/support/viewings.ts'
import { pickIdPhoto } from '../support/idPhotos.ts'
import { expect, test } from '../support/test.ts'

const RENTER_NAME = 'Bea Santos'
const TITLE = "Ladies' bedspace near UST"

/** Returns the first item of a list, once it has one. */
async function waitForFirstItem(user: TestUser, path: string) {
  const listItems = async () => (await user.api.get(path).expect(200)).body.items
  await expect.poll(listItems).not.toEqual([])
  return (await listItems())[0]
}

test('a renter goes from sign-up to a paid bill, a roommate and a community', async ({
  app,
  page,
  server
}) => {
  test.slow()
  const landlord = await createLandlord(server)
  const moveInDate = addDays(toManilaDate(new Date()), 14)

  async function returnToTab(name: string): Promise<void> {
    const tab = page.getByRole('tab', { name })
    await expect(async () => {
      if (!(await tab.isVisible())) await app.press(/^(Back|Close)$/)
      await tab.click({ timeout: 1000 })
    }).toPass()
  }

  await test.step('sign up, and see an empty Explore', async () => {
    await app.open()
    await app.press('Create account')
    await app.fill('Full name', RENTER_NAME)
    await app.fill('Email or mobile number', ' Bea@Example.com')
    await app.fill('Password', TEST_PASSWORD)
    await app.press('Create account')
    await app.expectText('No rentals yet')
  })

  await test.step('find a listing and save it', async () => {
    const { id } = await createProperty(server, landlord, { title: TITLE })
    await createSlot(server, landlord, id)
    await createProperty(server, landlord, { title: 'Corner penthouse', pricePhp: 90_000 })
    await app.press('Check again')
    await app.expectText('2 rentals')
    await app.press('Filters')
    await app.fill('Maximum', 'P6,000')
    await app.press('Show 1 rental')
    await expect(page.getByText('Corner penthouse')).toBeHidden()
    await app.press('Save listing')
    await app.press('Account')
    await app.press('Saved listings')
    await expect(page.getByRole('heading', { name: 'Saved listings' })).toBeVisible()
    await app.press(TITLE)
    await app.expectText('Total to move in')
  })

  await test.step('ask, and read the reply', async () => {
    await app.press('Ask')
    await app.fill('Message', 'Hi po! Is the bed still free?')
    await app.press('Send')
    const conversation = await waitForFirstItem(
      landlord,
      `/conversations?workspaceId=${landlord.workspaceId}`
    )
    await createMessage(server, landlord, conversation.id, 'Yes! Come and see it.')
    await app.expectText('Yes! Come and see it.')
    await app.press('Back')
  })

  await test.step('book a viewing', async () => {
    await app.press('Book viewing')
    await app.press('1:30 PM')
    await app.press(/^Book .* at 1:30 PM$/)
    await app.expectText('Viewing booked')
  })

  await test.step('send an ID and apply', async () => {
    await app.press('Apply')
    await pickIdPhoto({ app, page }, 'Take photo', 'front', RENTER_NAME)
    await pickIdPhoto({ app, page }, 'Take selfie', 'selfie', RENTER_NAME)
    await app.press('Send for review')
    await app.press(/^Move-in date/)
    await app.pickDate(moveInDate)
    await app.press('Send application')
    await app.expectText('The owner is reviewing your application.')
  })

  const lease = await test.step('get approved, and sign the lease', async () => {
    const moderator = await createModerator(server)
    const submission = await waitForFirstItem(moderator, '/moderation/id-submissions')
    await moderator.api
      .post(`/moderation/id-submissions/${submission.id}/decision`, { approved: true })
      .expect(200)
    const inquiry = await waitForFirstItem(
      landlord,
      `/workspaces/${landlord.workspaceId}/inquiries?stage=applied`
    )
    for (const stage of ['screened', 'approved']) {
      await landlord.api.post(`/inquiries/${inquiry.id}/stage`, { stage }).expect(200)
    }
    const { body } = await landlord.api
      .post(`/inquiries/${inquiry.id}/lease`, {
        startDate: moveInDate,
        endDate: addDays(moveInDate, 364),
        rentPhp: 5000,
        depositPhp: 10_000,
        dueDay: 5
      })
      .expect(200)

    await app.press('Review lease')
    await app.press('Read and sign')
    await app.press('Continue to sign')
    await app.fill('Type your full name', RENTER_NAME)
    await app.press('Sign lease')
    await app.expectText(landlord.email)
    return body
  })

  await test.step('pay a bill, and find it in the transactions', async () => {
    const bill = { items: createRentItems(5000), dueDate: moveInDate, reminderDays: [3] }
    await landlord.api.post(`/leases/${lease.id}/bills`, bill).expect(200)
    await returnToTab('My Rentals')
    await app.press('Pay now')
    await app.expectText(/Waiting for payment/)
    const [providerRef] = server.fakePaymentGateway.requests.keys()
    await sendWebhook(server, { providerRef })
    await app.expectText('Payment confirmed')
    await app.press('Done')
    await page
      .getByRole('heading', { name: 'Transactions' })
      .locator('..')
      .getByText('See all')
      .click()
    await app.expectText('Paid online')
    await app.expectText('₱5,000')
  })

  await test.step('find a roommate and chat', async () => {
    const roommate = await createRoommate(server, {}, { name: 'Ana Lopez' })
    await returnToTab('Roommates')
    await app.press('Get started')
    for (const name of ['Early', 'Spotless', 'Continue', 'Non-smoker', 'No pets', 'Rarely']) {
      await app.press(name)
    }
    await app.press('Continue')
    await app.press('Choose a city')
    await app.press(/^Manila/)
    await app.fill('Minimum', '3000')
    await app.fill('Maximum', '5000')
    await app.press('Continue')
    await app.press('See my matches')
    await app.expectText('You match on everything.')
    await app.press('Connect')
    const { connection } = await waitForFirstItem(roommate, '/roommates/requests')
    const { body } = await roommate.api
      .post(`/roommates/requests/${connection.requestId}/accept`)
      .expect(200)
    await app.press('Message')
    await app.fill('Message', 'Hi Ana!')
    await app.press('Send')
    const messagesPath = `/conversations/${body.connection.conversationId}/messages`
    expect(await waitForFirstItem(roommate, messagesPath)).toMatchObject({ body: 'Hi Ana!' })
  })

  await test.step('join a community and post', async () => {
    await createTestCommunity(server, { name: 'University Belt' })
    await returnToTab('Communities')
    await app.press('University Belt')
    await app.press('Join and write a post')
    await app.fill('Your post', 'Just signed near Dapitan. Any laundry tips?')
    await app.press('Post')
    await app.expectText('Manila · 1 member')
    await app.expectText('Bea S.')
    await app.expectText('Any laundry tips?')
  })
})
