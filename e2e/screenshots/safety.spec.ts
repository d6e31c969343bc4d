import { createProperty } from '../../server/test/support/properties.ts'
import { createTestCommunity, createTestPost } from '../../server/test/support/social.ts'
import { createLandlord, createModerator, createUser } from '../../server/test/support/users.ts'
import { test } from '../support/test.ts'

test('empty safety lists', async ({ app, server, t }) => {
  const moderator = await createModerator(server)
  await app.open({ user: moderator, link: '/blocked-users' })
  await app.expectText(t('safety:blocked.emptyTitle'))
  await app.capture('safety/blocked-empty')

  await app.open({ user: moderator, link: '/moderation/reports' })
  await app.expectText(t('safety:queue.emptyTitle'))
  await app.capture('safety/report-queue-empty')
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
  await app.press(t('safety:report.submit'))
  await app.expectText(t('roommates:errors.choice_required'))
  await app.capture('safety/report-error')
  await app.press(t('safety:reasons.scam'))
  await app.fill(t('safety:report.details'), 'Asks for a fee and refuses to show the unit.')
  await app.capture('safety/report')
  await app.press(t('safety:report.submit'))
  await app.expectText(t('safety:report.done'))

  const property = await createProperty(server, await createLandlord(server))
  const listingReport = { subjectType: 'property', subjectId: property.id, reason: 'misleading' }
  await reporter.api.post('/reports', listingReport)
  await reporter.api.put(`/me/blocks/${author.id}`)
  await app.open({ user: reporter, link: '/blocked-users' })
  await app.expectText('Marco S.')
  await app.capture('safety/blocked')

  await app.open({ user: await createModerator(server), link: '/moderation/reports' })
  await app.expectText('Marco Salazar')
  await app.capture('safety/report-queue')
  await app.press(t('safety:queue.actions.dismiss'))
  await app.capture('safety/report-dismiss')
  await app.press(t('actions.close'))
  await app.press(t('safety:queue.actions.suspend'))
  await app.fill(t('safety:decision.reason'), 'Asking for payment before a viewing.')
  await app.capture('safety/report-decision')
  await app.press(t('safety:queue.actions.suspend'))
  await app.expectText(t('safety:decision.done.suspend'))
  await app.press(t('safety:queue.suspended'))
  await app.expectText('Asking for payment')
  await app.capture('safety/suspensions')
})
