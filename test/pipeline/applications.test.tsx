import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { ApplicationScreen } from '@/app/pipeline/ApplicationScreen'
import { ApplicationsScreen } from '@/app/pipeline/ApplicationsScreen'
import { ApplyScreen } from '@/app/pipeline/ApplyScreen'
import { MyInquiriesSection } from '@/components/pipeline/MyInquiriesSection'
import type { Schema } from '@/lib/api/types'

import { createPage, getRequestBodies, mockApi } from '../support/mockApi'
import { renderScreen } from '../support/renderScreen'
import { application, listing, slot } from './fixtures'

const APPLY_URL = '/properties/property-1/applications'

function renderApply(existingApplications: object[] = []) {
  mockApi.onGet('/properties/property-1').reply(200, listing)
  mockApi.onGet('/me/applications').reply(200, createPage(existingApplications))
  return renderScreen(ApplyScreen, { params: { propertyId: 'property-1' } })
}

async function submitWithDate() {
  fireEvent.press(await screen.findByRole('button', { name: /^Move-in date/ }))
  act(() => screen.getByTestId('date-picker').props.onChange('2099-02-01'))
  fireEvent.press(screen.getByRole('button', { name: 'Send application' }))
}

async function renderApplication(overrides: Partial<Schema<'Application'>> = {}) {
  mockApi.onGet('/applications/inquiry-1').reply(200, { ...application, ...overrides })
  const rendered = await renderScreen(ApplicationScreen, { params: { inquiryId: 'inquiry-1' } })
  await screen.findByText('Progress')
  return rendered
}

test('Apply sends the answers', async () => {
  await renderApply()
  fireEvent.press(await screen.findByRole('button', { name: 'Increase Months' }))

  await submitWithDate()

  await waitFor(() =>
    expect(getRequestBodies('post', APPLY_URL)).toEqual([
      { moveInDate: '2099-02-01', months: 7, occupants: 1, message: '' }
    ])
  )
})

test('a refused move-in date is explained under its field', async () => {
  const code = 'date_in_past'
  mockApi.onPost(APPLY_URL).reply(400, { code, fieldCodes: { moveInDate: code } })
  await renderApply()

  await submitWithDate()

  expect(await screen.findByText('Choose today or a later date')).toBeOnTheScreen()
})

test('an ID rejected since the form opened leads to ID verification', async () => {
  mockApi.onPost(APPLY_URL).reply(403, { code: 'id_verification_required' })
  const { onNavigate } = await renderApply()

  await submitWithDate()

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith(expect.objectContaining({ name: 'IdVerification' }))
  )
})

test('a renter who has applied is not shown a blank form', async () => {
  await renderApply([application])

  expect(await screen.findByText("You've already applied")).toBeOnTheScreen()
})

test('an unsigned lease is offered for review', async () => {
  await renderApplication({ stage: 'approved', lease: { id: 'lease-1', isSigned: false } })

  expect(screen.getByRole('button', { name: 'Review lease' })).toBeOnTheScreen()
})

test('a declined application leads back to Explore', async () => {
  const { onNavigate } = await renderApplication({ stage: 'declined' })

  fireEvent.press(screen.getByRole('button', { name: 'Keep looking' }))

  expect(onNavigate.mock.lastCall).toMatchObject([{ name: 'Tabs', params: { screen: 'Explore' } }])
})

test('Withdraw is not offered once the lease is signed', async () => {
  await renderApplication({ stage: 'lease_signed' })

  expect(screen.queryByRole('button', { name: 'Withdraw' })).toBeNull()
})

test('the list of past applications tells a withdrawal from a decline', async () => {
  const withdrawn = { ...application, stage: 'declined', isWithdrawn: true }
  mockApi.onGet('/me/applications').reply(200, createPage([withdrawn]))

  await renderScreen(ApplicationsScreen, { params: { isOpen: false } })

  expect(await screen.findByText('Withdrawn')).toBeOnTheScreen()
})

test('My Rentals links to past applications when none is open', async () => {
  mockApi
    .onGet('/me/applications')
    .reply(({ params }) => [200, createPage(params.isOpen ? [] : [application])])

  await renderScreen(MyInquiriesSection)

  expect(await screen.findByText('Past applications')).toBeOnTheScreen()
})

test.each([
  ['applied', /^Viewing Jan 16.* 1:30 PM$/],
  ['lease_signed', /^Moves in /]
])('with a viewing ahead, a card at %s shows %s', async (stage, expectedText) => {
  const card = { ...application, stage, viewingAt: slot.startsAt }
  mockApi.onGet('/me/applications').reply(200, createPage([card]))

  await renderScreen(ApplicationsScreen, { params: { isOpen: true } })

  expect(await screen.findByText(expectedText)).toBeOnTheScreen()
})
