import { idParams } from '../../http/fields.ts'
import { createPageSchema } from '../../http/pagination.ts'
import { consumeRateLimit } from '../../http/rateLimit.ts'
import { defineRoute } from '../../http/route.ts'
import { requireLeaseParty } from '../leases/access.ts'
import { createStatement, editBill, getBill, voidBill } from './bills.ts'
import { listBillHistory } from './lists.ts'
import { BILL_WRITE_LIMIT } from './rateLimits.ts'
import { listUpcomingReminders } from './reminders.ts'
import { getLeaseBilling, saveSchedule, stopSchedule } from './schedules.ts'
import * as schemas from './schemas.ts'

export const billRoutes = [
  defineRoute({
    method: 'post',
    path: '/leases/{id}/bills',
    summary: 'Issues a statement',
    access: 'user',
    params: idParams,
    body: schemas.statementBody,
    response: schemas.billSchema,
    handle: async ({ context, user, params, body }) => {
      await consumeRateLimit(context, BILL_WRITE_LIMIT, user.id)
      return createStatement(context, user.id, params.id, body)
    }
  }),
  defineRoute({
    method: 'get',
    path: '/leases/{id}/bills',
    summary: "A lease's bills, latest due date first",
    access: 'user',
    params: idParams,
    query: schemas.billListQuery,
    response: createPageSchema(schemas.billSummarySchema),
    handle: async ({ context, user, params, query }) => {
      await requireLeaseParty(context, user.id, params.id, 'readAll')
      return listBillHistory(context, { column: 'lease_id', id: params.id }, query)
    }
  }),
  defineRoute({
    method: 'get',
    path: '/me/bills',
    summary: "The caller's bills as a tenant, latest due date first",
    access: 'user',
    query: schemas.billListQuery,
    response: createPageSchema(schemas.billSummarySchema),
    handle: ({ context, user, query }) =>
      listBillHistory(context, { column: 'tenant_id', id: user.id }, query)
  }),
  defineRoute({
    method: 'get',
    path: '/me/bill-reminders',
    summary: 'The reminders for the phone to schedule, including those of future bills',
    access: 'user',
    response: createPageSchema(schemas.upcomingReminderSchema),
    handle: async ({ context, user }) => ({
      items: await listUpcomingReminders(context, user.id),
      nextCursor: null
    })
  }),
  defineRoute({
    method: 'get',
    path: '/bills/{id}',
    summary: 'A bill with its payments',
    access: 'user',
    params: idParams,
    response: schemas.billSchema,
    handle: ({ context, user, params }) => getBill(context, user.id, params.id)
  }),
  defineRoute({
    method: 'patch',
    path: '/bills/{id}',
    summary: 'Edits a bill that has no payment attempt',
    access: 'user',
    params: idParams,
    body: schemas.billChangesBody,
    response: schemas.billSchema,
    handle: async ({ context, user, params, body }) => {
      await consumeRateLimit(context, BILL_WRITE_LIMIT, user.id)
      return editBill(context, user.id, params.id, body)
    }
  }),
  defineRoute({
    method: 'post',
    path: '/bills/{id}/void',
    summary: 'Voids a bill as cancelled or as settled outside the app',
    access: 'user',
    params: idParams,
    body: schemas.voidBody,
    response: schemas.billSchema,
    handle: ({ context, user, params, body }) => voidBill(context, user.id, params.id, body)
  }),
  defineRoute({
    method: 'get',
    path: '/leases/{id}/billing-schedule',
    summary: "A lease's schedule, or the defaults for a new one",
    access: 'user',
    params: idParams,
    response: schemas.leaseBillingSchema,
    handle: ({ context, user, params }) => getLeaseBilling(context, user.id, params.id)
  }),
  defineRoute({
    method: 'put',
    path: '/leases/{id}/billing-schedule',
    summary: "Creates a lease's schedule, or edits it for future bills",
    access: 'user',
    params: idParams,
    body: schemas.scheduleBody,
    response: schemas.leaseBillingSchema,
    handle: async ({ context, user, params, body }) => {
      await consumeRateLimit(context, BILL_WRITE_LIMIT, user.id)
      return saveSchedule(context, user.id, params.id, body)
    }
  }),
  defineRoute({
    method: 'delete',
    path: '/leases/{id}/billing-schedule',
    summary: "Stops a lease's schedule; its bills remain",
    access: 'user',
    params: idParams,
    handle: ({ context, user, params }) => stopSchedule(context, user.id, params.id)
  })
]
