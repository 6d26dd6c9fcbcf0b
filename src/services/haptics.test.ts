import { startRuntime } from '../../test/mocks/nativeRuntime';

it('plays one pattern for a right answer and another for a wrong one', async () => {
  const played: string[] = [];
  startRuntime('ios', {
    RNHapticFeedback: { trigger: (pattern: string) => played.push(pattern) },
  });
  const { haptic } = await import('./haptics');
  haptic(true);
  haptic(false);
  expect(played).toEqual(['notificationSuccess', 'notificationError']);
});
