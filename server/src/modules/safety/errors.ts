import { defineErrors } from '../../http/errors.ts'

export const safetyErrors = defineErrors({
  block_self: [400, "You can't block yourself"],
  report_self: [400, "You can't report yourself or your own content"],
  report_involves_moderator: [403, 'Another moderator must review this report'],
  report_already_decided: [409, 'This report was already decided']
})
