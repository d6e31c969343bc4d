import { setIdStatus } from '../../server/src/modules/accounts/service.ts'
import { createModerator, createUser } from '../../server/test/support/users.ts'
import { pickPhotos } from '../support/photos.ts'
import { test } from '../support/test.ts'

const link = '/id-verification'

test('submitting an ID', async ({ app, page, server, t }) => {
  await app.open({ user: await createUser(server, { idStatus: 'none' }), link })
  await app.expectText(t('verification:front.title'))
  await app.capture('verification/front')

  await pickPhotos({ app, page }, t('verification:front.take'), ['room-1'])
  await app.expectText(t('verification:selfie.title'))
  await app.capture('verification/selfie')

  await pickPhotos({ app, page }, t('verification:selfie.take'), ['room-2'])
  await app.expectText(t('verification:confirm.title'))
  await app.capture('verification/confirm')

  await app.press(t('verification:confirm.submit'))
  await app.expectText(t('verification:status.pending.title'))
  await app.capture('verification/pending')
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

test('ID moderation', async ({ app, t }) => {
  const { moderator } = await app.seed()
  await app.open({ user: moderator, link: '/moderation/ids' })
  await app.expectText('Jasmine Ramos')
  await app.capture('verification/queue')
  await app.press('Jasmine Ramos')
  await app.expectText(t('verification:queue.instructions'))
  await app.capture('verification/review')
  await app.press(t('verification:enlargePhoto', { name: t('verification:front.name') }))
  await app.capture('verification/review-enlarged')
})

test('an empty ID queue', async ({ app, server, t }) => {
  await app.open({ user: await createModerator(server), link: '/moderation/ids' })
  await app.expectText(t('verification:queue.emptyMessage'))
  await app.capture('verification/queue-empty')
})
