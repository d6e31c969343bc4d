import { createId } from '../../src/database/ids.ts'
import type { User } from '../../src/modules/accounts/schemas.ts'
import { sendMessage } from '../../src/modules/chat/messages.ts'
import { createPost, listAttachableProperties } from '../../src/modules/communities/posts.ts'
import type { CommunityBody } from '../../src/modules/communities/schemas.ts'
import { createCommunity, setMembership } from '../../src/modules/communities/service.ts'
import { saveProfile } from '../../src/modules/roommates/profiles.ts'
import { sendRequest } from '../../src/modules/roommates/requests.ts'
import type { LifestyleAnswers } from '../../src/modules/roommates/schemas.ts'
import { createReport } from '../../src/modules/safety/reports.ts'
import { HOUR_MS } from '../../src/rules/calendar.ts'
import { toSessionUser, type SeedContext } from './seedContext.ts'

const MANILA = '1380600000'
const QUEZON_CITY = '1381300000'
const MAKATI = '1380300000'
const CEBU_CITY = '0730600000'

const BASE_ANSWERS: LifestyleAnswers = {
  sleep: 'early',
  cleanliness: 5,
  smoking: false,
  pets: false,
  guests: 'sometimes',
  budgetMin: 4000,
  budgetMax: 6000,
  cityCode: MANILA,
  isVisible: true,
  bio: 'Third-year nursing student. I cook a lot and always have extra.',
  gender: 'female',
  isSameGenderOnly: false
}

// In the order of the sample renters.
const RENTER_ANSWERS: Partial<LifestyleAnswers>[] = [
  { bio: 'Reviewing for the CPA boards until October. Quiet on weekdays, home on weekends.' },
  { sleep: 'late', budgetMin: 3500, budgetMax: 5000, bio: 'Architecture student. Plates at 2 AM.' },
  { cleanliness: 4, pets: true, budgetMin: 5000, budgetMax: 8000, bio: 'Comes with one calm cat.' },
  { gender: 'male', cleanliness: 3, smoking: true, bio: 'Junior engineer. I only smoke outside.' },
  { cleanliness: 4, guests: 'rare', bio: 'Med tech intern, mostly on hospital duty.' },
  { sleep: 'late', cleanliness: 4, bio: 'Night shift in a call center. Tulog sa umaga!' },
  { budgetMin: 7000, budgetMax: 10_000, bio: 'Looking to split a condo near Taft.' },
  { gender: 'male', cleanliness: 3, guests: 'often', bio: 'Law student and board game host.' },
  { guests: 'rare', pets: true, bio: 'New in Manila, from Iloilo.' },
  { gender: 'male', sleep: 'late', cleanliness: 3, bio: '' }
]

const UNIVERSITY_BELT: CommunityBody = {
  name: 'University Belt',
  kind: 'school',
  cityCode: MANILA,
  description: 'For students of UST, FEU, UE and the campuses around España.'
}

const OTHER_COMMUNITIES: CommunityBody[] = [
  { name: 'Taft Avenue', kind: 'school', cityCode: MANILA, description: 'DLSU, Benilde and UPM.' },
  { name: 'UP Diliman', kind: 'school', cityCode: QUEZON_CITY, description: 'Campus and KNL.' },
  { name: 'Katipunan', kind: 'area', cityCode: QUEZON_CITY, description: 'Near Ateneo and LRT-2.' },
  { name: 'Makati CBD', kind: 'area', cityCode: MAKATI, description: 'Walk to work in Ayala.' },
  { name: 'Cebu IT Park', kind: 'area', cityCode: CEBU_CITY, description: 'Lahug and Apas.' }
]

function getRenter({ renters }: SeedContext, index: number): User {
  const renter = renters[index]
  if (!renter) throw new Error(`No sample renter has index ${index}`)
  return renter
}

async function seedRoommates(seed: SeedContext): Promise<void> {
  const { context, logins } = seed
  await saveProfile(context, logins.renter.id, BASE_ANSWERS)
  for (const [index, answers] of RENTER_ANSWERS.entries()) {
    await saveProfile(context, getRenter(seed, index).id, { ...BASE_ANSWERS, ...answers })
  }

  await sendRequest(context, toSessionUser(logins.renter), getRenter(seed, 1).id)
  for (const index of [4, 5, 6]) {
    await sendRequest(context, toSessionUser(getRenter(seed, index)), logins.renter.id)
  }
  const { connection, userId } = await sendRequest(
    context,
    toSessionUser(logins.renter),
    getRenter(seed, 4).id
  )
  if (!connection.conversationId) throw new Error('Crossing requests opened no conversation')
  await sendMessage(context, userId, {
    conversationId: connection.conversationId,
    clientMessageId: createId(),
    body: 'Hi Bea! I found a room for two near Lacson. Want to view it together?'
  })
}

async function seedCommunities(seed: SeedContext): Promise<void> {
  const { context, logins, renters } = seed
  for (const [index, body] of OTHER_COMMUNITIES.entries()) {
    const { id } = await createCommunity(context, logins.moderator.id, body)
    for (const member of renters.slice(index * 2)) await setMembership(context, member.id, id, true)
  }
  const { id } = await createCommunity(context, logins.moderator.id, UNIVERSITY_BELT)
  for (const member of [logins.renter, logins.landlord, ...renters]) {
    await setMembership(context, member.id, id, true)
  }

  function publishPost(author: User, hoursAgo: number, body: string, propertyId?: string) {
    const createdAt = new Date(context.clock.now().getTime() - hoursAgo * HOUR_MS)
    const pastContext = { ...context, clock: { now: () => createdAt } }
    return createPost(pastContext, author.id, id, { body, propertyId })
  }

  const properties = await listAttachableProperties(context, logins.landlord.id, { limit: 50 })
  const scamPost = await publishPost(
    getRenter(seed, 11),
    30,
    'Condo in España for only ₱2,000! Send ₱500 by GCash to reserve before viewing.'
  )
  await publishPost(getRenter(seed, 2), 20, 'Any cat-friendly dorms within a walk of UST?')
  await publishPost(
    getRenter(seed, 0),
    0,
    'Which streets near España stay dry in the rainy season? Looking for June.'
  )
  await publishPost(
    logins.landlord,
    0,
    "Three lower bunks open for the second semester. Five minutes' walk to the Dapitan gate.",
    properties.items.find(({ title }) => title.includes('UST'))?.id
  )
  await createReport(context, getRenter(seed, 0).id, {
    subjectType: 'post',
    subjectId: scamPost.id,
    reason: 'scam',
    details: 'Asks for a reservation fee and refuses to show the unit.'
  })
}

export async function seedSocial(seed: SeedContext): Promise<void> {
  await seedRoommates(seed)
  await seedCommunities(seed)
}
