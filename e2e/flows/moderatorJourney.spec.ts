import { submitSampleId } from '../../server/dev/seed/idSubmissions.ts'
import { runOperatorCommand } from '../../server/test/support/operator.ts'
import { createProperty } from '../../server/test/support/properties.ts'
import { createTestPost } from '../../server/test/support/social.ts'
import { createLandlord, createUser, TEST_PASSWORD } from '../../server/test/support/users.ts'
import { expect, test } from '../support/test.ts'

const EMAIL = 'miguel@example.com'

test('a moderator reviews IDs, listings and reports', async ({ app, page, server }) => {
  const landlord = await createLandlord(server, { idStatus: 'none' })
  const renter = await createUser(server, { idStatus: 'none' })
  const scammer = await createUser(server, { name: 'Marco Salazar' })
  const signInScammer = () =>
    server.api.post('/auth/sign-in', { identifier: scammer.email, password: TEST_PASSWORD })

  await test.step('sign up and get the role from the operator', async () => {
    await app.open()
    await app.press('Create account')
    await app.fill('Full name', 'Miguel Dizon')
    await app.fill('Email or mobile number', EMAIL)
    await app.fill('Password', TEST_PASSWORD)
    await app.press('Create account')
    await app.expectText('My Rentals')

    await runOperatorCommand(server, 'grant-moderator', EMAIL)
    await app.restart()

    await app.press('Account')
    await app.expectText('Moderation')
  })

  await test.step('approve one ID and reject another', async () => {
    for (const user of [landlord, renter]) await submitSampleId(server.context, user)
    await app.press('Moderation')
    await app.press(/^ID checks.*2 waiting/)
    await app.press(landlord.name)
    await expect(page.getByRole('img', { name: 'Front of ID' })).toBeVisible()
    await app.press('Approve')
    await app.expectText('ID approved')
    await app.press(renter.name)
    await app.press('Reject')
    await app.press('The ID is too blurry to read.')
    await app.press('Reject')
    await app.expectText('No ID is waiting for review.')

    expect((await landlord.api.get('/me')).body.idStatus).toBe('verified')
    expect((await renter.api.get('/me')).body).toMatchObject({
      idStatus: 'rejected',
      idRejectReason: 'The ID is too blurry to read.'
    })
  })

  const room = await createProperty(server, landlord, { title: 'Sunny room', status: 'review' })
  const studio = await createProperty(server, landlord, { title: 'Studio', status: 'review' })

  await test.step('approve one listing and send another back', async () => {
    await app.press('Back')
    await app.press('Listing reviews')
    await app.press(room.title)
    await app.press('Approve')
    await app.expectText('Listing approved')
    await app.press(studio.title)
    await app.press('Reject')
    await app.fill('Reason', 'Add a photo of the CR.')
    await app.press('Reject')
    await app.expectText('No listing is waiting for review.')

    expect((await server.api.get('/properties')).body.items).toMatchObject([
      { id: room.id, verified: true }
    ])
    expect((await landlord.api.get(`/properties/${studio.id}`)).body).toMatchObject({
      status: 'draft',
      rejectReason: 'Add a photo of the CR.'
    })
  })

  const community = await test.step('create a community', async () => {
    await app.press('Back')
    await app.press('New community')
    await app.fill('Name', 'University Belt')
    await app.press(/^City/)
    await page.getByPlaceholder('Search a city or town').fill('manila')
    await app.press(/^Manila/)
    await app.press('Create community')
    await app.expectText('Community saved')

    const { items } = (await renter.api.get('/communities')).body
    expect(items).toMatchObject([{ name: 'University Belt' }])
    return items[0]
  })

  const postBody = 'Send ₱500 to reserve'
  const postId = await createTestPost(server, community.id, scammer, { body: postBody })
  const reportedIds = { user: landlord.id, property: room.id, post: postId }
  for (const [subjectType, subjectId] of Object.entries(reportedIds)) {
    await renter.api.post('/reports', { subjectType, subjectId, reason: 'scam' }).expect(200)
  }

  await test.step('dismiss one report and remove the subject of another', async () => {
    await app.press('Back')
    await app.press('Reports')
    await app.press('Dismiss')
    await app.expectText('Dismiss this report?')
    await app.press('Dismiss')
    await expect(page.getByRole('button', { name: 'Dismiss' })).toHaveCount(2)
    await app.press('Remove')
    await app.fill('Reason', 'These photos are of another building.')
    await app.press('Remove')
    await expect(page.getByRole('button', { name: 'Dismiss' })).toHaveCount(1)

    expect((await server.api.get('/properties')).body.items).toEqual([])
  })

  await test.step('suspend the author of a reported post', async () => {
    await app.expectText(postBody)
    await app.press('Suspend')
    await app.fill('Reason', 'Advance fee scam')
    await app.press('Suspend')
    await app.expectText('No open reports')

    expect((await signInScammer()).body.code).toBe('account_suspended')
  })

  await test.step('lift the suspension', async () => {
    for (const name of ['Suspended', 'Lift', 'Lift suspension']) await app.press(name)
    await app.expectText('No suspended accounts')

    expect((await signInScammer()).status).toBe(200)
  })
})
