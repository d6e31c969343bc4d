import { AccessibilityInfo } from 'react-native'

import { act, render, screen } from '@testing-library/react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import Toast from 'react-native-toast-message'

import { ToastHost } from '@/components/common/ToastHost'
import { showErrorToast } from '@/lib/feedback'

beforeEach(() => jest.useFakeTimers())

test('a toast is announced to screen readers', () => {
  render(<ToastHost />)

  act(() => showErrorToast('Slot full'))

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Slot full')
})

test('a toast sits above the open keyboard', () => {
  useKeyboardState.mockImplementation((select) => select({ isVisible: true, height: 300 }))

  render(<ToastHost />)

  expect(screen.UNSAFE_getByType(Toast).props.bottomOffset).toBeGreaterThan(300)
})
