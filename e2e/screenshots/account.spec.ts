import { setIdStatus } from '../../server/src/modules/accounts/service.ts'
import { createLease } from '../../server/test/support/leases.ts'
import { createProperty } from '../../server/test/support/properties.ts'
import {
  createLandlord,
  createMember,
  createModerator,
  createUser,
  TEST_PASSWORD
} from '../../server/test/support/users.ts'
import { setSampleEmail } from '../support/sampleEmail.ts'
import { test } from '../support/test.ts'

test('account', async ({ app, server, t }) => {
  const user = await setSampleEmail(await createUser(server))
  for (const idStatus of ['none', 'pending', 'rejected']) {
    await setIdStatus(server.context, user.id, idStatus)
    await app.open({ user, link: '/account' })
    await app.expectText(t(`account:idStatus.${idStatus}.title`))
    await app.capture(`account/id-${idStatus}`)
  }
  await app.press(t('account:addRole.landlord.title'))
  await app.capture('account/add-role')
  await app.press(t('actions.close'))
  await app.press(t('account:signOut.confirm'))
  await app.capture('account/sign-out')

  const { workspaceId } = await createLandlord(server)
  await app.open({
    user: await setSampleEmail(await createMember(server, workspaceId, 'admin')),
    mode: 'managing',
    link: '/account'
  })
  await app.expectText(t('account:modes.managing'))
  await app.capture('account/managing')

  await app.open({ user: await createModerator(server), link: '/account' })
  await app.press(t('account:moderation.title'))
  await app.capture('account/moderation')
})

test('settings', async ({ app, page, server, t }) => {
  const user = await setSampleEmail(await createUser(server))
  await createLease(server, (await createProperty(server, await createLandlord(server))).id, user)
  await app.open({ user, link: '/settings' })
  await app.expectText(t('account:settings.signIn'))
  await app.capture('account/settings')

  await page.getByText(t('account:deletion.title')).scrollIntoViewIfNeeded()
  await app.capture('account/settings-end')

  await app.press(t('account:language.title'))
  await app.capture('account/language')
  await app.press(t('actions.close'))

  for (const [name, key] of Object.entries({
    phone: 'identifier.phone.title',
    password: 'password.title',
    delete: 'deletion.title'
  })) {
    await app.press(t(`account:${key}`))
    await app.capture(`account/${name}`)
    await app.press(t('actions.back'))
  }

  await app.press(t('account:profile.title'))
  await app.press(t('account:profile.changePhoto'))
  await app.capture('account/photo-menu')
  await app.press(t('actions.close'))
  await app.fill(t('auth:signUp.name'), 'Ma. Beatriz Niña Santos')
  await app.capture('account/profile')
  await app.press(t('actions.back'))
  await app.capture('account/discard')
})

test('deletion', async ({ app, server, t }) => {
  await app.open({ user: await createUser(server), link: '/settings/delete-account' })
  await app.fill(t('account:password.current'), TEST_PASSWORD)
  await app.press(t('account:deletion.submit'))
  await app.expectText(t('account:deletion.confirmTitle'))
  await app.capture('account/delete-confirm')

  const owner = await createLandlord(server)
  await createMember(server, owner.workspaceId, 'agent')
  await app.open({ user: owner, link: '/settings/delete-account' })
  await app.expectText(t('account:deletion.teamWarning'))
  await app.capture('account/delete-team-owner')
})

test('public pages', async ({ app, page, server }) => {
  for (const name of ['terms', 'privacy', 'delete-account']) {
    await page.goto(`${server.url}/${name}`)
    await app.capture(`account/page-${name}`)
  }
})
