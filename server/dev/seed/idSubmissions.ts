import type { Context } from '../../src/context.ts'
import type { User } from '../../src/modules/accounts/schemas.ts'
import { storeImage } from '../../src/modules/media/service.ts'
import { decideIdSubmission, submitId } from '../../src/modules/verification/service.ts'
import { renderSampleIdCard, renderSampleSelfie } from '../sampleIdImages.ts'
import type { SeedContext } from './seedContext.ts'

const VERIFIED_RENTER_COUNT = 8
const REJECTION = { approved: false, reason: 'The photo of your ID is too blurry to read.' }

/** Returns the id of the submission. */
export async function submitSampleId(
  context: Context,
  { id, name }: Pick<User, 'id' | 'name'>
): Promise<string> {
  const front = await storeImage(context, id, 'id_document', await renderSampleIdCard(name))
  const selfie = await storeImage(context, id, 'id_document', await renderSampleSelfie(name))
  return (await submitId(context, id, { frontUrl: front.url, selfieUrl: selfie.url })).id
}

export async function verifySampleIds(
  { context, logins }: SeedContext,
  users: User[]
): Promise<void> {
  for (const user of users) {
    const submissionId = await submitSampleId(context, user)
    await decideIdSubmission(context, logins.moderator.id, submissionId, { approved: true })
  }
}

/** Of the sample renters, eight are verified, two pending, one rejected and the last has no ID. */
export async function seedIdSubmissions(seed: SeedContext): Promise<void> {
  const { context, logins, renters } = seed
  const verifiedRenters = renters.slice(0, VERIFIED_RENTER_COUNT)
  const otherRenters = renters.slice(VERIFIED_RENTER_COUNT)
  await verifySampleIds(seed, [logins.renter, logins.landlord, logins.admin, ...verifiedRenters])
  for (const renter of otherRenters.slice(0, 2)) await submitSampleId(context, renter)
  for (const renter of otherRenters.slice(2, 3)) {
    const submissionId = await submitSampleId(context, renter)
    await decideIdSubmission(context, logins.moderator.id, submissionId, REJECTION)
  }
}
