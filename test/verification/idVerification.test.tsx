import { screen } from '@testing-library/react-native'
import { launchCameraAsync } from 'expo-image-picker'

import { IdQueueScreen } from '@/app/verification/IdQueueScreen'
import { IdReviewScreen } from '@/app/verification/IdReviewScreen'
import { IdVerificationScreen } from '@/app/verification/IdVerificationScreen'
import { useSessionStore } from '@/lib/stores/session'

import { createPickerResult } from '../listings/fakePicker'
import { press } from '../listings/interactions'
import { createPage, getRequestBodies, mockApi } from '../support/mockApi'
import { renderScreen } from '../support/renderScreen'
import { renter } from '../support/users'

jest.mock('expo-image-picker')
jest.mock('@/lib/images/prepare', () => ({ prepareImage: async (uri: string) => uri }))

async function takeBothPhotos(params?: object) {
  jest
    .mocked(launchCameraAsync)
    .mockResolvedValueOnce(createPickerResult('front.jpg'))
    .mockResolvedValueOnce(createPickerResult('selfie.jpg'))
  mockApi.onPost('/media').replyOnce(200, { url: 'front-url' })
  mockApi.onPost('/id-submissions').reply(200, {})
  const user = { ...renter, idStatus: 'none' as const }
  const rendered = await renderScreen(IdVerificationScreen, { user, params })
  await press('Take photo')
  await press('Take selfie')
  return rendered
}

async function sendPhotos() {
  mockApi.onPost('/media').replyOnce(200, { url: 'selfie-url' })
  await press('Send for review')
}

describe('submitting', () => {
  test('makes the signed-in user pending at once', async () => {
    await takeBothPhotos()

    await sendPhotos()

    expect(useSessionStore.getState().user?.idStatus).toBe('pending')
  })

  test('after a failed upload sends only the photo that failed', async () => {
    await takeBothPhotos()
    mockApi.onPost('/media').networkErrorOnce()
    await press('Send for review')

    await sendPhotos()

    expect(getRequestBodies('post', '/id-submissions')).toEqual([
      { frontUrl: 'front-url', selfieUrl: 'selfie-url' }
    ])
  })

  test('on the way to Apply continues to the application', async () => {
    const { onNavigate } = await takeBothPhotos({ applyToPropertyId: 'property-1' })

    await sendPhotos()

    expect(onNavigate).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'Apply', params: { propertyId: 'property-1' } })
    )
  })
})

test('leaving deletes both photos from the phone', async () => {
  const { device } = await takeBothPhotos()

  await press('Back')
  await press('Discard')

  expect(jest.mocked(device.files.deleteRetained).mock.calls).toEqual([
    ['front.jpg'],
    ['selfie.jpg']
  ])
})

test.each([
  ['pending', "We're checking your ID"],
  ['verified', 'Your ID is verified']
] as const)('a %s ID shows "%s"', async (idStatus, title) => {
  await renderScreen(IdVerificationScreen, { user: { ...renter, idStatus } })

  expect(screen.getByText(title)).toBeOnTheScreen()
})

describe('a rejected ID', () => {
  const user = { ...renter, idStatus: 'rejected' as const, idRejectReason: 'Too blurry' }
  beforeEach(() => renderScreen(IdVerificationScreen, { user }))

  test('shows the reason', () => {
    expect(screen.getByText('Too blurry')).toBeOnTheScreen()
  })

  test('can be submitted again', async () => {
    await press('Try again')

    expect(screen.getByText('Start with your ID')).toBeOnTheScreen()
  })
})

describe('moderation', () => {
  const submission = {
    id: 'submission-1',
    userName: 'Bea Santos',
    frontUrl: 'front-url',
    selfieUrl: 'selfie-url',
    createdAt: '2027-01-10T00:00:00.000Z'
  }

  test('the queue opens a submission for review', async () => {
    mockApi.onGet('/moderation/id-submissions').reply(200, createPage([submission]))
    const { onNavigate } = await renderScreen(IdQueueScreen)

    await press(/Bea Santos/)

    expect(onNavigate).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'IdReview', params: { submission } })
    )
  })

  test('a rejection sends the chosen reason', async () => {
    const url = '/moderation/id-submissions/submission-1/decision'
    const reason = 'The ID is too blurry to read.'
    mockApi.onPost(url).reply(200, {})
    await renderScreen(IdReviewScreen, { params: { submission } })
    await press('Reject')
    await press(reason)

    await press('Reject')

    expect(getRequestBodies('post', url)).toEqual([{ approved: false, reason }])
  })
})
