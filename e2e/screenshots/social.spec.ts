import { createProperty } from '../../server/test/support/properties.ts'
import {
  connectRoommates,
  createRoommate,
  createTestCommunity,
  createTestPost
} from '../../server/test/support/social.ts'
import { createLandlord, createModerator, createUser } from '../../server/test/support/users.ts'
import { test } from '../support/test.ts'

test('lifestyle questionnaire', async ({ app, page, server, t }) => {
  await app.open({ user: await createUser(server) })
  await app.press(t('tabs.Roommates'))
  await app.expectText(t('roommates:intro.title'))
  await app.capture('social/intro')

  await app.press(t('roommates:intro.start'))
  await app.press(t('roommates:editor.routine.early'))
  await app.press(t('roommates:editor.routine.levels.4'))
  await app.capture('social/questionnaire-routine')

  await app.press(t('actions.continue'))
  await app.press(t('roommates:badges.non_smoker'))
  await app.press(t('roommates:editor.habits.sometimes'))
  await app.press(t('actions.continue'))
  await app.expectText(t('roommates:errors.choice_required'))
  await app.capture('social/questionnaire-habits-error')

  await app.press(t('roommates:editor.habits.withPets'))
  await app.press(t('actions.continue'))
  await app.press(t('explore:city.choose'))
  await page.getByRole('dialog').getByRole('textbox').fill('Manila')
  await app.press(/^Manila/)
  await app.fill(t('roommates:editor.budget.budgetMin'), '8000')
  await app.fill(t('roommates:editor.budget.budgetMax'), '6000')
  await app.press(t('actions.continue'))
  await app.expectText(t('roommates:errors.budget_range_reversed'))
  await app.capture('social/questionnaire-budget-error')

  await app.fill(t('roommates:editor.budget.budgetMin'), '4000')
  await app.press(t('actions.continue'))
  await app.press(t('roommates:genders.female'))
  await app.capture('social/questionnaire-about')

  await app.press(t('roommates:editor.about.visible'))
  await app.press(t('roommates:editor.submit'))
  await app.expectText(t('roommates:matches.emptyTitle'))
  await app.capture('social/matches-empty-hidden')
})

test('matches, requests and the feed', async ({ app, t }) => {
  test.slow()
  await app.open({ user: (await app.seed()).renter })
  await app.press(t('tabs.Roommates'))
  await app.expectText('Mika T.')
  await app.capture('social/matches')

  await app.press('Mika T.')
  await app.expectText(t('roommates:profile.scoreTitle'))
  await app.capture('social/profile')
  await app.press(t('actions.more'))
  await app.capture('social/profile-menu')
  await app.press(t('safety:block.action', { name: 'Mika T.' }))
  await app.capture('social/block-confirmation')
  await app.press(t('actions.goBack'))
  await app.press(t('actions.back'))

  await app.press(`${t('roommates:requests.title')} · 2`)
  await app.expectText(t('roommates:connection.accept'))
  await app.capture('social/requests')

  await app.press(t('tabs.Communities'))
  await app.expectText('Katipunan')
  await app.capture('social/communities')
  await app.fill(t('communities:list.search'), 'ust')
  await app.press('University Belt')
  await app.expectText('Cora Reyes')
  await app.capture('social/feed')

  await app.setOffline(true)
  await app.expectText(t('offline.title'))
  await app.capture('social/feed-offline')
})

test('loading and failed matches', async ({ app, page, server, t }) => {
  await page.route('**/roommates/matches*', () => {})
  await app.open({ user: await createRoommate(server) })
  await app.press(t('tabs.Roommates'))
  await app.expectText(t('roommates:matches.verifiedOnly'))
  await app.capture('social/matches-loading')

  await page.route('**/roommates/matches?verifiedOnly=true*', (route) => route.abort())
  await app.press(t('roommates:matches.verifiedOnly'))
  await app.expectText(t('offline.emptyTitle'))
  await app.capture('social/matches-failed')
})

test('sent, connected and declined requests', async ({ app, server, t }) => {
  const user = await createRoommate(server)
  const friend = await createRoommate(server, {}, { name: 'Ana Lopez' })
  const asked = await createRoommate(server, { sleep: 'late' }, { name: 'Joy Dizon' })
  const decliner = await createRoommate(server, {}, { name: 'Kim Valdez', idStatus: 'none' })
  await connectRoommates(user, friend)
  await user.api.post('/roommates/requests', { userId: asked.id })
  const { body } = await user.api.post('/roommates/requests', { userId: decliner.id })
  await decliner.api.post(`/roommates/requests/${body.connection.requestId}/decline`)

  await app.open({ user, link: '/roommate-requests' })
  await app.expectText(t('roommates:requests.received.emptyTitle'))
  await app.capture('social/requests-empty')
  await app.press(t('roommates:requests.sent.label'))
  await app.expectText('Joy D.')
  await app.capture('social/requests-sent')
  await app.press(t('roommates:requests.connected.label'))
  await app.expectText('Ana L.')
  await app.capture('social/requests-connected')

  await app.press(t('actions.back'))
  await app.press(t('tabs.Roommates'))
  await app.press('Kim V.')
  await app.expectText(t('roommates:profile.scoreTitle'))
  await app.capture('social/profile-declined')
})

test('empty safety lists', async ({ app, server, t }) => {
  const moderator = await createModerator(server)
  await app.open({ user: moderator, link: '/blocked-users' })
  await app.expectText(t('safety:blocked.emptyTitle'))
  await app.capture('social/blocked-empty')

  await app.open({ user: moderator, link: '/moderation/reports' })
  await app.expectText(t('safety:queue.emptyTitle'))
  await app.capture('social/report-queue-empty')
})

test('a feed that fails to load', async ({ app, page, server, t }) => {
  const { id } = await createTestCommunity(server, { name: 'University Belt' })
  await page.route('**/feed*', (route) => route.abort())
  await app.open({ user: await createUser(server), link: `/communities/${id}` })
  await app.expectText(t('offline.emptyTitle'))
  await app.capture('social/feed-failed')
})

test('composing', async ({ app, server, t }) => {
  const landlord = await createLandlord(server)
  const { title } = await createProperty(server, landlord, { pricePhp: 1_250_000 })
  const { id } = await createTestCommunity(server, { name: 'University Belt' })
  await app.open({ user: landlord, link: `/communities/${id}` })
  await app.expectText(title)
  await app.capture('social/feed-not-joined')

  await app.press(t('communities:feed.joinPrompt'))
  await app.fill(t('communities:post.own'), 'Three lower bunks open for the second semester.')
  await app.capture('social/compose')
  await app.press(t('communities:compose.attach'))
  await app.capture('social/compose-picker')
  await app.press(title)
  await app.capture('social/compose-attached')
})

test('creating a community', async ({ app, page, server, t }) => {
  await app.open({ user: await createModerator(server), link: '/communities' })
  await app.expectText(t('communities:list.empty.all.title'))
  await app.capture('social/communities-empty')

  await app.press(t('communities:editor.createTitle'))
  await app.fill(t('communities:editor.name'), 'Pamantasan ng Lungsod ng Maynila and Intramuros')
  await app.press(t('communities:editor.create'))
  await app.expectText(t('errors.required'))
  await app.capture('social/community-form')

  await app.press(t('explore:city.choose'))
  await page.getByRole('dialog').getByRole('textbox').fill('Manila')
  await app.press(/^Manila/)
  await app.press(t('communities:editor.create'))
  await app.expectText(t('communities:feed.empty.posts.title'))
  await app.capture('social/feed-empty')
})

test('reports, suspensions and blocks', async ({ app, server, t }) => {
  const reporter = await createUser(server)
  const author = await createUser(server, { name: 'Marco Salazar', idStatus: 'none' })
  const { id } = await createTestCommunity(server)
  await createTestPost(server, id, author, {
    body: 'Condo in España for only ₱2,000! Send ₱500 by GCash to reserve before viewing.'
  })
  await app.open({ user: reporter, link: `/communities/${id}` })
  await app.press(t('communities:post.options', { name: 'Marco S.' }))
  await app.press(t('safety:report.titles.post'))
  await app.press(t('safety:reasons.scam'))
  await app.fill(t('safety:report.details'), 'Asks for a fee and refuses to show the unit.')
  await app.capture('social/report')
  await app.press(t('safety:report.submit'))
  await app.expectText(t('safety:report.done'))

  const property = await createProperty(server, await createLandlord(server))
  const listingReport = { subjectType: 'property', subjectId: property.id, reason: 'misleading' }
  await reporter.api.post('/reports', listingReport)
  await reporter.api.put(`/me/blocks/${author.id}`)
  await app.open({ user: reporter, link: '/blocked-users' })
  await app.expectText('Marco S.')
  await app.capture('social/blocked')

  await app.open({ user: await createModerator(server), link: '/moderation/reports' })
  await app.expectText('Marco Salazar')
  await app.capture('social/report-queue')
  await app.press(t('safety:queue.actions.suspend'))
  await app.fill(t('safety:decision.reason'), 'Asking for payment before a viewing.')
  await app.capture('social/report-decision')
  await app.press(t('safety:queue.actions.suspend'))
  await app.expectText(t('safety:decision.done.suspend'))
  await app.press(t('safety:queue.suspended'))
  await app.expectText('Asking for payment')
  await app.capture('social/suspensions')
})
