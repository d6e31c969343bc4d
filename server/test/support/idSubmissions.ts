import type { LaunchedServer } from './launchServer.ts'
import { createPhoto } from './properties.ts'
import type { TestUser } from './users.ts'

/** Submits an ID as `user`, whose ID must not be verified. */
export async function createIdSubmission(
  server: LaunchedServer,
  user: TestUser
): Promise<{ id: string; frontUrl: string; selfieUrl: string }> {
  const frontUrl = await createPhoto(server, user, 'id_document')
  const selfieUrl = await createPhoto(server, user, 'id_document')
  return (await user.api.post('/id-submissions', { frontUrl, selfieUrl }).expect(200)).body
}
