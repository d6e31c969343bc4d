import type { Context } from '../../src/context.ts'
import { createId } from '../../src/database/ids.ts'
import { runInTransaction } from '../../src/database/transaction.ts'
import { requireFound } from '../../src/http/errors.ts'
import type { User } from '../../src/modules/accounts/schemas.ts'
import { lockThread } from '../../src/modules/chat/access.ts'
import { openPropertyConversation } from '../../src/modules/chat/conversations.ts'
import { appendMessage, markRead } from '../../src/modules/chat/messages.ts'
import { flagConversation } from '../../src/modules/chat/service.ts'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/rules/calendar.ts'
import type { SeedContext } from './seedContext.ts'

const UNSURE_REPLY = 'A staff member will reply'
const BEDSPACE = "Ladies' bedspace near UST"
const STUDIO = 'Studio across Ateneo Gate 3'

type Line = [author: 'renter' | 'staff' | 'assistant', body: string, sourceLabel?: string]
type SampleThread = {
  renter: User
  staff: User
  title: string
  ageMs: number
  lines: Line[]
}

function listSampleThreads({ logins, renters }: SeedContext): SampleThread[] {
  const { renter, landlord, admin } = logins
  const [ana = renter, , mika = renter, paolo = renter] = renters
  const trisha = renters[10] ?? renter
  return [
    {
      ...{ renter, staff: admin, title: STUDIO, ageMs: 7 * DAY_MS },
      lines: [
        ['renter', 'Good evening! Can I view the studio this week?'],
        ['staff', 'Hi Bea! Yes, pick any slot on the listing. Please bring a valid ID.'],
        ['renter', 'Salamat!']
      ]
    },
    {
      ...{ renter: paolo, staff: landlord, title: 'Sunny room off Taft', ageMs: 2 * DAY_MS },
      lines: [
        ['renter', 'Is water included?'],
        ['staff', 'Water is ₱150 a month po. Electricity is by submeter.']
      ]
    },
    {
      ...{ renter: trisha, staff: admin, title: STUDIO, ageMs: DAY_MS },
      lines: [
        ['renter', 'May parking po ba for a motorcycle?'],
        ['assistant', UNSURE_REPLY]
      ]
    },
    {
      ...{ renter: mika, staff: landlord, title: BEDSPACE, ageMs: 3 * HOUR_MS },
      lines: [
        ['renter', 'Hello po! Available pa po ba ang lower bunk?'],
        ['renter', 'Second semester po sana ako lilipat.']
      ]
    },
    {
      ...{ renter, staff: landlord, title: BEDSPACE, ageMs: HOUR_MS },
      lines: [
        ['renter', 'Tita Cora, mahina po ang Wi-Fi sa room namin since last night.'],
        ['staff', 'Sorry about that, Bea. I called the technician.'],
        ['staff', 'He will be there on Saturday at 1:30.']
      ]
    },
    {
      ...{ renter: ana, staff: landlord, title: BEDSPACE, ageMs: 20 * MINUTE_MS },
      lines: [
        ['renter', 'Hi po! May curfew po ba?'],
        [
          'assistant',
          'Yes, the gate closes at 10 PM. You can ask for a late pass for school or work.',
          'Is there a curfew?'
        ],
        ['renter', 'Can I bring my own mini fridge?'],
        ['assistant', UNSURE_REPLY]
      ]
    }
  ]
}

async function getListingId({ db }: Context, title: string): Promise<string> {
  const sql = 'SELECT id FROM properties WHERE title = ?'
  return requireFound(await db.selectOne<{ id: string }>(sql, [title])).id
}

/** Appends each line directly, so that the assistant does not answer the sample questions again. */
async function seedThread(context: Context, thread: SampleThread): Promise<void> {
  const propertyId = await getListingId(context, thread.title)
  const { id: conversationId } = await openPropertyConversation(
    context,
    thread.renter.id,
    propertyId
  )
  const startTime = context.clock.now().getTime() - thread.ageMs
  for (const [index, [author, body, sourceLabel = null]] of thread.lines.entries()) {
    const sender = author === 'assistant' ? null : thread[author]
    const { message } = await appendMessage(
      { ...context, clock: { now: () => new Date(startTime + index * MINUTE_MS) } },
      await lockThread(context, conversationId),
      {
        side: author === 'renter' ? 'first' : 'second',
        senderType: sender ? 'user' : 'assistant',
        senderId: sender?.id ?? null,
        senderName: sender?.name ?? null,
        clientMessageId: null,
        body,
        sourceLabel
      },
      createId()
    )
    if (sender) await markRead(context, sender.id, { conversationId, sequence: message.sequence })
    if (thread.lines[index + 1]?.[1] === UNSURE_REPLY) {
      await flagConversation(context, conversationId, { reason: 'unsure', messageId: message.id })
    }
  }
}

export async function seedChat(seed: SeedContext): Promise<void> {
  for (const thread of listSampleThreads(seed)) {
    await runInTransaction(seed.context, (transaction) => seedThread(transaction, thread))
  }
}
