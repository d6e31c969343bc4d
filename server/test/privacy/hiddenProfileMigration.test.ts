import { expect, test } from 'vitest'

import { prepareDatabase } from '../../dev/database.ts'
import { openConnection } from '../../src/database/migrate.ts'
import { hashPassword } from '../../src/modules/accounts/passwords.ts'
import { createTestDatabaseUrl } from '../support/testDatabase.ts'
import { startTestServer } from '../support/testServer.ts'
import { TEST_PASSWORD } from '../support/users.ts'

const DATABASE_URL = createTestDatabaseUrl()
await prepareDatabase(DATABASE_URL, '16')
const connection = await openConnection(DATABASE_URL)
await connection.query(
  `SET @hash = ?;
   INSERT INTO users (id, name, email, password_hash, status, status_changed_at, created_at) VALUES
     ('leaving', 'Cora Reyes', NULL, '', 'deleting', NOW(), NOW()),
     ('returning', 'Bea Santos', 'bea@example.com', @hash, 'deleting', NOW(), NOW()),
     ('erased', '', NULL, '', 'erased', NULL, NOW()),
     ('successor', 'Ramon Mendoza', NULL, '', 'active', NULL, NOW());
   INSERT INTO workspaces (id, name, owner_id, named_after_id, created_at) VALUES
     ('default', 'Cora Reyes', 'leaving', 'leaving', NOW()),
     ('retyped', 'Cora Reyes', 'leaving', NULL, NOW()),
     ('renamed', 'Taft Rooms', 'leaving', NULL, NOW()),
     ('transferred', 'Former landlord', 'successor', 'erased', NOW()),
     ('ownerless', 'Former landlord', 'erased', NULL, NOW())`,
  [await hashPassword(TEST_PASSWORD)]
)
await connection.end()

const server = await startTestServer({ environment: { DATABASE_URL } })

test.each([
  ['users', 'leaving', ''],
  ['users', 'successor', 'Ramon Mendoza'],
  ['workspaces', 'default', ''],
  ['workspaces', 'retyped', ''],
  ['workspaces', 'renamed', 'Taft Rooms'],
  ['workspaces', 'transferred', 'Ramon Mendoza'],
  ['workspaces', 'ownerless', '']
])('after the migration, %s row "%s" is named "%s"', async (table, id, name) => {
  const row = await server.context.db.selectOne('SELECT name FROM ?? WHERE id = ?', [table, id])

  expect(row).toEqual({ name })
})

test('a deletion that was requested before the migration can be cancelled', async () => {
  const { body } = await server.api.post('/auth/sign-in', {
    identifier: 'bea@example.com',
    password: TEST_PASSWORD,
    cancelDeletion: true
  })

  expect(body.user.name).toBe('Bea Santos')
})
