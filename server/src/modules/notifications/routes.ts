import { z } from 'zod'

import { createPageSchema, pageQuery } from '../../http/pagination.ts'
import { defineRoute } from '../../http/route.ts'
import { notificationSchema, preferenceSchema } from './schemas.ts'
import * as service from './service.ts'

export const notificationRoutes = [
  defineRoute({
    method: 'get',
    path: '/me/notifications',
    summary: "The user's notifications, newest first",
    access: 'user',
    query: pageQuery,
    response: createPageSchema(notificationSchema),
    handle: ({ context, user, query }) => service.listNotifications(context, user.id, query)
  }),
  defineRoute({
    method: 'get',
    path: '/me/notifications/unread-count',
    summary: 'The number of unread notifications, at most 100',
    access: 'user',
    response: z.object({ unreadCount: z.int() }),
    handle: async ({ context, user }) => ({
      unreadCount: await service.getUnreadCount(context, user.id)
    })
  }),
  defineRoute({
    method: 'post',
    path: '/me/notifications/read',
    summary: 'Marks the notifications about one subject as read, or all of them without a path',
    access: 'user',
    body: z.object({ path: z.string().min(1).max(200).optional() }),
    handle: ({ context, user, body }) => service.markNotificationsRead(context, user.id, body.path)
  }),
  defineRoute({
    method: 'get',
    path: '/me/notification-preferences',
    summary: "The user's push and email choices for every category",
    access: 'user',
    response: createPageSchema(preferenceSchema),
    handle: async ({ context, user }) => ({
      items: await service.listPreferences(context, user.id),
      nextCursor: null
    })
  }),
  defineRoute({
    method: 'patch',
    path: '/me/notification-preferences/{category}',
    summary: 'Switches push or email on or off for one category',
    access: 'user',
    params: preferenceSchema.pick({ category: true }),
    body: preferenceSchema.omit({ category: true }).partial(),
    handle: ({ context, user, params, body }) =>
      service.updatePreference(context, user.id, { ...params, ...body })
  })
]
