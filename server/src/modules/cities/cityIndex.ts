import MiniSearch from 'minisearch'

import type { CityRow } from './queries.ts'

export type CityIndex = { search: (text: string) => CityRow[] }

const ABBREVIATIONS = new Map([
  ['sta', 'santa'],
  ['sto', 'santo'],
  ['gen', 'general'],
  ['pres', 'president']
])

/** Nicknames and districts that people type instead of the city's name. */
const ALIASES_BY_CODE: Record<string, string> = {
  1380600000: 'Maynila Sampaloc Malate Ermita Tondo Binondo Quiapo Intramuros',
  1381300000: 'QC Kyusi Cubao Diliman Katipunan Novaliches',
  1381500000: 'BGC',
  1381200000: 'Ortigas',
  1380800000: 'Alabang',
  1030500000: 'CDO',
  1230800000: 'GenSan'
}

/** Shown before anything is typed: Manila, Quezon City, Makati, Taguig, Pasig, Cebu, Davao, Baguio. */
const SUGGESTED_CODES = [
  '1380600000',
  '1381300000',
  '1380300000',
  '1381500000',
  '1381200000',
  '0730600000',
  '1130700000',
  '1430300000'
]

/** Splits `text` into lowercase words without accents, abbreviations or "City of". */
function splitWords(text: string): string[] {
  const words = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}|['’]|\b(city|municipality)( of)?\b/gu, '')
    .replace(/\bq\.\s?c\b/, 'qc')
    .match(/[\p{L}\p{N}]+/gu)
  return (words ?? []).map((word) => ABBREVIATIONS.get(word) ?? word)
}

function getSearchText(city: CityRow): string {
  const joinedName = splitWords(city.name).join('')
  return [city.name, joinedName, city.province, ALIASES_BY_CODE[city.code] ?? ''].join(' ')
}

/** Ranks by name match, then large cities first. A prefix of a large city beats an exact town. */
function getRank(city: CityRow, joinedQuery: string): number {
  const joinedName = splitWords(city.name).join('')
  const isPrefix = joinedName.startsWith(joinedQuery)
  const isExact = joinedName === joinedQuery
  return 4 * Number(isPrefix) + 2 * Number(city.isHighlyUrbanized) + Number(isExact)
}

/** Matches of equal rank keep the order of `cities`. */
export function createCityIndex(cities: CityRow[]): CityIndex {
  const citiesByCode = new Map(cities.map((city) => [city.code, city]))
  const index = new MiniSearch({
    fields: ['text'],
    tokenize: splitWords,
    searchOptions: { prefix: true, combineWith: 'AND' }
  })
  index.addAll(cities.map((city) => ({ id: city.code, text: getSearchText(city) })))

  return {
    search(text) {
      if (text === '') return SUGGESTED_CODES.flatMap((code) => citiesByCode.get(code) ?? [])
      const exactResults = index.search(text)
      const results = exactResults.length > 0 ? exactResults : index.search(text, { fuzzy: 0.2 })
      const joinedQuery = splitWords(text).join('')
      const matchingCodes = new Set(results.map(({ id }) => id))
      return cities
        .filter(({ code }) => matchingCodes.has(code))
        .map((city) => ({ city, rank: getRank(city, joinedQuery) }))
        .sort((first, second) => second.rank - first.rank)
        .map(({ city }) => city)
    }
  }
}
