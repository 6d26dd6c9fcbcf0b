import { addHours } from 'date-fns';
import { NativeNotifications } from '../../test/mocks/nativeNotifications';
import {
  PLATFORMS,
  startRuntime,
  type PhonePlatform,
} from '../../test/mocks/nativeRuntime';
import type { Reminders } from './types';

const TEXT = { channel: 'Reminders', title: 'Study time', body: 'One lesson?' };
const inHours = (hours: number): Date => addHours(new Date(), hours);

let phone: NativeNotifications;
let reminders: Reminders;

async function launch(platform: PhonePlatform): Promise<void> {
  phone = new NativeNotifications();
  startRuntime(platform, { NotifeeApiModule: phone });
  reminders = (await import('./reminders')).createReminders();
}

describe.each(PLATFORMS)('reminders on %s', platform => {
  beforeEach(() => launch(platform));

  it.each([
    [0, false],
    [1, true],
    [2, true],
  ])('reads permission status %i as %s', async (answer, allowed) => {
    phone.answer = answer;
    expect(await reminders.isAllowed()).toBe(false);
    expect(await reminders.askPermission()).toBe(allowed);
    expect(await reminders.isAllowed()).toBe(allowed);
  });

  it('holds only the latest daily reminder, until cancelled', async () => {
    const { RepeatFrequency } = await import('@notifee/react-native');
    const first = inHours(2);
    await reminders.schedule(inHours(1), TEXT);
    await reminders.schedule(first, TEXT);
    expect([...phone.scheduled.values()]).toMatchObject([
      {
        notification: { title: TEXT.title, body: TEXT.body },
        trigger: {
          timestamp: first.getTime(),
          repeatFrequency: RepeatFrequency.DAILY,
        },
      },
    ]);
    await reminders.cancel();
    expect(phone.scheduled.size).toBe(0);
  });

  it('rejects a time that has passed', async () => {
    await expect(reminders.schedule(inHours(-1), TEXT)).rejects.toThrow(
      'future',
    );
  });
});

it('gives Android a channel, an icon, a tap action and an inexact alarm', async () => {
  await launch('android');
  const { AlarmType } = await import('@notifee/react-native');
  await reminders.schedule(inHours(1), TEXT);
  const [[channelId, name]] = phone.channels;
  expect(name).toBe(TEXT.channel);
  expect([...phone.scheduled.values()]).toMatchObject([
    {
      notification: {
        android: {
          channelId,
          smallIcon: 'ic_notification',
          pressAction: { id: 'default' },
        },
      },
      trigger: { alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE } },
    },
  ]);
});

it('takes a background event without a warning', async () => {
  await launch('ios');
  const { DeviceEventEmitter } = await import('react-native');
  const warn = jest.spyOn(console, 'warn');
  DeviceEventEmitter.emit('app.notifee.notification-event-background', {});
  expect(warn).not.toHaveBeenCalled();
});
