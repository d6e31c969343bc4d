import argon2 from 'argon2'

// The OWASP minimum for argon2id. The library's default of 64 MB per hash would let four
// concurrent sign-ins exceed the server's memory budget.
const HASH_OPTIONS = {
  type: argon2.argon2id,
  memoryCost: 19_456,
  timeCost: 2,
  parallelism: 1
} as const

// Keyboards differ in whether they compose "ñ" as one code point or two.
export function hashPassword(password: string): Promise<string> {
  return argon2.hash(password.normalize('NFC'), HASH_OPTIONS)
}

export function verifyPassword(passwordHash: string, password: string): Promise<boolean> {
  return argon2.verify(passwordHash, password.normalize('NFC'))
}
