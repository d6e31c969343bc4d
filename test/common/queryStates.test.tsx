import { FlashList } from '@shopify/flash-list'
import { act, fireEvent, screen } from '@testing-library/react-native'

import { AppText } from '@/components/common/AppText'
import { QueryList } from '@/components/common/QueryList'
import { useApiList, useApiQuery } from '@/hooks/common/useApiQuery'
import { invalidateQueries } from '@/lib/api/queryClient'

import { createPage, mockApi } from '../support/mockApi'
import { renderScreen } from '../support/renderScreen'

function ListScreen() {
  const users = useApiList('/me/blocks', {})
  const profile = useApiQuery('/me', {})
  return (
    <>
      <AppText>{profile.data?.name}</AppText>
      {users.isRefetching && <AppText>Refetching</AppText>}
      <QueryList
        query={users}
        getKey={({ id }) => id}
        renderItem={({ name }) => <AppText>{name}</AppText>}
        empty={{ icon: 'people', title: 'Nobody', message: '' }}
      />
    </>
  )
}

test("Retry also reloads the screen's other failed queries", async () => {
  mockApi.onGet('/me').replyOnce(503).onGet('/me').reply(200, { name: 'Bea' })
  mockApi.onGet('/me/blocks').replyOnce(503).onGet('/me/blocks').reply(200, createPage([]))
  await renderScreen(ListScreen)

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }))

  expect(await screen.findByText('Bea')).toBeOnTheScreen()
})

test('reaching the end of a list does not cancel its refetch', async () => {
  // The rows fill more than the list's height, so that only the test reaches its end.
  const createFirstPage = (name: string) => ({
    items: Array.from({ length: 60 }, (_, index) => ({ id: `${index}`, name: `${name} ${index}` })),
    nextCursor: 'next'
  })
  let finishRefetch
  mockApi.onGet('/me/blocks').replyOnce(200, createFirstPage('Old'))
  mockApi.onGet('/me/blocks').replyOnce(() => new Promise((resolve) => (finishRefetch = resolve)))
  mockApi.onGet('/me/blocks').reply(200, createPage([]))
  await renderScreen(ListScreen)
  await screen.findByText('Old 0')
  void invalidateQueries(['/me/blocks'])
  await screen.findByText('Refetching')

  await act(async () => void screen.UNSAFE_getByType(FlashList).props.onEndReached())
  finishRefetch([200, createFirstPage('New')])

  expect(await screen.findByText('New 0')).toBeOnTheScreen()
})
