import { Platform } from 'react-native'

import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification
} from '@notifee/react-native'

import { colors } from '@/constants/theme'

import type { LocalNotification, LocalNotifications } from '../DeviceServices'

// Android allows 50 pending triggers and iOS 64.
const MAX_TRIGGER_COUNT = 50

let pressListener: ((path: string) => void) | undefined
/** A press that launches the app can arrive before the app subscribes. */
let undeliveredPath: string | undefined

function reportPress(notification: Notification | undefined): void {
  const path = notification?.data?.path
  if (typeof path !== 'string') return
  if (pressListener) pressListener(path)
  else undeliveredPath = path
}

async function handleEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) reportPress(detail.notification)
}

// Notifee drops an event that has no handler, so both are registered when the bundle loads.
notifee.onBackgroundEvent(handleEvent)
notifee.onForegroundEvent(handleEvent)

function createChannel(): Promise<string> {
  return notifee.createChannel({
    id: 'updates',
    name: 'Pugad',
    importance: AndroidImportance.HIGH,
    sound: 'default'
  })
}

/** Android reads a notification's text as HTML, and a push quotes what users wrote. */
function escapeText(text: string): string {
  if (Platform.OS !== 'android') return text
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;')
}

function toNotifee({ id, title, body, path }: LocalNotification, channelId: string): Notification {
  const text = escapeText(body)
  return {
    id,
    title: escapeText(title),
    body: text,
    data: { path },
    ios: { sound: 'default' },
    android: {
      channelId,
      // The drawable that plugins/withAndroidBranding.js adds.
      smallIcon: 'notification_icon',
      color: colors.primary,
      // Notifee rejects a style with empty text.
      style: text ? { type: AndroidStyle.BIGTEXT, text } : undefined,
      pressAction: { id: 'default' }
    }
  }
}

export const nativeNotifications: LocalNotifications = {
  async getPermission() {
    const { authorizationStatus } = await notifee.getNotificationSettings()
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined'
    return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted'
  },
  async requestPermission() {
    const { authorizationStatus } = await notifee.requestPermission()
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED
  },
  async display(notification) {
    await notifee.displayNotification(toNotifee(notification, await createChannel()))
  },
  async dismiss(path) {
    for (const { id, notification } of await notifee.getDisplayedNotifications()) {
      const isMatch = path === null || notification.data?.path === path
      if (id && isMatch) await notifee.cancelDisplayedNotification(id)
    }
  },
  async replaceScheduled(notifications) {
    await notifee.cancelTriggerNotifications()
    const channelId = await createChannel()
    const upcoming = notifications
      .filter(({ triggerAt }) => triggerAt.getTime() > Date.now())
      .sort((first, second) => first.triggerAt.getTime() - second.triggerAt.getTime())
    for (const notification of upcoming.slice(0, MAX_TRIGGER_COUNT)) {
      await notifee.createTriggerNotification(toNotifee(notification, channelId), {
        type: TriggerType.TIMESTAMP,
        timestamp: notification.triggerAt.getTime()
      })
    }
  },
  cancelAll: () => notifee.cancelAllNotifications(),
  subscribeToPresses(listener) {
    pressListener = listener
    if (undeliveredPath) listener(undeliveredPath)
    undeliveredPath = undefined
    void notifee.getInitialNotification().then((initial) => reportPress(initial?.notification))
    return () => {
      pressListener = undefined
    }
  }
}
