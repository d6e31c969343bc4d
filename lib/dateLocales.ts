import type { Locale } from 'date-fns'
import { enUS } from 'date-fns/locale/en-US'

import type { Language } from '@/server/src/rules/accounts'

const MONTH_NAMES =
  'Enero Pebrero Marso Abril Mayo Hunyo Hulyo Agosto Setyembre Oktubre Nobyembre Disyembre'.split(
    ' '
  )
const DAY_NAMES = 'Linggo Lunes Martes Miyerkules Huwebes Biyernes Sabado'.split(' ')

function getName(names: string[], index: number, width?: string): string {
  return (names[index] ?? '').slice(0, width === 'wide' ? undefined : 3)
}

// date-fns ships no Filipino locale.
const filipino: Locale = {
  ...enUS,
  code: 'fil',
  localize: {
    ...enUS.localize,
    month: (index, options) => getName(MONTH_NAMES, index, options?.width),
    day: (index, options) => getName(DAY_NAMES, index, options?.width)
  }
}

export const DATE_LOCALES: Record<Language, Locale> = { en: enUS, fil: filipino }
