import { z } from 'zod'

import { createTextInput } from '../../http/fields.ts'
import { MAX_FAQ_ANSWER_LENGTH } from '../../rules/assistant.ts'
import type { AiReplier, AiReply, ReplyRequest } from '../aiReplier.ts'
import { createPrompt, modelOutputSchema } from './prompt.ts'
import { REDACTION_MARK } from './redaction.ts'

type ChatCompletionsOptions = { baseUrl: string; model: string; apiKey?: string }

// Self-hosted servers can answer 200 with truncated, refused or null content.
const choiceSchema = z.object({
  finish_reason: z.literal('stop'),
  message: z.object({ content: z.string(), refusal: z.literal('').nullish() })
})
const completionSchema = z.object({ choices: z.tuple([choiceSchema], z.unknown()) })
const answerSchema = createTextInput(MAX_FAQ_ANSWER_LENGTH).min(1)

function parseReply(responseText: string, { faqs }: ReplyRequest): AiReply {
  const [choice] = completionSchema.parse(JSON.parse(responseText)).choices
  const output = modelOutputSchema.parse(JSON.parse(choice.message.content))
  if (!output.isAnswered) return { kind: 'unsure' }

  const answer = answerSchema.parse(output.answer)
  const citedFaqs = [...new Set(output.faqNumbers)].map((faqNumber) => {
    const faq = faqs[faqNumber - 1]
    if (!faq) throw new Error(`faqNumbers contains ${faqNumber}, which is not in the prompt`)
    return faq
  })
  // The model never saw the redacted text, so the cited FAQs are sent as their owner wrote them.
  const body = answer.includes(REDACTION_MARK)
    ? citedFaqs.map((faq) => faq.answer).join('\n\n')
    : answer
  return body ? { kind: 'answer', body, faqIds: citedFaqs.map(({ id }) => id) } : { kind: 'unsure' }
}

export function createChatCompletionsReplier(options: ChatCompletionsOptions): AiReplier {
  const { baseUrl, model, apiKey } = options
  return {
    async createReply(request, signal) {
      const response = await fetch(`${baseUrl}/chat/completions`, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          ...(apiKey && { authorization: `Bearer ${apiKey}` })
        },
        body: JSON.stringify({ model, ...createPrompt(request) }),
        redirect: 'error',
        signal
      })
      const responseText = await response.text()
      if (!response.ok) throw new Error(`Chat completions returned status ${response.status}`)
      try {
        return parseReply(responseText, request)
      } catch {
        // A parser's message can quote the response, which must stay out of the logs.
        throw new Error('Chat completions returned a refusal, or truncated or malformed output')
      }
    }
  }
}
