import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { launchImageLibraryAsync } from 'expo-image-picker'

import { ListingEditorScreen } from '@/app/listings/ListingEditorScreen'
import { queryClient } from '@/lib/api/queryClient'
import type { Schema } from '@/lib/api/types'
import type { Bounds } from '@/lib/device/mapView'
import { prepareImage } from '@/lib/images/prepare'
import { getDraftKey } from '@/lib/listings/drafts'
import { getInitialValues, type ListingValues } from '@/lib/listings/form'
import { saveFormDraft, useFormDraftStore } from '@/lib/stores/formDrafts'
import { DAY_MS } from '@/server/src/rules/calendar'

import { createFakeDevice } from '../support/fakeDevice'
import { getRequestBodies, mockApi } from '../support/mockApi'
import { goOffline, renderScreen } from '../support/renderScreen'
import { landlord } from '../support/users'
import { createPickerResult } from './fakePicker'
import { createProperty } from './fixtures'
import { press } from './interactions'

jest.mock('expo-image-picker')
jest.mock('@/lib/images/prepare', () => ({ prepareImage: jest.fn(async (uri: string) => uri) }))

const PROPERTY_URL = '/properties/property-1'
const CREATE_URL = '/workspaces/workspace-1/properties'
const NEW_DRAFT_KEY = getDraftKey('workspace-1')

/** Opens a new listing whose stored draft is complete except for `overrides`. */
function renderNewListing(overrides: Partial<ListingValues> = {}, device = createFakeDevice()) {
  const values = { ...getInitialValues(createProperty()), original: null, ...overrides }
  saveFormDraft(NEW_DRAFT_KEY, values)
  mockApi.onPost(CREATE_URL).reply(200, createProperty({ status: 'draft' }))
  mockApi.onPost(`${PROPERTY_URL}/publish`).reply(200, createProperty({ status: 'review' }))
  return renderScreen(ListingEditorScreen, { user: landlord, device })
}

async function renderPublishedListing(
  stepName: string,
  overrides: Partial<Schema<'Property'>> = {}
) {
  mockApi.onGet(PROPERTY_URL).reply(200, createProperty(overrides))
  mockApi.onPatch(PROPERTY_URL).reply(200, createProperty(overrides))
  await renderScreen(ListingEditorScreen, { user: landlord, params: { propertyId: 'property-1' } })
  await press(stepName, 'checkbox')
}

async function advanceSteps(stepCount: number) {
  for (let index = 0; index < stepCount; index++) await press(/^Next/)
}

function showPinMapBounds(bounds: Bounds) {
  const maps = screen.getAllByTestId('map-view', { includeHiddenElements: true })
  fireEvent(maps.at(-1)!, 'boundsChange', bounds)
}

describe('a new listing', () => {
  test('is stored on the phone as the user types', async () => {
    await renderScreen(ListingEditorScreen, { user: landlord })

    fireEvent.changeText(screen.getByLabelText('Title'), 'Corner room')

    await screen.findByText('Saved')
    expect(useFormDraftStore.getState().valuesByKey[NEW_DRAFT_KEY]).toMatchObject({
      title: 'Corner room'
    })
  })

  test('cannot be published without a photo', async () => {
    await renderNewListing({ photos: [] })
    await advanceSteps(4)

    await press('Publish')

    expect(screen.getByText('Add at least one photo')).toBeOnTheScreen()
    expect(mockApi.history.post).toEqual([])
  })

  test('can be saved as a draft without a photo', async () => {
    await renderNewListing({ photos: [] })
    await advanceSteps(4)

    await press('Save draft')

    expect(getRequestBodies('post', CREATE_URL)).toMatchObject([{ photos: [], pricePhp: 7500 }])
  })

  test('leaves nothing on the phone once published', async () => {
    const photo = { uri: 'file://copy.jpg', url: 'uploaded.jpg', isLocal: true }
    const { device } = await renderNewListing({ photos: [photo] })
    await advanceSteps(4)

    await press('Publish')

    await screen.findByText('Sent for review')
    expect(useFormDraftStore.getState().valuesByKey).toEqual({})
    expect(device.files.deleteRetained).toHaveBeenCalledWith(photo.uri)
  })

  test('stays on the phone when publishing offline', async () => {
    await renderNewListing()
    await advanceSteps(4)
    goOffline()

    await press('Publish')

    expect(await screen.findByText('No connection')).toBeOnTheScreen()
    expect(useFormDraftStore.getState().valuesByKey[NEW_DRAFT_KEY]).toBeDefined()
  })

  test('does not advance past a rent with centavos', async () => {
    await renderNewListing({ pricePhp: '5,000.50' })

    await advanceSteps(4)

    expect(screen.getByText('Enter whole pesos')).toBeOnTheScreen()
  })

  test('is emptied by discarding its restored draft', async () => {
    await renderNewListing()

    await press('Discard')
    await press('Discard')

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('')
  })
})

describe('photos', () => {
  test('a failed upload can be retried without resending the others', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue(createPickerResult('a.jpg', 'b.jpg'))
    mockApi.onPost('/media').networkErrorOnce().onPost('/media').reply(200, { url: 'url.jpg' })
    await renderNewListing({ photos: [] })
    await advanceSteps(2)
    await press('Gallery')

    await press('Retry photo 1')

    await waitFor(() => expect(screen.queryByText(/Retry|%/)).toBeNull())
    expect(mockApi.history.post).toHaveLength(3)
  })

  test('a draft uploads its copy again once the server may have deleted the first', async () => {
    mockApi.onPost('/media').reply(200, { url: 'new.jpg' })
    const uploadedAt = Date.now() - 8 * DAY_MS
    await renderNewListing({
      photos: [{ uri: 'a.jpg', url: 'old.jpg', isLocal: true, uploadedAt }]
    })
    await advanceSteps(4)

    await press('Save draft')

    expect(getRequestBodies('post', CREATE_URL)).toMatchObject([{ photos: ['new.jpg'] }])
  })

  test('a denied camera offers the gallery', async () => {
    await renderNewListing(
      {},
      { ...createFakeDevice(), requestCameraPermission: async () => false }
    )
    await advanceSteps(2)

    await press('Camera')

    expect(screen.getByText('Choose from gallery')).toBeOnTheScreen()
  })

  test('no more can be added at twenty', async () => {
    const photos = Array.from({ length: 20 }, (_, index) => `photo-${index}.jpg`)

    await renderPublishedListing('Photos', { photos, thumbnails: photos })

    expect(screen.queryByRole('button', { name: 'Gallery' })).toBeNull()
  })
})

describe('a published listing', () => {
  test('saves only the field that changed', async () => {
    await renderPublishedListing('Price')
    fireEvent.changeText(screen.getByLabelText('Monthly rent'), 'PHP 8,000.00')

    await press('Save changes')

    expect(getRequestBodies('patch', PROPERTY_URL)).toEqual([{ pricePhp: 8000 }])
  })

  test("opens with the server's values rather than an outdated copy", async () => {
    const queryKey = ['/properties/{id}', { params: { id: 'property-1' } }]
    queryClient.setQueryData(queryKey, createProperty({ title: 'Old title' }), { updatedAt: 1 })

    await renderPublishedListing('Basics', { title: 'New title' })

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('New title')
  })

  test('takes a new cover without a review', async () => {
    await renderPublishedListing('Photos')
    await press('Options for photo 2')
    await press(/Make it the cover$/)

    await press('Save changes')

    expect(getRequestBodies('patch', PROPERTY_URL)).toEqual([
      { photos: ['photo-2.jpg', 'photo-1.jpg'] }
    ])
  })

  test('warns before a new address sends it back to review', async () => {
    await renderPublishedListing('Location')
    fireEvent.changeText(screen.getByLabelText('Street and barangay'), 'Lacson Ave')

    await press('Save changes')

    expect(screen.getByText('Send back to review?')).toBeOnTheScreen()
    expect(mockApi.history.patch).toEqual([])
  })

  test('takes its pin from the centre of the map', async () => {
    await renderPublishedListing('Location')
    await press('Move the pin')
    showPinMapBounds({ north: 15, south: 14, east: 122, west: 120 })
    await press('Use this spot')

    await press('Save changes')
    await press('Save and send to review')

    expect(getRequestBodies('patch', PROPERTY_URL)).toEqual([{ lat: 14.5, lng: 121 }])
  })

  test('keeps a pin that is confirmed without being moved', async () => {
    await renderPublishedListing('Location', { lat: 14.5, lng: 121 })
    await press('Move the pin')
    showPinMapBounds({ north: 14.502001, south: 14.498, east: 121.002001, west: 120.998 })
    await press('Use this spot')

    await press('Save changes')

    expect(getRequestBodies('patch', PROPERTY_URL)).toEqual([{}])
  })

  test('is not saved while a picked photo is being prepared', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue(createPickerResult('a.jpg'))
    jest.mocked(prepareImage).mockReturnValueOnce(new Promise(() => {}))
    await renderPublishedListing('Photos')
    await press('Gallery')

    await press('Save changes')

    expect(screen.getByText(/Some photos haven't uploaded yet/)).toBeOnTheScreen()
  })

  test('warns about a deposit above the Rent Control Act limit', async () => {
    await renderPublishedListing('Price')

    fireEvent.changeText(screen.getByLabelText('Deposit'), '22,500')

    expect(await screen.findByText(/up to ₱15,000 as deposit/)).toBeOnTheScreen()
  })

  test("opens the step that has the server's field error", async () => {
    await renderPublishedListing('Basics')
    const code = 'capacity_below_leases'
    mockApi.onPatch(PROPERTY_URL).reply(409, { code, fieldCodes: { capacity: code } })

    await press('Save changes')

    expect(screen.getByText('Your leases and other tenants need more than this')).toBeOnTheScreen()
  })
})
