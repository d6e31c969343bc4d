import { useState } from 'react'
import { BackHandler, Text } from 'react-native'

import { act, fireEvent, screen } from '@testing-library/react-native'

import { Button } from '@/components/common/Button'
import { Sheet } from '@/components/common/Sheet'
import { SheetUnderlay } from '@/components/common/SheetUnderlay'
import { confirmAction, showErrorToast } from '@/lib/feedback'

import { renderScreen } from '../support/renderScreen'

function ScreenWithSheet() {
  const [isOpen, setIsOpen] = useState(true)
  const [renderCount, setRenderCount] = useState(1)
  return (
    <SheetUnderlay>
      <Text>Screen content</Text>
      {isOpen && (
        <Sheet title="Filters" onClose={() => setIsOpen(false)}>
          <Button label="Render again" onPress={() => setRenderCount(renderCount + 1)} />
        </Sheet>
      )}
    </SheetUnderlay>
  )
}

afterEach(jest.restoreAllMocks)

test('the back button closes the top sheet, even after the one below renders again', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener')
  await renderScreen(ScreenWithSheet)
  const renderButton = screen.getByRole('button', { name: 'Render again' })
  act(() => void confirmAction({ title: 'Discard?', message: '', confirmLabel: 'Discard' }))
  fireEvent.press(renderButton)

  const [, handleBackPress] = addListener.mock.lastCall
  act(() => void handleBackPress())

  expect(screen.queryByText('Discard?')).not.toBeOnTheScreen()
  expect(screen.getByText('Filters')).toBeOnTheScreen()
})

test('the screen reader escape gesture closes a sheet', async () => {
  await renderScreen(ScreenWithSheet)

  fireEvent(screen.getByLabelText('Filters'), 'accessibilityEscape')

  expect(screen.queryByText('Filters')).not.toBeOnTheScreen()
})

test('TalkBack skips the screen only while a sheet covers it', async () => {
  await renderScreen(ScreenWithSheet)
  const getHiddenViews = () =>
    screen
      .UNSAFE_getByType(SheetUnderlay)
      .findAllByProps({ importantForAccessibility: 'no-hide-descendants' })
  expect(getHiddenViews()).not.toHaveLength(0)

  fireEvent.press(screen.getByRole('button', { name: 'Close' }))

  expect(getHiddenViews()).toHaveLength(0)
})

test('opening a sheet hides an earlier toast', async () => {
  await renderScreen(() => null)
  act(() => showErrorToast('Slot full'))

  act(() => void confirmAction({ title: 'Discard?', message: '', confirmLabel: 'Discard' }))

  expect(screen.queryByText('Slot full')).not.toBeOnTheScreen()
})
