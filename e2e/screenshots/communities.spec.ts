import { createProperty } from '../../server/test/support/properties.ts'
import { createTestCommunity } from '../../server/test/support/social.ts'
import { createLandlord, createModerator, createUser } from '../../server/test/support/users.ts'
import { test } from '../support/test.ts'

test('the list and a feed', async ({ app, t }) => {
  test.slow()
  await app.open({ user: (await app.seed()).renter })
  await app.press(t('tabs.Communities'))
  await app.expectText('Katipunan')
  await app.capture('communities/list')

  await app.fill(t('communities:list.search'), 'zzz')
  await app.expectText(t('communities:list.empty.search.title'))
  await app.capture('communities/list-no-match')

  await app.fill(t('communities:list.search'), 'ust')
  await app.press('University Belt')
  await app.expectText('Cora Reyes')
  await app.capture('communities/feed')

  await app.press(t('communities:post.options', { name: 'Cora Reyes' }))
  await app.capture('communities/post-menu')

  await app.press(t('actions.close'))
  await app.press(t('communities:joined'))
  await app.capture('communities/leave-confirmation')
})

test('a feed that fails to load', async ({ app, page, server, t }) => {
  const { id } = await createTestCommunity(server, { name: 'University Belt' })
  await page.route('**/feed*', (route) => route.abort())
  await app.open({ user: await createUser(server), link: `/communities/${id}` })
  await app.expectText(t('offline.emptyTitle'))
  await app.capture('communities/feed-failed')
})

test('composing', async ({ app, server, t }) => {
  const landlord = await createLandlord(server)
  const { title } = await createProperty(server, landlord)
  const { id } = await createTestCommunity(server, { name: 'University Belt' })
  await app.open({ user: landlord, link: `/communities/${id}` })
  await app.expectText(title)
  await app.capture('communities/feed-not-joined')

  await app.press(t('communities:feed.joinPrompt'))
  await app.fill(t('communities:post.own'), 'Three lower bunks open for the second semester.')
  await app.capture('communities/compose')
  await app.press(t('communities:compose.attach'))
  await app.capture('communities/compose-picker')
  await app.press(title)
  await app.capture('communities/compose-attached')
})

test('creating a community', async ({ app, page, server, t }) => {
  await app.open({ user: await createModerator(server), link: '/communities' })
  await app.expectText(t('communities:list.empty.all.title'))
  await app.capture('communities/list-empty')

  await app.press(t('communities:editor.createTitle'))
  await app.fill(t('communities:editor.name'), 'Pamantasan ng Lungsod ng Maynila and Intramuros')
  await app.press(t('communities:editor.create'))
  await app.expectText(t('errors.required'))
  await app.capture('communities/community-form')

  await app.press(t('explore:city.choose'))
  await page.getByRole('dialog').getByRole('textbox').fill('Manila')
  await app.press(/^Manila/)
  await app.press(t('communities:editor.create'))
  await app.expectText(t('communities:feed.empty.posts.title'))
  await app.capture('communities/feed-empty')
})
