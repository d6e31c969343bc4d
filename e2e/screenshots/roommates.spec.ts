import { connectRoommates, createRoommate } from '../../server/test/support/social.ts'
import { createUser } from '../../server/test/support/users.ts'
import { test } from '../support/test.ts'

test('lifestyle questionnaire', async ({ app, page, server, t }) => {
  await app.open({ user: await createUser(server) })
  await app.press(t('tabs.Roommates'))
  await app.expectText(t('roommates:intro.title'))
  await app.capture('roommates/intro')

  await app.press(t('roommates:intro.start'))
  await app.press(t('roommates:editor.answers.early'))
  await app.press(t('roommates:editor.answers.levels.4'))
  await app.capture('roommates/questionnaire-routine')

  await app.press(t('actions.continue'))
  await app.press(t('roommates:badges.non_smoker'))
  await app.press(t('roommates:editor.answers.sometimes'))
  await app.press(t('actions.continue'))
  await app.expectText(t('roommates:errors.choice_required'))
  await app.capture('roommates/questionnaire-habits-error')

  await app.press(t('roommates:editor.answers.withPets'))
  await app.press(t('actions.continue'))
  await app.press(t('explore:city.choose'))
  await page.getByRole('dialog').getByRole('textbox').fill('Manila')
  await app.press(/^Manila/)
  await app.fill(t('roommates:editor.budget.budgetMin'), '8000')
  await app.fill(t('roommates:editor.budget.budgetMax'), '6000')
  await app.press(t('actions.continue'))
  await app.expectText(t('roommates:errors.budget_range_reversed'))
  await app.capture('roommates/questionnaire-budget-error')

  await app.fill(t('roommates:editor.budget.budgetMin'), '4000')
  await app.press(t('actions.continue'))
  await app.press(t('roommates:genders.female'))
  await app.capture('roommates/questionnaire-about')

  await app.press(t('roommates:editor.about.visible'))
  await app.press(t('roommates:editor.submit'))
  await app.expectText(t('roommates:matches.emptyTitle'))
  await app.capture('roommates/matches-empty-hidden')
})

test('matches and requests', async ({ app, t }) => {
  test.slow()
  await app.open({ user: (await app.seed()).renter })
  await app.press(t('tabs.Roommates'))
  await app.expectText('Mika T.')
  await app.capture('roommates/matches')

  await app.press('Mika T.')
  await app.expectText(t('roommates:profile.scoreTitle'))
  await app.capture('roommates/profile')
  await app.press(t('actions.more'))
  await app.capture('roommates/profile-menu')
  await app.press(t('safety:block.action', { name: 'Mika T.' }))
  await app.capture('roommates/block-confirmation')
  await app.press(t('actions.goBack'))
  await app.press(t('actions.back'))

  await app.press(`${t('roommates:requests.title')} · 2`)
  await app.expectText(t('roommates:connection.accept'))
  await app.capture('roommates/requests')
  await app.press(t('roommates:connection.decline.confirm'))
  await app.capture('roommates/decline-confirmation')
})

test('a distant, unverified match with long answers', async ({ app, page, server, t }) => {
  const bio =
    'Night-shift nurse who sleeps through the morning. I cook on my days off, keep two quiet cats and go home to Batangas every other weekend.'
  const answers = { sleep: 'late', pets: true, budgetMin: 12_500, budgetMax: 125_000, bio } as const
  await createRoommate(server, answers, { name: 'Maria Concepcion Dela Peña', idStatus: 'none' })
  await app.open({ user: await createRoommate(server) })
  await app.press(t('tabs.Roommates'))
  await app.expectText(t('roommates:badges.night_owl'))
  await app.capture('roommates/matches-distant')

  await app.press(t('roommates:badges.night_owl'))
  await page.getByText(t('roommates:profile.safetyTip')).scrollIntoViewIfNeeded()
  await app.capture('roommates/profile-unverified')

  await app.press(t('actions.back'))
  await app.press(t('roommates:matches.verifiedOnly'))
  await app.expectText(t('roommates:matches.filteredTitle'))
  await app.capture('roommates/matches-filtered')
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
  await app.capture('roommates/requests-empty')
  await app.press(t('roommates:requests.sent.label'))
  await app.expectText('Joy D.')
  await app.capture('roommates/requests-sent')
  await app.press(t('roommates:requests.connected.label'))
  await app.expectText('Ana L.')
  await app.capture('roommates/requests-connected')

  await app.press(t('actions.back'))
  await app.press(t('tabs.Roommates'))
  await app.press('Kim V.')
  await app.expectText(t('roommates:profile.scoreTitle'))
  await app.capture('roommates/profile-declined')
})
