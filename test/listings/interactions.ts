import { act, fireEvent, screen } from '@testing-library/react-native'

/** Presses the last matching control, which is the one in a sheet when a sheet is open. */
export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  const controls = await screen.findAllByRole(role, { name })
  await act(async () => void fireEvent.press(controls[controls.length - 1]!))
}
