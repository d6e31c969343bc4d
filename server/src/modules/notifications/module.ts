import type { Module } from '../../module.ts'
import { sendPushTask } from './delivery.ts'
import { notificationSchema } from './schemas.ts'

export const notificationsModule: Module = {
  name: 'notifications',
  socketPayloads: [notificationSchema],
  outboxTasks: [sendPushTask]
}
