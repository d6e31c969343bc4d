import { expect, test } from 'vitest'

import { createListingChat, createMessage } from '../support/chat.ts'
import { startTestServer } from '../support/testServer.ts'

// Scales the limit of 30 questions down to 3.
const server = await startTestServer({ environment: { RATE_LIMIT_MULTIPLIER: '0.1' } })

test('a question past the rate limit gets no reply and flags the thread', async () => {
  const { renter, landlord, conversationId } = await createListingChat(server, { aiEnabled: true })

  for (let index = 0; index < 4; index++) {
    await createMessage(server, renter, conversationId, 'How much is the deposit?')
    await server.drainOutbox()
  }

  const { body } = await landlord.api.get(`/conversations/${conversationId}`)
  expect(body).toMatchObject({ lastSequence: 7, flag: { reason: 'assistant_failed' } })
})
