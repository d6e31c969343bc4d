import { revokeUserSessions } from '../../server/src/modules/accounts/sessions.ts'
import { createLandlord, createUser, TEST_PASSWORD } from '../../server/test/support/users.ts'
import { expect, test } from '../support/test.ts'

async function signIn(app, identifier, password = TEST_PASSWORD) {
  await app.fill('Email or mobile number', identifier)
  await app.fill('Password', password)
  await app.press('Sign in')
}

test('a forgotten password is reset with the emailed code', async ({ app, server }) => {
  const user = await createUser(server)
  await app.open()
  await app.press('Sign in')
  await app.press('Forgot password?')
  await app.fill('Email or mobile number', user.email)
  await app.press('Send code')
  await expect.poll(() => server.emails.length).toBe(1)

  await app.fill('6-digit code', server.emails[0].text.match(/\d{6}/)[0])
  await app.fill('New password', 'my new password')
  await app.press('Set new password')
  await app.expectText('Welcome back')
  await signIn(app, user.email, 'my new password')

  await app.expectText('My Rentals')
})

test('an expired session returns to sign-in', async ({ app, server }) => {
  const user = await createUser(server)
  await app.open({ user })
  await app.expectText('My Rentals')

  await revokeUserSessions(server.context, user.id)

  await app.expectText("You've been signed out")
})

test('the next user of the phone gets nothing of the previous one', async ({
  app,
  page,
  server
}) => {
  const landlord = await createLandlord(server)
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage))
  await app.open({ user: landlord, link: '/workspace' })
  await expect.poll(readStorage).toContain('/workspaces/{id}/members')
  await app.press('Back')
  await app.press('Account')
  await app.press('Sign out')
  await app.expectText('Sign out?')
  await app.press('Sign out')

  await app.press('Sign in')
  await signIn(app, (await createUser(server)).email)
  await app.expectText('My Rentals')

  await expect.poll(readStorage).not.toMatch(new RegExp(`${landlord.name}|${landlord.workspaceId}`))
})

test('a renter adds the landlord role and switches back', async ({ app, server }) => {
  await app.open({ user: await createUser(server), link: '/settings' })

  await app.press('List a property')
  await app.press('Add to my account')
  await app.expectText('Pipeline')
  await app.press('Account')
  await app.press('Renting')

  await app.expectText('My Rentals')
})

test('choosing Filipino changes the app and the account', async ({ app, server }) => {
  const user = await createUser(server)
  await app.open({ user, link: '/settings' })

  await app.press('Language')
  await app.press('Filipino')

  await app.expectText('Wika')
  await expect.poll(async () => (await user.api.get('/me')).body.language).toBe('fil')
})

test('a deleted account is restored by signing in', async ({ app, server }) => {
  const user = await createUser(server)
  await app.open({ user, link: '/settings/delete-account' })
  await app.fill('Current password', TEST_PASSWORD)
  await app.press('Delete my account')
  await app.expectText('Delete your account?')
  await app.press('Delete my account')
  await app.expectText('A verified place.')

  await app.press('Sign in')
  await signIn(app, user.email)
  await app.press('Keep my account')

  await app.expectText('My Rentals')
})
