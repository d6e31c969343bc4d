import type { Language } from '@/server/src/rules/accounts'

import { createPersistedStore } from './persistence'

export type LanguageSetting = Language | 'system'

export const useLanguageStore = createPersistedStore<{ setting: LanguageSetting }>('language', {
  setting: 'system'
})
