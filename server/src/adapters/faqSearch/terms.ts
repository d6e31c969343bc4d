import MiniSearch from 'minisearch'

import { foldText } from '../../rules/textNormalization.ts'
import { EQUIPMENT_TOPICS, PARTICLES, TERMS_BY_PHRASE } from './vocabulary.ts'

const MAX_PHRASE_WORD_COUNT = 3
// Shorter words have too many real neighbours: "rent" and "tent", "cook" and "book".
const MIN_CORRECTED_WORD_LENGTH = 5
const MAX_CACHED_TEXT_COUNT = 5000
const FILIPINO_PREFIX = /^(?:makapag|magpa|mag|nag|pag|naka|pang)(?=\w{4})/

const knownWords = new Set([...TERMS_BY_PHRASE.keys()].flatMap((phrase) => phrase.split(' ')))
const spellingIndex = new MiniSearch({ fields: ['id'] })
spellingIndex.addAll(
  [...knownWords].filter((word) => word.length >= 6).map((word) => ({ id: word }))
)

// Every question re-reads the listing's FAQs, and parsing them dominates the cost of an answer.
const termsByText = new Map<string, readonly string[]>()

function removePlural(word: string): string {
  return word.length > 3 ? word.replace(/(?<![su])s$/, '') : word
}

function sortLetters(word: string): string {
  return [...word].sort().join('')
}

/** Returns the known word that is one edit or one transposition away from `word`. */
function correctSpelling(word: string): string | undefined {
  if (word.length < MIN_CORRECTED_WORD_LENGTH) return undefined
  const findCandidates = (fuzzy: number): string[] =>
    spellingIndex.search(word, { fuzzy }).map(({ id }) => id)
  const transpositions = findCandidates(2).filter(
    (known) => sortLetters(known) === sortLetters(word)
  )
  // A different first letter usually means a different word: "marking" is not "parking".
  return [...findCandidates(1), ...transpositions].find((known) => known[0] === word[0])
}

function normalizeWord(word: string): string {
  const singular = removePlural(word)
  const knownForm = [word, singular, word.replace(FILIPINO_PREFIX, '')].find((form) =>
    knownWords.has(form)
  )
  return knownForm ?? correctSpelling(word) ?? correctSpelling(singular) ?? singular
}

function splitWords(text: string): string[] {
  const markedText = foldText(text)
    .replace(/₱|\bp(?=\d)/g, ' pesos ')
    .replace(/\b\d{1,2}(?::\d\d)? ?[ap]m\b/g, ' time ')
  return (markedText.match(/[\p{L}\p{N}]+/gu) ?? []).filter((word) => !PARTICLES.has(word))
}

/** Returns the distinct search terms of `text`. A word outside the vocabulary is its own term. */
export function extractTerms(text: string): string[] {
  const words = splitWords(text).map(normalizeWord)
  const terms: string[] = []
  while (words.length > 0) {
    let wordCount = MAX_PHRASE_WORD_COUNT
    while (wordCount > 1 && !TERMS_BY_PHRASE.has(words.slice(0, wordCount).join(' '))) wordCount--
    const phrase = words.splice(0, wordCount).join(' ')
    terms.push(...(TERMS_BY_PHRASE.get(phrase) ?? [phrase]))
  }
  const isAboutEquipment = terms.some((term) => EQUIPMENT_TOPICS.has(term))
  const bringTerms = isAboutEquipment ? ['appliance'] : []
  return [...new Set(terms.flatMap((term) => (term === 'bring' ? bringTerms : term)))]
}

/** Like `extractTerms`, and remembers the result. For FAQ text, which is read many times. */
export function getFaqTerms(text: string): readonly string[] {
  const terms = termsByText.get(text) ?? extractTerms(text)
  if (termsByText.size >= MAX_CACHED_TEXT_COUNT) termsByText.clear()
  termsByText.set(text, terms)
  return terms
}
