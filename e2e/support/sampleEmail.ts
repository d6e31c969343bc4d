import { TEST_PASSWORD, type TestUser } from '../../server/test/support/users.ts'

/** Replaces a test user's generated email with one that reads well in a screenshot. */
export async function setSampleEmail<User extends TestUser>(user: User): Promise<User> {
  const email = `${user.name.toLowerCase().replaceAll(' ', '.')}@example.com`
  await user.api
    .put('/me/identifier', { identifier: email, currentPassword: TEST_PASSWORD })
    .expect(200)
  return { ...user, email }
}
