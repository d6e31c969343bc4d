import { setUserStatus } from '../../server/src/modules/accounts/service.ts'
import { createUser, TEST_PASSWORD } from '../../server/test/support/users.ts'
import { setSampleEmail } from '../support/sampleEmail.ts'
import { test } from '../support/test.ts'

test('welcome and sign-up', async ({ app, t }) => {
  await app.open()
  await app.expectText(t('auth:welcome.subtitle'))
  await app.capture('auth/welcome')

  await app.press(t('auth:signUp.submit'))
  await app.capture('auth/sign-up')

  await app.press(t('auth:signUp.submit'))
  await app.expectText(t('errors.required'))
  await app.capture('auth/sign-up-errors')
})

test('sign-in and reset', async ({ app, server, t }) => {
  await createUser(server)
  await app.open()
  await app.press(t('auth:signIn.submit'))
  await app.fill(t('identifier'), '0917 555 0142')
  await app.fill(t('auth:password'), 'not my password')
  await app.press(t('auth:signIn.submit'))
  await app.expectText(t('auth:errors.invalid_credentials'))
  await app.capture('auth/sign-in-error')

  await app.setOffline(true)
  await app.expectText(t('offline.title'))
  await app.capture('auth/sign-in-offline')
  await app.setOffline(false)

  await app.press(t('auth:signIn.forgotPassword'))
  await app.capture('auth/reset-request')

  await app.press(t('auth:reset.sendCode'))
  await app.expectText(t('auth:reset.codeTitle'))
  await app.capture('auth/reset-code')

  await app.fill(t('auth:reset.code'), '123456')
  await app.fill(t('auth:newPassword'), TEST_PASSWORD)
  await app.press(t('auth:reset.submit'))
  await app.expectText(t('auth:errors.invalid_reset_code'))
  await app.capture('auth/reset-code-error')
})

test('an invited visitor', async ({ app, t }) => {
  await app.open({ link: '/member-invitations/token' })
  await app.expectText(t('auth:welcome.invitation'))
  await app.capture('auth/welcome-invited')
})

for (const [status, messageKey] of [
  ['suspended', 'auth:errors.account_suspended'],
  ['deleting', 'auth:cancelDeletion.title']
] as const) {
  test(`signing in again to an account that is ${status}`, async ({ app, server, t }) => {
    const user = await setSampleEmail(await createUser(server))
    await app.open({ user })
    await app.expectText(t('tabs.Explore'))
    await setUserStatus(server.context, user.id, status)
    await app.expectText(t('auth:signIn.sessionExpired'))
    await app.fill(t('auth:password'), TEST_PASSWORD)
    await app.press(t('auth:signIn.submit'))
    await app.expectText(t(messageKey))
    await app.capture(`auth/sign-in-${status}`)
  })
}

test.describe('without an SMS gateway', () => {
  test.use({ serverOptions: { environment: { SMS_GATEWAY_DOMAIN: '' } } })

  test('sign-up by number', async ({ app, t }) => {
    await app.open()
    await app.press(t('auth:signUp.submit'))
    await app.fill(t('auth:signUp.name'), 'Bea Santos')
    await app.fill(t('identifier'), '0917 555 0142')
    await app.fill(t('auth:password'), TEST_PASSWORD)
    await app.press(t('auth:signUp.submit'))
    await app.expectText(t('auth:errors.recovery_email_required'))
    await app.capture('auth/sign-up-recovery-email')
  })
})
