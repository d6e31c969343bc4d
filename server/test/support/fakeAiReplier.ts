import type { AiReplier, ReplyRequest } from '../../src/adapters/aiReplier.ts'
import { faqSearchReplier } from '../../src/adapters/faqSearch/replier.ts'

export type FakeAiReplier = AiReplier & {
  /** Every request since the last `reset`. */
  requests: ReplyRequest[]
  setImplementation: (createReply: AiReplier['createReply']) => void
  /** Makes later requests never settle. */
  simulateTimeout: () => void
  reset: () => void
}

/** Answers with the built-in FAQ search until a test replaces its implementation. */
export function createFakeAiReplier(): FakeAiReplier {
  let implementation = faqSearchReplier.createReply
  const fake: FakeAiReplier = {
    requests: [],
    createReply(request, signal) {
      fake.requests.push(request)
      return implementation(request, signal)
    },
    setImplementation(createReply) {
      implementation = createReply
    },
    simulateTimeout: () => fake.setImplementation(() => new Promise(() => {})),
    reset() {
      fake.requests = []
      implementation = faqSearchReplier.createReply
    }
  }
  return fake
}
