import type { Context } from '../../src/context.ts'
import type { User } from '../../src/modules/accounts/schemas.ts'
import { submitApplication } from '../../src/modules/inquiries/applications.ts'
import { openInquiry } from '../../src/modules/inquiries/service.ts'
import { assignInquiry, moveInquiry, saveNotes } from '../../src/modules/inquiries/staffActions.ts'
import { getPropertyRecord } from '../../src/modules/properties/access.ts'
import { bookSlot } from '../../src/modules/viewings/bookings.ts'
import { createSlots } from '../../src/modules/viewings/slots.ts'
import { addDays, MINUTE_MS, toInstant, toManilaDate } from '../../src/rules/calendar.ts'
import { isStageBefore, STAGES, type Stage } from '../../src/rules/pipeline.ts'
import type { SeedContext } from './seedContext.ts'

type SampleInquiry = { renter: User | undefined; stage: Stage; assignee?: User }
type SampleListing = { id: string; slotId: string }

const WEEKLY_SLOTS = [
  { dayOffset: 2, time: '17:30', capacity: 4 },
  { dayOffset: 3, time: '10:00', capacity: 2 },
  { dayOffset: 5, time: '10:00', capacity: 1 },
  { dayOffset: 5, time: '13:30', capacity: 2 },
  { dayOffset: 5, time: '16:00', capacity: 3 }
]

const MESSAGES = [
  "Hi po! I'm a third-year nursing student. I'm quiet, tidy and mostly out on duty.",
  'I start a new job nearby next month. I can show my contract and pay the deposit right away.',
  'Reviewing for the board exam po, so I need a quiet place. Non-smoker, no pets.'
]

async function seedSlots(context: Context, manager: User): Promise<SampleListing[]> {
  const properties = await context.db.selectAll<{ id: string }>(
    "SELECT id FROM properties WHERE workspace_id = ? AND status = 'published' ORDER BY id",
    [manager.workspaces[0]?.id ?? null]
  )
  const today = toManilaDate(context.clock.now())
  const listings: SampleListing[] = []
  for (const [listingIndex, { id }] of properties.entries()) {
    for (const [index, { dayOffset, time, capacity }] of WEEKLY_SLOTS.entries()) {
      const startsAt = toInstant(addDays(today, dayOffset), time)
      const slot = await createSlots(context, manager.id, id, { startsAt, capacity, weekCount: 3 })
      if (index === listingIndex % 2) listings.push({ id, slotId: slot.id })
    }
  }
  return listings
}

/** Takes the inquiry through the same steps that the renter and the staff would. */
async function seedInquiry(
  context: Context,
  manager: User,
  listing: SampleListing,
  { renter, stage, assignee }: SampleInquiry,
  index: number
): Promise<void> {
  if (!renter) return
  const now = context.clock.now()
  // During office hours on an earlier day, and at another time for each sample.
  const getPastContext = (dayCount: number, time: string): Context => {
    const instant = toInstant(addDays(toManilaDate(now), -dayCount), time)
    return {
      ...context,
      clock: { now: () => new Date(instant.getTime() - index * 17 * MINUTE_MS) }
    }
  }
  const property = await getPropertyRecord(context, listing.id)
  const { id } = await openInquiry(getPastContext(3, '19:40'), property, renter.id, 'inquiry')
  if (assignee) await assignInquiry(getPastContext(2, '11:30'), manager.id, id, assignee.id)
  if (stage === 'viewing') await bookSlot(getPastContext(1, '15:10'), renter.id, listing.slotId)
  if (isStageBefore(stage, 'applied')) return

  await submitApplication(getPastContext(2, '20:25'), renter.id, listing.id, {
    moveInDate: addDays(toManilaDate(now), 14 + index * 3),
    months: index % 2 === 0 ? 12 : 6,
    occupants: 1,
    message: MESSAGES[index % MESSAGES.length] ?? ''
  })
  const staffStages =
    stage === 'declined'
      ? [stage]
      : STAGES.slice(STAGES.indexOf('screened'), STAGES.indexOf(stage) + 1)
  for (const [moveIndex, toStage] of staffStages.entries()) {
    await moveInquiry(getPastContext(1, `${12 + moveIndex * 4}:05`), manager.id, id, {
      stage: toStage
    })
  }
  if (staffStages.includes('screened')) {
    const notes =
      'Called her previous landlord: always paid on time. Can pay the deposit this week.'
    await saveNotes(context, manager.id, id, { notes })
  }
}

async function seedBoard(context: Context, manager: User, samples: SampleInquiry[]): Promise<void> {
  const listings = await seedSlots(context, manager)
  for (const [index, sample] of samples.entries()) {
    const listing = listings[index % listings.length]
    if (listing) await seedInquiry(context, manager, listing, sample, index)
  }
}

export async function seedInquiries({ context, logins, renters }: SeedContext): Promise<void> {
  const { landlord, admin, agent, renter } = logins
  const [ana, joy, mika, paolo, lia, kim, nina, carlo, jasmine, enzo, trisha, marco] = renters

  await seedBoard(context, landlord, [
    { renter: ana, stage: 'viewing' },
    { renter: enzo, stage: 'inquiry' },
    { renter: trisha, stage: 'inquiry' },
    { renter: marco, stage: 'viewing' },
    { renter: kim, stage: 'applied' },
    { renter: jasmine, stage: 'applied' },
    { renter: mika, stage: 'screened' },
    { renter: nina, stage: 'approved' },
    { renter: carlo, stage: 'declined' }
  ])
  await seedBoard(context, admin, [
    { renter, stage: 'viewing', assignee: agent },
    { renter: enzo, stage: 'inquiry' },
    { renter: marco, stage: 'inquiry', assignee: agent },
    { renter: trisha, stage: 'viewing', assignee: agent },
    { renter: ana, stage: 'applied', assignee: agent },
    { renter: jasmine, stage: 'applied', assignee: admin },
    { renter: paolo, stage: 'applied' },
    { renter: lia, stage: 'screened', assignee: agent },
    { renter: joy, stage: 'approved', assignee: admin }
  ])
}
