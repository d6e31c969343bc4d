import { z } from 'zod'

import type { OfficeDay } from '@/server/src/rules/officeHours'

const MONDAY_TO_SUNDAY = [1, 2, 3, 4, 5, 6, 0]
const DEFAULT_TIMES = { open: '09:00', close: '18:00' }

const daySchema = z.object({
  day: z.number(),
  isOpen: z.boolean(),
  open: z.string(),
  close: z.string()
})

export type OfficeDayValues = z.input<typeof daySchema>

/** The form has all seven days. Its output is the API's list of open days. */
export const officeHoursFormSchema = z
  .object({ isAlwaysOpen: z.boolean(), days: z.array(daySchema) })
  .superRefine(({ isAlwaysOpen, days }, refinement) => {
    if (isAlwaysOpen) return
    if (!days.some(({ isOpen }) => isOpen)) {
      refinement.addIssue({ code: 'custom', path: ['isAlwaysOpen'], message: 'office_no_open_day' })
    }
    for (const [index, { isOpen, open, close }] of days.entries()) {
      if (!isOpen || open < close) continue
      refinement.addIssue({
        code: 'custom',
        path: ['days', index],
        message: 'office_close_before_open'
      })
    }
  })
  .transform(({ isAlwaysOpen, days }): OfficeDay[] =>
    days
      .filter(({ isOpen }) => isOpen && !isAlwaysOpen)
      .map(({ day, open, close }) => ({ day, open, close }))
  )

/** Without stored hours, switching them on proposes Monday to Friday, 9 to 6. */
export function toOfficeHoursValues(
  officeHours: OfficeDay[]
): z.input<typeof officeHoursFormSchema> {
  const isAlwaysOpen = officeHours.length === 0
  const days = MONDAY_TO_SUNDAY.map((day, index) => {
    const stored = officeHours.find((officeDay) => officeDay.day === day)
    return { day, ...DEFAULT_TIMES, ...stored, isOpen: isAlwaysOpen ? index < 5 : Boolean(stored) }
  })
  return { isAlwaysOpen, days }
}
