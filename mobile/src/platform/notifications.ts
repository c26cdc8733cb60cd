// By path, since the package's index also brings in push tokens, which this app has no use for.
import { cancelAllScheduledNotificationsAsync } from 'expo-notifications/build/cancelAllScheduledNotificationsAsync'
import { AndroidImportance } from 'expo-notifications/build/NotificationChannelManager.types'
import {
  getPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-notifications/build/NotificationPermissions'
import { SchedulableTriggerInputTypes } from 'expo-notifications/build/Notifications.types'
import { setNotificationHandler } from 'expo-notifications/build/NotificationsHandler'
import { scheduleNotificationAsync } from 'expo-notifications/build/scheduleNotificationAsync'
import { setNotificationChannelAsync } from 'expo-notifications/build/setNotificationChannelAsync'
import { Platform } from 'react-native'
import { t } from '@/src/i18n'

export type Reminder = { id: string; title: string; body: string; at: number }

const channelId = 'session-reminders'

setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
})

async function makeChannel() {
  if (Platform.OS !== 'android') return
  await setNotificationChannelAsync(channelId, {
    name: t('live.reminders'),
    importance: AndroidImportance.HIGH,
  })
}

export const notifications = {
  allowed: async () => (await getPermissionsAsync()).granted,

  async askPermission() {
    // Android shows its prompt only once a channel exists.
    await makeChannel()
    await requestPermissionsAsync()
  },

  async replaceAll(reminders: Reminder[]) {
    await cancelAllScheduledNotificationsAsync()
    if (reminders.length > 0) await makeChannel()
    for (const { id, title, body, at } of reminders) {
      await scheduleNotificationAsync({
        identifier: id,
        content: { title, body },
        trigger: { type: SchedulableTriggerInputTypes.DATE, date: at, channelId },
      })
    }
  },
}
