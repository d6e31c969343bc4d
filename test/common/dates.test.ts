import { formatDate, formatDateTime, formatRelativeDay } from '@/lib/dates'
import { useLanguageStore } from '@/lib/stores/language'

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-11T17:00:00Z') })
  useLanguageStore.setState({ setting: 'en' })
})

test('an instant is shown in Manila time', () => {
  expect(formatDateTime('2027-01-15T17:30:00Z')).toBe('Sat, Jan 16 at 1:30 AM')
})

test('today follows Manila, not UTC', () => {
  expect([formatRelativeDay('2027-01-12'), formatRelativeDay('2027-01-11')]).toEqual([
    'Today',
    'Yesterday'
  ])
})

test('month names follow the language', () => {
  useLanguageStore.setState({ setting: 'fil' })

  expect(formatDate('2027-02-05')).toBe('Peb 5, 2027')
})
