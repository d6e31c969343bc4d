import {
  getInquiryRecord,
  openInquiry,
  recordAssignee,
  recordStageMove,
  type InquiryRecord
} from '../../src/modules/inquiries/service.ts'
import { getPropertyRecord } from '../../src/modules/properties/access.ts'
import { listAdminIds } from '../../src/modules/workspaces/service.ts'
import type { Stage } from '../../src/rules/pipeline.ts'
import type { LaunchedServer } from './launchServer.ts'

/** Puts the renter's inquiry at `stage` with no rule check. `declined` is declined by an admin. */
export async function createInquiry(
  { context }: LaunchedServer,
  propertyId: string,
  renter: { id: string },
  { stage = 'inquiry', assigneeId }: { stage?: Stage; assigneeId?: string } = {}
): Promise<InquiryRecord> {
  const openingStage = stage === 'declined' ? 'applied' : stage
  const property = await getPropertyRecord(context, propertyId)
  const inquiry = await openInquiry(context, property, renter.id, openingStage)
  if (assigneeId) await recordAssignee(context, inquiry, assigneeId)
  if (stage === 'declined') {
    const [adminId = renter.id] = await listAdminIds(context, inquiry.workspaceId)
    await recordStageMove(context, inquiry, stage, adminId)
  }
  return getInquiryRecord(context, inquiry.id)
}
