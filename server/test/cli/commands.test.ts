import { execFile } from 'node:child_process'
import { promisify } from 'node:util'

import { expect, test } from 'vitest'

import { startTestServer } from '../support/testServer.ts'
import { createLandlord, createUser } from '../support/users.ts'

const server = await startTestServer()

function runAdmin(...commandArguments) {
  const env = { ...process.env, DATABASE_URL: server.context.config.DATABASE_URL }
  return promisify(execFile)('npm', ['run', '--silent', 'admin', '--', ...commandArguments], {
    env
  })
}

test('grant-moderator prints the user with the new role', async () => {
  const user = await createUser(server)

  const { stdout } = await runAdmin('grant-moderator', user.email.toUpperCase())

  expect(JSON.parse(stdout)).toMatchObject({ id: user.id, roles: ['renter', 'moderator'] })
})

test('set-plan changes the plan that the app reads', async () => {
  const landlord = await createLandlord(server)

  await runAdmin('set-plan', landlord.workspaceId, 'enterprise')

  expect((await landlord.api.get('/me')).body.workspaces[0].plan).toBe('enterprise')
})

test('delete-account schedules the erasure for a user without the app', async () => {
  const user = await createUser(server)

  await runAdmin('delete-account', user.email)

  expect((await user.api.get('/me')).status).toBe(401)
})

test('an unknown account fails with one line', async () => {
  await expect(runAdmin('grant-moderator', 'nobody@example.com')).rejects.toMatchObject({
    code: 1,
    stderr: 'grant-moderator: Not found\n'
  })
})
