import { addDays, toManilaDate } from '../../server/src/rules/calendar.ts'
import { createProperty } from '../../server/test/support/properties.ts'
import { createLandlord, createUser } from '../../server/test/support/users.ts'
import { createSlot } from '../../server/test/support/viewings.ts'
import { expect, test } from '../support/test.ts'

test('a renter goes from Ask to moved in', async ({ app, server }) => {
  test.slow()
  const landlord = await createLandlord(server)
  const renter = await createUser(server)
  const property = await createProperty(server, landlord)
  await createSlot(server, landlord, property.id)
  const moveInDate = addDays(toManilaDate(new Date()), 14)

  async function openCardAsLandlord(stageChipLabel: string): Promise<void> {
    await app.open({ user: landlord, mode: 'managing' })
    await app.press('Pipeline')
    await app.press(stageChipLabel)
    await app.press(renter.name)
  }

  await test.step('the renter asks, books a viewing and applies', async () => {
    await app.open({ user: renter, link: `/listings/${property.id}` })
    await app.press('Ask')
    await app.fill('Message', 'Hi po! Is the bed still free?')
    await app.press('Send')
    await app.press('Back')
    await app.press('Book viewing')
    await app.press('1:30 PM')
    await app.press(/^Book .* at 1:30 PM$/)
    await app.expectText('Viewing booked')
    await app.press('Apply')
    await app.press(/^Move-in date/)
    await app.pickDate(moveInDate)
    await app.press('Send application')
    await app.expectText('The owner is reviewing your application.')
  })

  await test.step('the landlord screens, approves and issues a lease', async () => {
    await openCardAsLandlord('Applied 1')
    await app.press('Move to Screened')
    await app.press('Move to Approved')
    await app.press('Issue lease')
    await app.press('Sign and send lease')
    await app.expectText('Lease sent for signing')
  })

  await test.step('the renter signs', async () => {
    await app.open({ user: renter })
    await app.press('My Rentals')
    await app.press(/^Approved/)
    await app.press('Review lease')
    await app.press('Read and sign')
    await app.press('Continue to sign')
    await app.fill('Type your full name', renter.name)
    await app.press('Sign lease')
    await app.expectText(landlord.email)
  })

  await test.step('the landlord records the move-in', async () => {
    await openCardAsLandlord('Lease signed 1')
    await app.press('Mark as moved in')
    await app.expectText('Marked as moved in')
  })

  expect((await renter.api.get('/me/applications')).body.items).toMatchObject([
    { stage: 'moved_in', moveInDate }
  ])
})
