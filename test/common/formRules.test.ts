import { requiredPesos } from '@/lib/formRules'

test.each(['5000', '₱5,000', 'P5000', 'PHP 5,000.00', '5 000', ' ₱ 5,000 ', '5,000 pesos'])(
  '"%s" is 5000',
  (text) => {
    expect(requiredPesos.parse(text)).toBe(5000)
  }
)

test.each([
  ['5,000.50', 'whole_pesos'],
  ['5,50', 'whole_pesos'],
  ['5.000', 'whole_pesos'],
  ['-5', 'whole_pesos'],
  ['99,000,000', 'too_large'],
  ['', 'required']
])('"%s" gets %s', (text, code) => {
  expect(requiredPesos.safeParse(text).error.issues[0].message).toBe(code)
})
