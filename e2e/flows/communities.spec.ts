import { createProperty } from '../../server/test/support/properties.ts'
import { createTestCommunity } from '../../server/test/support/social.ts'
import { createLandlord } from '../../server/test/support/users.ts'
import { expect, test } from '../support/test.ts'

test('a landlord joins a community, posts a listing and deletes the post', async ({
  app,
  page,
  server
}) => {
  const landlord = await createLandlord(server)
  const property = await createProperty(server, landlord)
  await createTestCommunity(server, { name: 'University Belt' })
  await app.open({ user: landlord, link: '/communities' })
  await app.press('University Belt')

  await app.press('Join and write a post')
  await app.fill('Your post', 'Three lower bunks are open.')
  await app.press('Attach a listing')
  await app.press(property.title)
  await app.press('Post')
  await app.expectText('Manila · 1 member')
  await expect(page.getByRole('button', { name: property.title })).toHaveCount(2)

  await app.press('Options for the post')
  await app.press('Delete post')
  await app.expectText('Delete this post?')
  await app.press('Delete post')
  await expect(page.getByText('Three lower bunks are open.')).toHaveCount(0)
})
