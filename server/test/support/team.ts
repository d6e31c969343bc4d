import type { LaunchedServer } from './launchServer.ts'
import { createProperty } from './properties.ts'
import { createLandlord, createMember, type TestMember } from './users.ts'

export type TestTeam = Record<'admin' | 'agent' | 'viewer', TestMember> & {
  workspaceId: string
  propertyId: string
}

/** Creates a workspace with one member of each role and one published listing. */
export async function createTeam(server: LaunchedServer): Promise<TestTeam> {
  const admin = await createLandlord(server)
  const { workspaceId } = admin
  const property = await createProperty(server, admin, { title: "Ladies' bedspace near UST" })
  return {
    admin,
    agent: await createMember(server, workspaceId, 'agent'),
    viewer: await createMember(server, workspaceId, 'viewer', { name: 'Vicky Tan' }),
    workspaceId,
    propertyId: property.id
  }
}
