import { AppState } from 'react-native'

import { getLocales } from 'expo-localization'

import { i18n } from '@/lib/i18n'

jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ languageCode: 'en' }]) }))

test("returning to the app applies the phone's new language", () => {
  getLocales.mockReturnValue([{ languageCode: 'fil' }])

  for (const [, listener] of AppState.addEventListener.mock.calls) listener('active')

  expect(i18n.language).toBe('fil')
})
