import { createProperty } from '../../server/test/support/properties.ts'
import { createTeam } from '../../server/test/support/team.ts'
import { createLandlord, createModerator } from '../../server/test/support/users.ts'
import { pickPhotos } from '../support/photos.ts'
import { expect, test } from '../support/test.ts'

test('the manager and one listing', async ({ app, t }) => {
  const { landlord } = await app.seed()
  await app.open({ user: landlord, mode: 'managing' })
  await app.expectText('Sunny room off Taft')
  await app.capture('listings/manager')

  await app.press(t('listings:manager.optionsFor', { title: 'Sunny room off Taft' }))
  await app.capture('listings/manager-menu')
  await app.press(t('actions.close'))

  await app.press("Ladies' bedspace near UST")
  await app.expectText(t('listings:promote.neverFetched'))
  await app.capture('listings/manage-published')

  await app.press(t('actions.edit'))
  await app.press(t('listings:editor.steps.location.name'))
  await app.fill(t('listings:editor.address'), 'Lacson Ave, Sampaloc')
  await app.capture('listings/edit-location')
  await app.press(t('listings:editor.saveChanges'))
  await app.expectText(t('listings:reReview.title'))
  await app.capture('listings/edit-review-warning')
  await app.press(t('listings:reReview.confirm'))
  await app.expectText(t('listings:manage.notices.review'))
  await app.capture('listings/manage-review')
})

test('a rejected listing', async ({ app, t }) => {
  const { admin } = await app.seed()
  await app.open({ user: admin, mode: 'managing' })
  await app.press(t('listings:manager.filters.draft'))
  await app.expectText(t('listings:status.rejected'))
  await app.capture('listings/manager-rejected')
  await app.press('Two-bedroom in Xavierville')
  await app.expectText(t('listings:manage.rejectedTitle'))
  await app.capture('listings/manage-rejected')
  await app.press(t('actions.edit'))
  await app.expectText(t('listings:editor.steps.basics.title'))
  await app.capture('listings/edit-rejected')
})

test('a new listing', async ({ app, page, server, t }) => {
  const landlord = await createLandlord(server, { idStatus: 'none' })
  await app.open({ user: landlord, mode: 'managing', deny: ['camera'] })
  await app.expectText(t('listings:manager.emptyTitle'))
  await app.capture('listings/manager-empty')

  await app.press(t('listings:manager.add'))
  await app.fill(t('listings:editor.title'), 'Studio near Katipunan')
  await app.capture('listings/editor-basics')

  await app.press(t('listings:editor.steps.location.next'))
  await app.press(t('listings:editor.city'))
  await page.getByPlaceholder(t('explore:city.search')).fill('QC')
  await app.press('Quezon City')
  await app.capture('listings/editor-location')
  await app.press(t('listings:pin.set'))
  await app.capture('listings/editor-pin')
  await app.press(t('listings:pin.confirm'))

  await app.press(t('listings:editor.steps.photos.next'))
  await app.capture('listings/editor-photos-empty')
  await app.press(t('listings:photos.camera'))
  await app.expectText(t('listings:picker.cameraDenied'))
  await app.capture('listings/editor-camera-denied')

  // The third upload fails, the fourth never finishes and the fifth waits for it.
  let uploadCount = 0
  await page.route('**/media', async (route) => {
    uploadCount++
    if (uploadCount < 3) await route.continue()
    else if (uploadCount === 3) await route.abort()
  })
  const photoNames = ['unit-studio-1', 'kitchen-1', 'unit-living-1', 'room-2', 'bathroom-1']
  await pickPhotos({ app, page }, t('listings:picker.chooseFromGallery'), photoNames)
  await expect.poll(() => uploadCount, { timeout: 60_000 }).toBe(4)
  await app.expectText(t('listings:photos.waiting'))
  await app.capture('listings/editor-photos')
  await app.press(t('listings:photos.options', { number: 2 }))
  await app.capture('listings/editor-photo-menu')
  await app.press(t('actions.close'))

  await app.press(t('listings:editor.steps.price.next'))
  await app.fill(t('listings:editor.rent'), '9,500')
  await app.fill(t('listings:editor.deposit'), '28500')
  await app.expectText(t('listings:rentControl.title'))
  await app.capture('listings/editor-price')

  await app.press(t('listings:editor.steps.details.next'))
  await app.press(t('explore:amenities.wifi'))
  await app.capture('listings/editor-details')
  await app.press(t('listings:actions.publish'))
  await app.expectText(t('listings:errors.photos_not_uploaded'))
  await app.capture('listings/editor-blocked')

  await app.press(t('actions.close'))
  await app.expectText(t('listings:manager.unfinished'))
  await app.capture('listings/manager-unfinished')
})

test('long content', async ({ app, server }) => {
  const landlord = await createLandlord(server)
  const title =
    'Fully furnished three-bedroom penthouse with a view of Manila Bay and two parking slots'
  await createProperty(server, landlord, {
    title,
    pricePhp: 1_250_000,
    promoted: true,
    capacity: 500
  })
  await createProperty(server, landlord, { title: '', pricePhp: 0, photos: [], status: 'draft' })
  await createProperty(server, landlord, { status: 'paused' })
  await app.open({ user: landlord, mode: 'managing' })
  await app.expectText(title)
  await app.capture('listings/manager-long')
})

test("a viewer's listings", async ({ app, server, t }) => {
  const { viewer } = await createTeam(server)
  await app.open({ user: viewer, mode: 'managing' })
  await app.expectText("Ladies' bedspace near UST")
  await app.capture('listings/manager-viewer')
  await app.press("Ladies' bedspace near UST")
  await app.expectText(t('listings:manage.viewingSlots'))
  await app.capture('listings/manage-viewer')
})

test('the public page', async ({ app, page, server }) => {
  const landlord = await createLandlord(server)
  for (const status of ['published', 'paused'] as const) {
    const { id } = await createProperty(server, landlord, { status })
    await page.goto(`${server.url}/listings/${id}`)
    await app.capture(`listings/page-${status}`)
  }
})

test('listing moderation', async ({ app, t }) => {
  const { moderator } = await app.seed()
  await app.open({ user: moderator, link: '/moderation/listings' })
  await app.expectText('Studio near Katipunan')
  await app.capture('listings/queue')
  await app.press('Studio near Katipunan')
  await app.expectText(t('verification:decision.approve'))
  await app.capture('listings/review')
  await app.press(t('verification:decision.reject'))
  await app.press(t('listings:queue.reasons.location'))
  await app.capture('listings/review-reject')
})

test('an empty listing queue', async ({ app, server, t }) => {
  await app.open({ user: await createModerator(server), link: '/moderation/listings' })
  await app.expectText(t('listings:queue.emptyMessage'))
  await app.capture('listings/queue-empty')
})

for (const [name, overrides] of [
  ['paused', { status: 'paused' }],
  ['incomplete', { status: 'draft', photos: [] as string[], pricePhp: 0 }]
] as const) {
  test(`a listing that is ${name}`, async ({ app, server, t }) => {
    const user = await createLandlord(server)
    const { id } = await createProperty(server, user, overrides)
    await app.open({ user, mode: 'managing', link: `/manage/listings/${id}` })
    await app.expectText(t(`listings:manage.notices.${overrides.status}`))
    await app.capture(`listings/manage-${name}`)
  })
}
