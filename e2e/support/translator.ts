import { readdir, readFile } from 'node:fs/promises'

import { createInstance } from 'i18next'

export type Translate = (key: string, values?: Record<string, unknown>) => string

export async function createTranslator(language: string): Promise<Translate> {
  const directory = new URL(`../../locales/${language}/`, import.meta.url)
  const i18n = createInstance()
  await i18n.init({ lng: language, defaultNS: 'common', interpolation: { escapeValue: false } })
  for (const fileName of await readdir(directory)) {
    const strings = JSON.parse(await readFile(new URL(fileName, directory), 'utf8'))
    i18n.addResourceBundle(language, fileName.replace('.json', ''), strings)
  }
  return (key, values) => i18n.t(key, { ...values })
}
