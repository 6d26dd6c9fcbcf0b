import type {
  Notification,
  Trigger,
  TriggerNotification,
} from '@notifee/react-native';

/** Notifee's native half. */
export class NativeNotifications {
  /** -1 not asked, 0 denied, 1 allowed, 2 provisional. */
  authorizationStatus = -1;
  /** The status that the permission prompt ends with. */
  answer = 1;
  readonly channels = new Map<string, string>();
  readonly scheduled = new Map<Notification['id'], TriggerNotification>();

  addListener(): void {}

  removeListeners(): void {}

  async getNotificationSettings(): Promise<object> {
    return { authorizationStatus: this.authorizationStatus };
  }

  requestPermission(): Promise<object> {
    this.authorizationStatus = this.answer;
    return this.getNotificationSettings();
  }

  async createChannel({
    id,
    name,
  }: {
    id: string;
    name: string;
  }): Promise<void> {
    this.channels.set(id, name);
  }

  async createTriggerNotification(
    notification: Notification,
    trigger: Trigger,
  ): Promise<void> {
    this.scheduled.set(notification.id, { notification, trigger });
  }

  async cancelTriggerNotification(id: string): Promise<void> {
    this.scheduled.delete(id);
  }

  async cancelAllNotificationsWithIds(ids: string[]): Promise<void> {
    ids.forEach(id => this.scheduled.delete(id));
  }
}
