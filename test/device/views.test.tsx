import DateTimePicker from '@react-native-community/datetimepicker'
import { render, screen } from '@testing-library/react-native'

import { NativeDatePicker } from '@/lib/device/native/NativeDatePicker'
import { NativePdfView } from '@/lib/device/native/NativePdfView'

jest.mock('react-native-pdf', () => 'Pdf')
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker')

test('the PDF view verifies certificates and caches nothing', () => {
  render(<NativePdfView url="https://pugad.test/a.pdf" headers={{ Authorization: 'Bearer t' }} />)

  expect(screen.UNSAFE_getByType('Pdf').props).toMatchObject({
    trustAllCerts: false,
    source: { cache: false, headers: { Authorization: 'Bearer t' } }
  })
})

test.each([
  ['date', '2027-01-11', '2027-02-01'],
  ['time', '09:00', '01:30']
])('the %s picker reports its value in Manila', (mode, value, expected) => {
  const onChange = jest.fn()
  render(<NativeDatePicker mode={mode} value={value} onChange={onChange} />)

  screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, new Date('2027-01-31T17:30:00Z'))

  expect(onChange).toHaveBeenCalledWith(expected)
})

test("the picker's callbacks keep their identity across renders", () => {
  const createPicker = () => (
    <NativeDatePicker mode="date" value="2027-01-11" onChange={() => {}} onDismiss={() => {}} />
  )
  render(createPicker())
  const { onValueChange, onDismiss } = screen.UNSAFE_getByType(DateTimePicker).props

  screen.rerender(createPicker())

  expect(screen.UNSAFE_getByType(DateTimePicker).props.onValueChange).toBe(onValueChange)
  expect(screen.UNSAFE_getByType(DateTimePicker).props.onDismiss).toBe(onDismiss)
})
