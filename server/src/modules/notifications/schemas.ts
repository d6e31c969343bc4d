import { z } from 'zod'

import { idOutput, instantOutput } from '../../http/fields.ts'
import { NOTIFICATION_CATEGORIES } from '../../rules/notifications.ts'

export const notificationSchema = z
  .object({
    id: idOutput,
    category: z.enum(NOTIFICATION_CATEGORIES),
    title: z.string(),
    body: z.string(),
    /** The app path of the subject, such as `/bills/{id}`. */
    path: z.string(),
    /** Set when the app may already have shown this notification from a local trigger. */
    localKey: z.string().nullable(),
    isRead: z.boolean(),
    createdAt: instantOutput
  })
  .meta({ id: 'Notification' })

export type Notification = z.output<typeof notificationSchema>

export const clearedEventSchema = z
  .object({
    /** The subject whose notifications were read or withdrawn, or null for every subject. */
    path: z.string().nullable()
  })
  .meta({ id: 'NotificationsClearedEvent' })

export const preferenceSchema = z
  .object({
    category: z.enum(NOTIFICATION_CATEGORIES),
    isPushEnabled: z.boolean(),
    isEmailEnabled: z.boolean()
  })
  .meta({ id: 'NotificationPreference' })
