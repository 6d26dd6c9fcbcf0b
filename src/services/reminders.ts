import notifee, {
  AlarmType,
  AuthorizationStatus,
  RepeatFrequency,
  TriggerType,
  type NotificationSettings,
} from '@notifee/react-native';
import type { Reminders } from './types';

const REMINDER_ID = 'daily-reminder';
const CHANNEL_ID = 'reminders';

function allows({ authorizationStatus }: NotificationSettings): boolean {
  return (
    authorizationStatus === AuthorizationStatus.AUTHORIZED ||
    authorizationStatus === AuthorizationStatus.PROVISIONAL
  );
}

export function createReminders(): Reminders {
  // A tap only opens the app, but Notifee warns when it has no handler.
  notifee.onBackgroundEvent(() => Promise.resolve());

  return {
    isAllowed: () => notifee.getNotificationSettings().then(allows),
    askPermission: () => notifee.requestPermission().then(allows),

    async schedule(first, { channel, title, body }) {
      await notifee.createChannel({ id: CHANNEL_ID, name: channel });
      await notifee.createTriggerNotification(
        {
          id: REMINDER_ID,
          title,
          body,
          android: {
            channelId: CHANNEL_ID,
            smallIcon: 'ic_notification',
            pressAction: { id: 'default' },
          },
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: first.getTime(),
          repeatFrequency: RepeatFrequency.DAILY,
          // Android drops an exact alarm that lacks a special permission.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        },
      );
    },

    cancel: () => notifee.cancelTriggerNotification(REMINDER_ID),
  };
}
