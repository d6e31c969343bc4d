import { formatCompactPesos } from '@/lib/explore/compactPesos'
import { summarizeFilters } from '@/lib/explore/filters'

test.each([
  [950, '₱950'],
  [3800, '₱3.8k'],
  [12_000, '₱12k'],
  [125_400, '₱125k'],
  [999_800, '₱1M'],
  [1_250_000, '₱1.3M']
])('%d is shortened to %s', (amountPhp, expected) => {
  expect(formatCompactPesos(amountPhp)).toBe(expected)
})

test.each([
  [{}, 'Any date or price'],
  [{ minPricePhp: 2500 }, '₱2.5k+'],
  [{ maxPricePhp: 8000 }, 'Up to ₱8k'],
  [{ minPricePhp: 2500, maxPricePhp: 8000 }, '₱2.5k–8k'],
  [{ minPricePhp: 8000, maxPricePhp: 8000 }, '₱8k'],
  [{ moveInDate: '2099-07-01', maxPricePhp: 8000 }, 'Jul 1, 2099 · Up to ₱8k']
])('the filters %j are summarized as "%s"', (filters, expected) => {
  expect(summarizeFilters(filters)).toBe(expected)
})
