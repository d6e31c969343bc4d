import { createId } from '../../src/database/ids.ts'
import { createPost } from '../../src/modules/communities/posts.ts'
import type { Community, CommunityBody } from '../../src/modules/communities/schemas.ts'
import { createCommunity, setMembership } from '../../src/modules/communities/service.ts'
import { saveProfile } from '../../src/modules/roommates/profiles.ts'
import type { LifestyleAnswers } from '../../src/modules/roommates/schemas.ts'
import type { LaunchedServer } from './launchServer.ts'
import { MANILA_CODE } from './properties.ts'
import { createUser, type TestUser } from './users.ts'

export const DEFAULT_ANSWERS: LifestyleAnswers = {
  sleep: 'early',
  cleanliness: 5,
  smoking: false,
  pets: false,
  guests: 'rare',
  budgetMin: 3000,
  budgetMax: 5000,
  cityCode: MANILA_CODE,
  isVisible: true,
  bio: '',
  gender: null,
  isSameGenderOnly: false
}

let usedCityCount = 0

/** Returns a city that no earlier call returned, which isolates one test's matches or feed. */
export async function takeUnusedCityCode({ context }: LaunchedServer): Promise<string> {
  const city = await context.db.selectOne<{ code: string }>(
    'SELECT code FROM cities ORDER BY code LIMIT 1 OFFSET ?',
    [usedCityCount++]
  )
  if (!city) throw new Error('Every city code has been taken')
  return city.code
}

/** Creates a signed-in renter with a visible lifestyle profile. */
export async function createRoommate(
  server: LaunchedServer,
  answers: Partial<LifestyleAnswers> = {},
  userOptions: Parameters<typeof createUser>[1] = {}
): Promise<TestUser> {
  const user = await createUser(server, userOptions)
  await saveProfile(server.context, user.id, { ...DEFAULT_ANSWERS, ...answers })
  return user
}

/** Connects two matching users and returns their conversation's id. */
export async function connectRoommates(sender: TestUser, recipient: TestUser): Promise<string> {
  await sender.api.post('/roommates/requests', { userId: recipient.id }).expect(200)
  const { body } = await recipient.api
    .post('/roommates/requests', { userId: sender.id })
    .expect(200)
  return body.connection.conversationId
}

export function createTestCommunity(
  { context }: LaunchedServer,
  overrides: Partial<CommunityBody> = {}
): Promise<Community> {
  return createCommunity(context, createId(), {
    name: `Community ${createId()}`,
    kind: 'school',
    cityCode: MANILA_CODE,
    description: '',
    ...overrides
  })
}

/** Joins `author` to the community, posts, and returns the post's id. */
export async function createTestPost(
  { context }: LaunchedServer,
  communityId: string,
  author: { id: string },
  { body = 'Which streets stay dry?', propertyId }: { body?: string; propertyId?: string } = {}
): Promise<string> {
  await setMembership(context, author.id, communityId, true)
  return (await createPost(context, author.id, communityId, { body, propertyId })).id
}

/** Follows `nextCursor` to the end and returns every item. */
export async function listAllItems<Item>(
  user: TestUser,
  path: string,
  query: object = {}
): Promise<Item[]> {
  const items: Item[] = []
  let cursor: string | undefined
  do {
    const { body } = await user.api.get(path, { ...query, cursor }).expect(200)
    items.push(...body.items)
    cursor = body.nextCursor ?? undefined
  } while (cursor)
  return items
}
