import { screen } from '@testing-library/react-native'

import { ListingQueueScreen } from '@/app/listings/ListingQueueScreen'
import { ListingReviewScreen } from '@/app/listings/ListingReviewScreen'

import { createPage, getRequestBodies, mockApi } from '../support/mockApi'
import { renderScreen } from '../support/renderScreen'
import { createProperty } from './fixtures'
import { press } from './interactions'

const DECISION_URL = '/moderation/properties/property-1/decision'
const property = createProperty({ status: 'review', submittedAt: '2027-01-10T00:00:00.000Z' })

function renderReview() {
  mockApi.onGet('/properties/property-1').reply(200, property)
  mockApi.onPost(DECISION_URL).reply(200, {})
  return renderScreen(ListingReviewScreen, { params: { propertyId: 'property-1' } })
}

test('the queue opens a listing for review', async () => {
  const item = { ...property, photoUrl: null, cityName: 'Manila', ownerName: 'Cora Reyes' }
  mockApi.onGet('/moderation/properties').reply(200, createPage([item]))
  const { onNavigate } = await renderScreen(ListingQueueScreen)

  await press(/Sunny room off Taft/)

  expect(onNavigate).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'ListingReview', params: { propertyId: 'property-1' } })
  )
})

test('an approval names the version that the moderator saw', async () => {
  await renderReview()

  await press('Approve')

  expect(getRequestBodies('post', DECISION_URL)).toEqual([
    { approved: true, updatedAt: property.updatedAt }
  ])
})

test('a rejection needs a reason', async () => {
  await renderReview()
  await press('Reject')

  await press('Reject')

  expect(screen.getByText('Say why, so that they can fix it')).toBeOnTheScreen()
})
