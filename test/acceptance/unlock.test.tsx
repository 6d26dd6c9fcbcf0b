import { screen } from '@testing-library/react-native';
import { button, openApp, openAs, settle, tap, type } from '../support/app';
import { createPhone, LEARNER } from '../support/phone';

async function openUnlock(ending) {
  const phone = await openAs();
  phone.services.purchase.ending = ending;
  await tap('Profile', 'Unlock');
  return phone;
}

test("a paid course's first unit is free, and its other units and exams are not", async () => {
  await openAs();
  await tap(/switch course/, /^Rockets/, 'Try the first unit free');
  expect(button('The first thrust lesson, available')).toBeEnabled();
  await tap(/first orbits/);
  expect(button('Buy')).toBeVisible();
  await tap('Back', 'Mock exams', 'Unlock, Full exam 1');
  expect(button('Buy')).toBeVisible();
});

test.each([
  ['refuse', /did not complete the purchase/],
  ['cancel', /Purchase canceled/],
])('a purchase that ends in %s changes nothing', async (ending, message) => {
  const phone = await openUnlock(ending);
  await tap('Buy');

  expect(screen.getByText(message)).toBeVisible();
  expect(phone.stored('entitlement')).toBeNull();
});

test.each([
  ['slow', ['Buy', 'Cancel'], /Stopped waiting/],
  ['pending', ['Buy'], /Waiting for approval/],
])(
  'a %s purchase that the store completes later still unlocks',
  async (ending, taps, message) => {
    const phone = await openUnlock(ending);
    await tap(...taps);
    expect(screen.getByText(message)).toBeVisible();
    expect(phone.stored('entitlement')).toBeNull();
    await tap('Back');
    await settle(phone.services.purchase.completeWaiting);

    expect(phone.stored('entitlement').unlocked).toBe(true);
  },
);

test('without a price, Buy is off until Retry gets one', async () => {
  const phone = await openUnlock('noPrice');
  expect(button('Buy')).toBeDisabled();
  phone.services.purchase.ending = 'approve';
  await tap('Retry');

  expect(screen.getByText('$29.99')).toBeVisible();
  expect(button('Buy')).toBeEnabled();
});

test.each(['', 'PREVIEW-1234-5678'])(
  'Restore takes the code "%s" and refuses a wrong one',
  async code => {
    const phone = createPhone(LEARNER);
    await phone.services.purchase.buyUnlock();
    await openApp(phone);
    await tap('Profile', 'Unlock');
    await type('Unlock code', 'NOPE');
    await tap('Restore');
    expect(screen.getByText('Code not recognised')).toBeVisible();
    await type('Unlock code', code);
    await tap('Restore');

    expect(screen.getByText('Everything is unlocked')).toBeVisible();
  },
);
