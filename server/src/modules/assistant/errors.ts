import { defineErrors } from '../../http/errors.ts'
import { MAX_FAQ_COUNT, MAX_TEMPLATE_COUNT } from '../../rules/assistant.ts'

export const assistantErrors = defineErrors({
  office_close_before_open: [400, 'Closing time must be after opening time'],
  office_day_repeated: [400, 'List each day once'],
  faq_limit_reached: [409, `You can have up to ${MAX_FAQ_COUNT} FAQs here`],
  template_limit_reached: [409, `You can have up to ${MAX_TEMPLATE_COUNT} quick replies`]
})
