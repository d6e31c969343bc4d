import type { Schema } from '@/lib/api/types'

export const billNotification: Schema<'Notification'> = {
  id: 'notification-1',
  category: 'billing',
  title: 'February bill',
  body: '₱4,412 is due on Feb 5.',
  path: '/bills/bill-1',
  localKey: null,
  isRead: false,
  createdAt: '2027-01-11T02:00:00.000Z'
}
