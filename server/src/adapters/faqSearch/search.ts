import type { ReplyRequest } from '../aiReplier.ts'
import { listFieldEntries, type SearchEntry } from './fieldEntries.ts'
import { extractTerms, getFaqTerms } from './terms.ts'
import { ASPECT_TERMS, VAGUE_TOPICS, type Term } from './vocabulary.ts'

// An FAQ whose subject is partly asked about scores between the first two.
const ANSWER_TEXT_SCORE = 0.01
const FIELD_SCORE = 1
const WHOLE_SUBJECT_SCORE = 2

/** Returns the entry that answers `question`, or undefined when none clearly does. */
type FindEntry = (question: string) => SearchEntry | undefined

/** Returns what an FAQ covers without saying so. */
function listImpliedTerms(subjectTerms: string[], answerTerms: readonly string[]): Term[] {
  const impliedTerms: Term[] = ['available']
  const namesSpecies = subjectTerms.includes('dog') || subjectTerms.includes('cat')
  if (subjectTerms.includes('pet') && !namesSpecies) impliedTerms.push('dog', 'cat')
  if (answerTerms.includes('time')) impliedTerms.push('open')
  if (answerTerms.includes('pay') || answerTerms.includes('cost')) impliedTerms.push('included')
  return impliedTerms
}

/** A property's own FAQ replaces a workspace-wide one on the same subject. */
function listFaqEntries(faqs: ReplyRequest['faqs']): SearchEntry[] {
  const parsedFaqs = faqs.map(({ id, propertyId, question, answer }) => ({
    id,
    propertyId,
    answer,
    subjectTerms: getFaqTerms(question).toSorted()
  }))
  const ownSubjects = new Set(
    parsedFaqs.filter(({ propertyId }) => propertyId).map(({ subjectTerms }) => subjectTerms.join())
  )
  return parsedFaqs
    .filter(({ propertyId, subjectTerms }) => propertyId || !ownSubjects.has(subjectTerms.join()))
    .map(({ id, subjectTerms, answer }) => {
      const answerTerms = getFaqTerms(answer)
      const detailTerms = [...answerTerms, ...listImpliedTerms(subjectTerms, answerTerms)]
      return { id, isFaq: true, subjectTerms, detailTerms, answer }
    })
}

function listTopics(terms: readonly string[]): string[] {
  return terms.filter((term) => !ASPECT_TERMS.has(term))
}

/** Scores an entry that contains every one of `terms`. Zero rejects it. */
function scoreEntry({ isFaq, subjectTerms }: SearchEntry, terms: readonly string[]): number {
  const isAsked = (term: string): boolean => terms.includes(term)
  const isSpecific = (term: string): boolean => !VAGUE_TOPICS.has(term)
  if (!isFaq) return subjectTerms.every(isAsked) ? FIELD_SCORE : 0
  if (subjectTerms.length > 0 && subjectTerms.every(isAsked)) {
    return WHOLE_SUBJECT_SCORE + subjectTerms.length
  }
  const subjectTopics = listTopics(subjectTerms)
  if (subjectTopics.length > 0 && subjectTopics.every(isAsked)) return WHOLE_SUBJECT_SCORE

  const askedTopics = subjectTopics.filter(isAsked)
  if (askedTopics.some(isSpecific)) return askedTopics.length / subjectTopics.length
  // One word of an answer can be incidental: "a pass for school" says nothing about schools.
  const topics = listTopics(terms).filter((term) => term !== 'available')
  return topics.length >= 2 ? ANSWER_TEXT_SCORE : 0
}

/** Requiring every term makes an unknown word, such as "broken" or "password", mean unsure. */
function hasEveryTerm(
  { subjectTerms, detailTerms }: SearchEntry,
  terms: readonly string[]
): boolean {
  return terms.every((term) => subjectTerms.includes(term) || detailTerms.includes(term))
}

export function createEntryFinder(request: ReplyRequest): FindEntry {
  const entries = [...listFaqEntries(request.faqs), ...listFieldEntries(request)]

  return (question) => {
    const terms = extractTerms(question)
    const [best, ...others] = entries
      .filter((entry) => hasEveryTerm(entry, terms))
      .map((entry) => ({ entry, score: scoreEntry(entry, terms) }))
      .filter(({ score }) => score > 0)
      .sort((first, second) => second.score - first.score)
    const isAmbiguous = others.some(
      ({ entry, score }) => score === best?.score && entry.id !== best.entry.id
    )
    return isAmbiguous ? undefined : best?.entry
  }
}
