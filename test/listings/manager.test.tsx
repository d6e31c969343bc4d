import { screen, waitFor } from '@testing-library/react-native'

import { ListingsScreen } from '@/app/listings/ListingsScreen'
import { ManageListingScreen } from '@/app/listings/ManageListingScreen'
import type { Schema } from '@/lib/api/types'

import { createPage, mockApi } from '../support/mockApi'
import { renderScreen } from '../support/renderScreen'
import { createStaff, landlord, renter } from '../support/users'
import { createProperty } from './fixtures'
import { press } from './interactions'

const LIST_URL = '/workspaces/workspace-1/properties'

function renderManager(overrides: Partial<Schema<'WorkspaceProperty'>>, user = landlord) {
  const property = { ...createProperty(), photoUrl: null, unmetRequirements: [], ...overrides }
  mockApi.onGet(LIST_URL).reply(200, createPage([property]))
  mockApi.onGet('/workspaces/workspace-1/property-stats').reply(200, {
    countByStatus: { draft: 0, review: 0, published: 1, paused: 0 },
    occupancyPercent: 25
  })
  return renderScreen(ListingsScreen, { user })
}

function renderListing(overrides: Partial<Schema<'Property'>>, user = landlord) {
  mockApi.onGet('/properties/property-1').reply(200, createProperty(overrides))
  return renderScreen(ManageListingScreen, { user, params: { propertyId: 'property-1' } })
}

describe('the Listings tab', () => {
  test('shows the occupancy of a published listing', async () => {
    await renderManager({})

    expect(await screen.findByText('1 of 4 taken')).toBeOnTheScreen()
  })

  test('says what a draft lacks', async () => {
    await renderManager({ status: 'draft', unmetRequirements: ['pin_required'] })

    expect(await screen.findByText('Needs a map pin')).toBeOnTheScreen()
  })

  test('requests the status that the user selects', async () => {
    await renderManager({})

    await press('Drafts', 'checkbox')

    const requests = mockApi.history.get.filter(({ url }) => url === LIST_URL)
    expect(requests.at(-1)?.params).toMatchObject({ status: 'draft' })
  })

  test('pauses a listing from its menu', async () => {
    mockApi.onPost('/properties/property-1/pause').reply(200, createProperty())
    await renderManager({})

    await press(/^Options for/)
    await press(/Pause$/)

    expect(await screen.findByText('Listing paused')).toBeOnTheScreen()
  })

  test('opens a duplicate in the editor', async () => {
    mockApi.onPost('/properties/property-1/duplicate').reply(200, createProperty({ id: 'copy' }))
    const { onNavigate } = await renderManager({})

    await press(/^Options for/)
    await press(/Duplicate$/)

    expect(onNavigate).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'ListingEditor', params: { propertyId: 'copy' } })
    )
  })

  test('asks before deleting a draft', async () => {
    await renderManager({ status: 'draft' })

    await press(/^Options for/)
    await press(/Delete draft$/)

    expect(screen.getByText('Delete this draft?')).toBeOnTheScreen()
    expect(mockApi.history.delete).toEqual([])
  })

  test('offers a viewer no way to write', async () => {
    await renderManager({}, createStaff('viewer'))
    await screen.findByText('Sunny room off Taft')

    expect(screen.queryByRole('button', { name: /New listing|^Options for/ })).toBeNull()
  })
})

describe('one listing', () => {
  test("shows the moderator's reason after a rejection", async () => {
    await renderListing({ status: 'draft', rejectReason: 'The pin is in the bay.' })

    expect(await screen.findByText('The pin is in the bay.')).toBeOnTheScreen()
  })

  test('says when a partner last fetched the feed', async () => {
    const lastFetchedAt = new Date(Date.now() - 2 * 3_600_000).toISOString()
    mockApi.onGet('/workspaces/workspace-1/partner-activity').reply(200, { lastFetchedAt })

    await renderListing({ promoted: true })

    expect(await screen.findByText('Last picked up by a partner: 2h ago')).toBeOnTheScreen()
  })

  test('can be resumed while paused', async () => {
    mockApi.onPost('/properties/property-1/publish').reply(200, createProperty())
    await renderListing({ status: 'paused' })

    await press('Resume')

    expect(await screen.findByText('Your listing is live again')).toBeOnTheScreen()
  })

  test('lists what a draft needs before publishing', async () => {
    await renderListing({ status: 'draft', photos: [], pricePhp: 0 })

    expect(await screen.findByText(/Add at least one photo.*Set a monthly rent/s)).toBeOnTheScreen()
  })

  test('opens as the public detail for a user outside its workspace', async () => {
    const { onNavigate } = await renderListing({}, renter)

    await waitFor(() =>
      expect(onNavigate).toHaveBeenCalledWith(expect.objectContaining({ name: 'ListingDetail' }))
    )
  })

  test('offers an agent neither editing nor tenant invitations', async () => {
    await renderListing({}, createStaff('agent'))
    await screen.findByText('Viewing times')

    expect(screen.queryByRole('button', { name: /Edit|Invite a tenant/ })).toBeNull()
  })
})
