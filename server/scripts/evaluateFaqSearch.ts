import { readFileSync } from 'node:fs'

import type { ReplyRequest } from '../src/adapters/aiReplier.ts'
import { findAnswers } from '../src/adapters/faqSearch/replier.ts'
import { formatRatio, getRequestedSplit, readLabelledItems } from './labelledSets.ts'

const listings: Record<string, Pick<ReplyRequest, 'property' | 'faqs'>> = JSON.parse(
  readFileSync(new URL('labelled/faqListings.json', import.meta.url), 'utf8')
)

const split = getRequestedSplit()
// A label is `<listing>/<entry id>`. `|` separates entries that are equally right.
const results = readLabelledItems('faqQuestions.tsv', split).map(({ label, text }) => {
  const [listingName = '', expected = ''] = label.split('/')
  const listing = listings[listingName]
  if (!listing) throw new Error(`Label "${label}" names no listing in faqListings.json`)
  const entries = findAnswers({
    ...listing,
    question: text,
    history: [],
    language: 'en',
    today: '2027-01-11',
    participantNames: []
  })
  const prediction = entries.map(({ id }) => id).join('+') || 'unsure'
  return { text, expected, prediction, isCorrect: expected.split('|').includes(prediction) }
})
const answers = results.filter(({ prediction }) => prediction !== 'unsure')
const correctCount = answers.filter(({ isCorrect }) => isCorrect).length
const answerableCount = results.filter(({ expected }) => expected !== 'unsure').length

console.log(`FAQ search, ${split} split, ${results.length} model-labelled questions`)
console.log(
  `Answerable questions answered correctly: ${formatRatio(correctCount, answerableCount)}`
)
console.log(
  `Wrong answers among answers given: ${formatRatio(answers.length - correctCount, answers.length)}`
)
if (split === 'tuning') console.table(results.filter(({ isCorrect }) => !isCorrect))
