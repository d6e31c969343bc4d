import type { Context } from '../../context.ts'
import { runInTransaction } from '../../database/transaction.ts'
import { commonErrors, requireFound } from '../../http/errors.ts'
import { createPage, decodeIdCursor, type Page, type PageQuery } from '../../http/pagination.ts'
import { toManilaDate } from '../../rules/calendar.ts'
import { canApply, canWithdraw, isOpenStage, isStageBefore, STAGES } from '../../rules/pipeline.ts'
import { selectUser } from '../accounts/queries.ts'
import { toPropertySummary } from '../properties/summary.ts'
import { selectUpcomingBooking } from '../viewings/bookingQueries.ts'
import { notifyStaff } from './audience.ts'
import { closeInquiry } from './closing.ts'
import { getDetailRow, loadInquiryDetail } from './detail.ts'
import { selectApplications, updateApplication, type DetailRow } from './detailQueries.ts'
import { lockContactableProperty } from './eligibility.ts'
import { inquiryErrors } from './errors.ts'
import {
  applicationSubmittedNotification,
  applicationUpdatedNotification,
  applicationWithdrawnNotification
} from './notifications.ts'
import type { Application, ApplicationBody, ApplicationCard } from './schemas.ts'
import { lockInquiry, openInquiry, type InquiryRecord } from './service.ts'

async function requireOwnInquiry(
  context: Context,
  renterId: string,
  id: string
): Promise<DetailRow> {
  const inquiry = await getDetailRow(context, id)
  if (inquiry.renterId !== renterId) throw commonErrors.not_found()
  return inquiry
}

function hasSameAnswers(inquiry: InquiryRecord, body: ApplicationBody): boolean {
  const fields = ['moveInDate', 'months', 'occupants', 'message'] as const
  return fields.every((field) => inquiry[field] === body[field])
}

export async function getApplication(
  context: Context,
  renterId: string,
  id: string
): Promise<Application> {
  const detail = await loadInquiryDetail(context, await requireOwnInquiry(context, renterId, id))
  const booking =
    detail.viewingAt && (await selectUpcomingBooking(context.db, id, context.clock.now()))
  return { ...detail, bookingId: booking?.id ?? null }
}

export async function listApplications(
  context: Context,
  renterId: string,
  { cursor, limit, isOpen, propertyId }: PageQuery & { isOpen?: boolean; propertyId?: string }
): Promise<Page<ApplicationCard>> {
  const stages = STAGES.filter((stage) => isOpen === undefined || isOpenStage(stage) === isOpen)
  const rows = await selectApplications(
    context.db,
    { renterId, propertyId },
    stages,
    decodeIdCursor(cursor),
    limit + 1
  )
  const cards = rows.map((row) => ({
    ...row,
    property: toPropertySummary(context, { ...row, id: row.propertyId })
  }))
  return createPage(cards, limit, ({ id }) => id)
}

/** Applying again replaces the answers until staff have screened them. */
export async function submitApplication(
  context: Context,
  renterId: string,
  propertyId: string,
  body: ApplicationBody
): Promise<Application> {
  if (body.moveInDate < toManilaDate(context.clock.now())) {
    throw commonErrors.date_in_past('moveInDate')
  }
  const id = await runInTransaction(context, async (transaction) => {
    const property = await lockContactableProperty(transaction, renterId, propertyId)
    const { idStatus } = requireFound(await selectUser(transaction.db, renterId))
    if (!canApply(idStatus)) throw inquiryErrors.id_verification_required()

    const inquiry = await openInquiry(transaction, property, renterId, 'applied')
    if (hasSameAnswers(inquiry, body)) return inquiry.id
    const isUpdate = inquiry.moveInDate !== null
    if (isUpdate && isStageBefore('applied', inquiry.stage)) {
      throw inquiryErrors.application_locked()
    }
    await updateApplication(transaction.db, inquiry.id, body)
    const template = isUpdate ? applicationUpdatedNotification : applicationSubmittedNotification
    await notifyStaff(transaction, inquiry, template, inquiry)
    return inquiry.id
  })
  return getApplication(context, renterId, id)
}

export async function withdrawApplication(
  context: Context,
  renterId: string,
  id: string
): Promise<Application> {
  await runInTransaction(context, async (transaction) => {
    await lockInquiry(transaction, id)
    const inquiry = await requireOwnInquiry(transaction, renterId, id)
    if (inquiry.isWithdrawn) return
    if (!canWithdraw(inquiry.stage)) throw inquiryErrors.application_not_withdrawable()
    await closeInquiry(transaction, inquiry, 'declined', renterId)
    await notifyStaff(transaction, inquiry, applicationWithdrawnNotification, inquiry)
  })
  return getApplication(context, renterId, id)
}
