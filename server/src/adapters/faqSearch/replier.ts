import type { AiReplier, ReplyRequest } from '../aiReplier.ts'
import type { SearchEntry } from './fieldEntries.ts'
import { createEntryFinder } from './search.ts'
import { extractTerms } from './terms.ts'

const MAX_QUESTION_COUNT = 3
const MAX_MESSAGE_LENGTH = 500

/** Returns the entries that answer the message, or none unless each of its questions has one. */
export function findAnswers(request: ReplyRequest): SearchEntry[] {
  if (request.question.length > MAX_MESSAGE_LENGTH) return []
  const findEntry = createEntryFinder(request)
  const wholeMessageEntry = findEntry(request.question)
  if (wholeMessageEntry) return [wholeMessageEntry]

  const questions = request.question.split(/[?\n]/).filter((text) => extractTerms(text).length > 0)
  const entries = questions.flatMap((question) => findEntry(question) ?? [])
  if (entries.length < questions.length || entries.length > MAX_QUESTION_COUNT) return []
  return [...new Set(entries)]
}

/** Answers with an FAQ's own text or from the listing's fields. Needs no model or network. */
export const faqSearchReplier: AiReplier = {
  async createReply(request) {
    const entries = findAnswers(request)
    if (entries.length === 0) return { kind: 'unsure' }
    return {
      kind: 'answer',
      body: entries.map(({ answer }) => answer).join('\n\n'),
      faqIds: entries.filter(({ isFaq }) => isFaq).map(({ id }) => id)
    }
  }
}
