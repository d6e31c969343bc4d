import { expect, test } from 'vitest'

import { parseIdentifier } from '../../src/modules/accounts/identifier.ts'

test.each([
  '0917 555 0142',
  '0917-555-0142',
  '9175550142',
  '+63 917 555 0142',
  '639175550142',
  '(0917) 555 0142',
  '\u202a+63\u00a0917\u00a0555\u00a00142\u202c'
])('%s is one mobile number', (text) => {
  expect(parseIdentifier(text)).toEqual({ email: null, phone: '+639175550142' })
})

test('the 0895 prefix is a mobile number', () => {
  expect(parseIdentifier('0895 555 0142')?.phone).toBe('+638955550142')
})

test.each(['', '0917', '02 8123 4567', '+1 415 555 0142', 'bea@', 'a@b.ph,c@d.ph'])(
  '"%s" is not an identifier',
  (text) => {
    expect(parseIdentifier(text)).toBeUndefined()
  }
)
