import { fireEvent, screen } from '@testing-library/react-native';
import { button, openAs, settle, tap, type } from '../support/app';

const reminder = () => screen.getByRole('switch');
const turnReminder = on =>
  settle(() => fireEvent(reminder(), 'valueChange', on));

test('a name is checked, kept as text, and not dropped without a question', async () => {
  await openAs();
  await tap('Profile', /edit profile/);
  await type('Name', '   ');
  expect(screen.getByText('Enter a name.')).toBeVisible();
  await type('Name', 'x'.repeat(25));
  expect(button('Save')).toBeDisabled();
  await type('Name', ' <b>$t(app.name){{x}} ');
  await tap('Back', 'Keep editing', 'Save');

  expect(button('<b>$t(app.name){{x}}, edit profile')).toBeVisible();
});

test('a double tap buys one freeze, and two is the most', async () => {
  const phone = await openAs({
    wallet: { xpTotal: 0, gems: 700, streakFreezes: 0 },
  });
  await tap('Profile');
  fireEvent.press(button(/^Buy streak/));
  fireEvent.press(button(/^Buy streak/));
  await settle();
  expect(phone.stored('wallet')).toMatchObject({ gems: 500, streakFreezes: 1 });
  await tap(/^Buy streak/, /^Buy streak/);

  expect(screen.getByText('You already hold the most freezes')).toBeVisible();
  expect(phone.stored('wallet')).toMatchObject({ gems: 300, streakFreezes: 2 });
});

test('the reminder shows as off, with a hint, when permission is denied or withdrawn', async () => {
  const phone = await openAs();
  phone.mayNotify = false;
  await tap('Profile');
  await turnReminder(true);
  expect(reminder()).toHaveProp('value', false);
  expect(screen.getByText(/Notifications are off/)).toBeVisible();

  phone.mayNotify = true;
  await turnReminder(true);
  expect(reminder()).toHaveProp('value', true);
  expect(phone.reminder).toEqual(new Date(2027, 2, 10, 19));

  phone.mayNotify = false;
  await settle(() => phone.tick('foreground'));
  expect(reminder()).toHaveProp('value', false);
  expect(screen.getByText(/Notifications are off/)).toBeVisible();
});

test('a reset cancels the reminder, and one that cannot be saved deletes nothing', async () => {
  const phone = await openAs();
  await tap('Profile');
  await turnReminder(true);
  phone.fillStorage();
  await tap('Reset progress', 'Reset');
  expect(screen.getByText(/nothing was deleted/)).toBeVisible();
  expect(phone.reminder).not.toBeNull();

  phone.fillStorage(false);
  await tap('Reset progress', 'Reset');
  expect(screen.getByText('Choose a daily goal')).toBeVisible();
  expect(phone.reminder).toBeNull();
});

test.each(['Send feedback', 'Recommend to a friend'])(
  '%s shares text with the version',
  async name => {
    const phone = await openAs();
    phone.services.share.mockRejectedValue(new Error('No app can share'));
    await tap('Profile', name);

    expect(phone.services.share).toHaveBeenCalledWith(
      expect.stringMatching(/Cometry.*\d+\.\d+\.\d+/s),
    );
  },
);

test('About states privacy and independence, and opens a license', async () => {
  await openAs();
  await tap('Profile', 'About');
  expect(screen.getByText(/never leaves this phone/)).toBeVisible();
  expect(screen.getByText(/not affiliated with/)).toBeVisible();
  await tap('fredoka');
  expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeVisible();
});
