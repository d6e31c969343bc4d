import { idParams } from '../../http/fields.ts'
import { createPageSchema, pageQuery } from '../../http/pagination.ts'
import { defineRoute } from '../../http/route.ts'
import { createFaq, deleteFaq, listFaqs, updateFaq } from './faqs.ts'
import { getOfficeHours, setOfficeHours } from './officeHours.ts'
import * as schemas from './schemas.ts'
import { listAssistantProperties, previewReply } from './service.ts'
import { createTemplate, deleteTemplate, listTemplates, updateTemplate } from './templates.ts'

export const assistantRoutes = [
  defineRoute({
    method: 'get',
    path: '/workspaces/{id}/assistant-properties',
    summary: "The workspace's properties, with each one's assistant switch and FAQ count",
    access: 'user',
    params: idParams,
    query: pageQuery,
    response: createPageSchema(schemas.assistantPropertySchema),
    handle: ({ context, user, params, query }) =>
      listAssistantProperties(context, user.id, params.id, query)
  }),
  defineRoute({
    method: 'post',
    path: '/properties/{id}/assistant-previews',
    summary: 'Returns what the assistant would reply to a question, and sends nothing',
    access: 'user',
    params: idParams,
    body: schemas.previewBody,
    response: schemas.replyPreviewSchema,
    handle: ({ context, user, params, body }) =>
      previewReply(context, user.id, params.id, body.question)
  }),
  defineRoute({
    method: 'get',
    path: '/workspaces/{id}/faqs',
    summary: "The workspace's FAQs, newest first",
    access: 'user',
    params: idParams,
    query: schemas.faqListQuery,
    response: createPageSchema(schemas.faqSchema),
    handle: ({ context, user, params, query }) => listFaqs(context, user.id, params.id, query)
  }),
  defineRoute({
    method: 'post',
    path: '/workspaces/{id}/faqs',
    summary: 'Adds an FAQ to one property, or to all of them',
    access: 'user',
    params: idParams,
    body: schemas.faqBody,
    response: schemas.faqSchema,
    handle: ({ context, user, params, body }) => createFaq(context, user.id, params.id, body)
  }),
  defineRoute({
    method: 'patch',
    path: '/faqs/{id}',
    summary: 'Edits an FAQ',
    access: 'user',
    params: idParams,
    body: schemas.faqBody.partial(),
    response: schemas.faqSchema,
    handle: ({ context, user, params, body }) => updateFaq(context, user.id, params.id, body)
  }),
  defineRoute({
    method: 'delete',
    path: '/faqs/{id}',
    summary: 'Deletes an FAQ',
    access: 'user',
    params: idParams,
    handle: ({ context, user, params }) => deleteFaq(context, user.id, params.id)
  }),
  defineRoute({
    method: 'get',
    path: '/workspaces/{id}/templates',
    summary: "The workspace's quick replies, oldest first",
    access: 'user',
    params: idParams,
    query: pageQuery,
    response: createPageSchema(schemas.templateSchema),
    handle: ({ context, user, params, query }) => listTemplates(context, user.id, params.id, query)
  }),
  defineRoute({
    method: 'post',
    path: '/workspaces/{id}/templates',
    summary: 'Adds a quick reply',
    access: 'user',
    params: idParams,
    body: schemas.templateBody,
    response: schemas.templateSchema,
    handle: ({ context, user, params, body }) => createTemplate(context, user.id, params.id, body)
  }),
  defineRoute({
    method: 'patch',
    path: '/templates/{id}',
    summary: 'Edits a quick reply',
    access: 'user',
    params: idParams,
    body: schemas.templateBody.partial(),
    response: schemas.templateSchema,
    handle: ({ context, user, params, body }) => updateTemplate(context, user.id, params.id, body)
  }),
  defineRoute({
    method: 'delete',
    path: '/templates/{id}',
    summary: 'Deletes a quick reply',
    access: 'user',
    params: idParams,
    handle: ({ context, user, params }) => deleteTemplate(context, user.id, params.id)
  }),
  defineRoute({
    method: 'get',
    path: '/workspaces/{id}/office-hours',
    summary: "The workspace's office hours",
    access: 'user',
    params: idParams,
    response: schemas.officeHoursSchema,
    handle: async ({ context, user, params }) => ({
      officeHours: await getOfficeHours(context, user.id, params.id)
    })
  }),
  defineRoute({
    method: 'put',
    path: '/workspaces/{id}/office-hours',
    summary: "Replaces the workspace's office hours",
    access: 'user',
    params: idParams,
    body: schemas.officeHoursSchema,
    response: schemas.officeHoursSchema,
    handle: async ({ context, user, params, body }) => ({
      officeHours: await setOfficeHours(context, user.id, params.id, body.officeHours)
    })
  })
]
