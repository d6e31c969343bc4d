import { setIdStatus } from '../../server/src/modules/accounts/service.ts'
import { createProperty } from '../../server/test/support/properties.ts'
import { createLandlord, createModerator, createUser } from '../../server/test/support/users.ts'
import { pickIdPhoto } from '../support/idPhotos.ts'
import { test } from '../support/test.ts'

const link = '/id-verification'

test('submitting an ID', async ({ app, page, server, t }) => {
  const user = await createUser(server, { idStatus: 'none' })
  await app.open({ user, link })
  await app.expectText(t('verification:front.title'))
  await app.capture('verification/front')

  await pickIdPhoto({ app, page }, t('verification:front.take'), 'front', user.name)
  await app.expectText(t('verification:selfie.title'))
  await app.capture('verification/selfie')

  await pickIdPhoto({ app, page }, t('verification:selfie.take'), 'selfie', user.name)
  await app.expectText(t('verification:confirm.title'))
  await app.capture('verification/confirm')

  await app.press(t('verification:confirm.submit'))
  await app.expectText(t('verification:status.pending.title'))
  await app.capture('verification/pending')
})

test('an ID for an application, with the camera denied', async ({ app, server, t }) => {
  const { id } = await createProperty(server, await createLandlord(server))
  const user = await createUser(server, { idStatus: 'none' })
  await app.open({ user, link: `/listings/${id}`, deny: ['camera'] })
  await app.press(t('explore:detail.apply'))
  await app.expectText(t('verification:applyNotice'))
  await app.capture('verification/for-application')
  await app.press(t('verification:front.take'))
  await app.expectText(t('listings:picker.cameraDenied'))
  await app.capture('verification/camera-denied')
})

for (const status of ['verified', 'rejected'] as const) {
  test(`a ${status} ID`, async ({ app, server, t }) => {
    const user = await createUser(server)
    const reason = status === 'rejected' ? t('verification:queue.reasons.blurry') : null
    await setIdStatus(server.context, user.id, status, reason)
    await app.open({ user, link })
    await app.expectText(t(`verification:status.${status}.title`))
    await app.capture(`verification/${status}`)
  })
}

test('ID moderation', async ({ app, page, t }) => {
  const { moderator } = await app.seed()
  await app.open({ user: moderator, link: '/account' })
  await app.press(t('account:moderation.title'))
  await page
    .getByLabel(t('account:moderation.waiting', { size: 2 }))
    .first()
    .waitFor()
  await app.capture('verification/moderation')
  await app.press(t('account:moderation.IdQueue.title'))
  await app.expectText('Jasmine Ramos')
  await app.capture('verification/queue')
  await app.press('Jasmine Ramos')
  await app.expectText(t('verification:queue.instructions'))
  await app.capture('verification/review')
  await app.press(t('verification:enlargePhoto', { name: t('verification:front.name') }))
  await app.capture('verification/review-enlarged')
  await app.press(t('actions.close'))
  await app.press(t('verification:decision.reject'))
  await app.capture('verification/review-reject')
})

test('an empty ID queue', async ({ app, server, t }) => {
  await app.open({ user: await createModerator(server), link: '/moderation/ids' })
  await app.expectText(t('verification:queue.emptyMessage'))
  await app.capture('verification/queue-empty')
})
