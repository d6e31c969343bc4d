import { z } from 'zod'

import { idInput, idParams } from '../../http/fields.ts'
import { createPageSchema } from '../../http/pagination.ts'
import { defineRoute } from '../../http/route.ts'
import { getActivity, getStageCounts, getWorkload, listColumn } from './board.ts'
import {
  activitySchema,
  boardFilterQuery,
  columnQuery,
  inquiryCardSchema,
  inquirySchema,
  notesBody,
  stageCountsSchema,
  stageMoveBody,
  workloadSchema
} from './schemas.ts'
import { assignInquiry, getInquiry, moveInquiry, saveNotes } from './staffActions.ts'

export const staffRoutes = [
  defineRoute({
    method: 'get',
    path: '/workspaces/{id}/inquiries',
    summary: 'One board column, most recently moved first',
    access: 'user',
    params: idParams,
    query: columnQuery,
    response: createPageSchema(inquiryCardSchema),
    handle: ({ context, user, params, query }) => listColumn(context, user.id, params.id, query)
  }),
  defineRoute({
    method: 'get',
    path: '/workspaces/{id}/inquiry-counts',
    summary: 'The number of inquiries at each stage',
    access: 'user',
    params: idParams,
    query: boardFilterQuery,
    response: stageCountsSchema,
    handle: ({ context, user, params, query }) => getStageCounts(context, user.id, params.id, query)
  }),
  defineRoute({
    method: 'get',
    path: '/workspaces/{id}/workload',
    summary: 'The number of open inquiries of each admin and agent, and of no one',
    access: 'user',
    params: idParams,
    response: workloadSchema,
    handle: ({ context, user, params }) => getWorkload(context, user.id, params.id)
  }),
  defineRoute({
    method: 'get',
    path: '/workspaces/{id}/activity',
    summary: 'The number of new inquiries and of upcoming booked viewings',
    access: 'user',
    params: idParams,
    response: activitySchema,
    handle: ({ context, user, params }) => getActivity(context, user.id, params.id)
  }),
  defineRoute({
    method: 'get',
    path: '/inquiries/{id}',
    summary: "The staff's view of an inquiry",
    access: 'user',
    params: idParams,
    response: inquirySchema,
    handle: ({ context, user, params }) => getInquiry(context, user.id, params.id)
  }),
  defineRoute({
    method: 'post',
    path: '/inquiries/{id}/stage',
    summary: 'Moves an inquiry to another stage; a forbidden move is a 409',
    access: 'user',
    params: idParams,
    body: stageMoveBody,
    response: inquirySchema,
    handle: ({ context, user, params, body }) => moveInquiry(context, user.id, params.id, body)
  }),
  defineRoute({
    method: 'put',
    path: '/inquiries/{id}/notes',
    summary: 'Replaces the staff notes',
    access: 'user',
    params: idParams,
    body: notesBody,
    response: inquirySchema,
    handle: ({ context, user, params, body }) => saveNotes(context, user.id, params.id, body)
  }),
  defineRoute({
    method: 'put',
    path: '/inquiries/{id}/assignee',
    summary: 'Assigns an inquiry to an admin or agent, or to no one',
    access: 'user',
    params: idParams,
    body: z.object({ assigneeId: idInput.nullable() }),
    response: inquirySchema,
    handle: ({ context, user, params, body }) =>
      assignInquiry(context, user.id, params.id, body.assigneeId)
  })
]
