import 'intl-pluralrules'

import { AppState } from 'react-native'

import { getLocales } from 'expo-localization'
import { createInstance } from 'i18next'
import { initReactI18next } from 'react-i18next'

import { useLanguageStore } from '@/lib/stores/language'
import { NAMESPACES, resources } from '@/locales/resources'
import type { Language } from '@/server/src/rules/accounts'

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common'
    resources: typeof resources.en
  }
}

export function getLanguage(): Language {
  const { setting } = useLanguageStore.getState()
  if (setting !== 'system') return setting
  const { languageCode } = getLocales()[0]
  return languageCode === 'fil' || languageCode === 'tl' ? 'fil' : 'en'
}

export const i18n = createInstance()

void i18n.use(initReactI18next).init({
  resources,
  lng: getLanguage(),
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native renders text as text.
  interpolation: { escapeValue: false }
})

function applyLanguage(): void {
  if (i18n.language !== getLanguage()) void i18n.changeLanguage(getLanguage())
}

useLanguageStore.subscribe(applyLanguage)
// Android keeps the app running when the phone's language changes.
AppState.addEventListener('change', applyLanguage)

/** Words a server or form error code from the `errors` section of whichever namespace has it. */
export function translateErrorCode(code: string): string {
  const defaultValue = i18n.t('errors.invalid')
  return i18n.t(`errors.${code}`, { ns: NAMESPACES, defaultValue })
}
