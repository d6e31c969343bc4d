import { createUser } from '../../server/test/support/users.ts'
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
  await app.press(t('auth:signIn.submit'))
  await app.expectText(t('offline.toastTitle'))
  await app.capture('auth/sign-in-offline')
  await app.setOffline(false)

  await app.press(t('auth:signIn.forgotPassword'))
  await app.capture('auth/reset-request')

  await app.press(t('auth:reset.sendCode'))
  await app.expectText(t('auth:reset.codeTitle'))
  await app.capture('auth/reset-code')
})
