import { readFile } from 'node:fs/promises'

import type { Context } from '../../src/context.ts'
import { requireFound } from '../../src/http/errors.ts'
import type { User } from '../../src/modules/accounts/schemas.ts'
import { storeImage } from '../../src/modules/media/service.ts'
import { createDraft } from '../../src/modules/properties/editing.ts'
import { decideProperty } from '../../src/modules/properties/moderation.ts'
import { pauseProperty, publishProperty } from '../../src/modules/properties/publishing.ts'
import { ensureUser } from '../testLogins.ts'
import { verifySampleIds } from './idSubmissions.ts'
import { SAMPLE_PROPERTIES, type SampleOwner, type SampleProperty } from './sampleProperties.ts'
import type { SeedContext } from './seedContext.ts'

const REJECT_REASON = 'The photos show a one-bedroom unit. Please add photos of both bedrooms.'

/** Returns the URL of each photo by name. */
async function uploadPhotos(
  context: Context,
  owner: User,
  samples: SampleProperty[]
): Promise<Map<string, string>> {
  const names = [...new Set(samples.flatMap(({ photoNames }) => photoNames))]
  const entries = names.map(async (name) => {
    const bytes = await readFile(new URL(`../photos/${name}.jpg`, import.meta.url))
    return [name, (await storeImage(context, owner.id, 'property', bytes)).url] as const
  })
  return new Map(await Promise.all(entries))
}

async function seedOwnerProperties(
  { context, logins }: SeedContext,
  owner: User,
  samples: SampleProperty[]
): Promise<void> {
  const workspace = requireFound(owner.workspaces[0])
  const photoUrls = await uploadPhotos(context, owner, samples)
  for (const { status, photoNames, fields } of samples) {
    const photos = photoNames.map((name) => requireFound(photoUrls.get(name)))
    const id = await createDraft(context, owner.id, workspace.id, { ...fields, photos })
    if (status === 'draft') continue
    await publishProperty(context, owner.id, id)
    if (status === 'review') continue
    const decision = { approved: status !== 'rejected', reason: REJECT_REASON }
    await decideProperty(context, logins.moderator.id, id, decision)
    if (status === 'paused') await pauseProperty(context, owner.id, id)
  }
}

export async function seedProperties(seed: SeedContext): Promise<void> {
  const { context, logins } = seed
  const owners: Record<SampleOwner, User> = {
    landlord: logins.landlord,
    admin: logins.admin,
    metroOwner: await ensureUser(context, 'landlord1', 'Teresa Uy', 'landlord'),
    provincialOwner: await ensureUser(context, 'landlord2', 'Benjie Abellana', 'landlord'),
    newOwner: await ensureUser(context, 'landlord3', 'Dante Soriano', 'landlord')
  }
  await verifySampleIds(seed, [owners.metroOwner, owners.provincialOwner])

  for (const [ownerName, samples] of Object.entries(SAMPLE_PROPERTIES)) {
    await seedOwnerProperties(seed, owners[ownerName as SampleOwner], samples)
  }
}
