import { expect, test } from 'vitest'

import { detectScam } from '../../src/rules/scamDetection.ts'

test.each([
  'Send ₱500 sa GCash para ma-reserve bago viewing',
  'Pay the deposit before the viewing',
  'Hindi po ito scam, magbayad lang muna kayo ng 1k. Ingat po!',
  'No need to pay for the visit, just send P800 to hold the room',
  'ＳＥＮＤ 500 to re\u200bserve'
])('"%s" asks for money before a viewing', (text) => {
  expect(detectScam(text)).toBe('payment')
})

test.each(['pakibigay yung OTP', 'Please forward the verification code'])(
  '"%s" asks for a code',
  (text) => {
    expect(detectScam(text)).toBe('otp')
  }
)

test.each([
  'Rent is ₱5,000, payable monthly',
  'Viewing is free',
  'Do not give your OTP to anyone',
  'See the room before you pay',
  'I will send the gate code tomorrow',
  ''
])('"%s" needs no caution', (text) => {
  expect(detectScam(text)).toBeNull()
})
