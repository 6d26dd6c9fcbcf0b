import { startRuntime } from '../../test/mocks/nativeRuntime';

const open = jest.fn();

beforeAll(() =>
  startRuntime('ios', { RNShare: { open, getConstants: () => ({}) } }),
);

it.each([
  ['used', true],
  ['dismissed', false],
])('resolves when the sheet is %s', async (_, success) => {
  const { share } = await import('./share');
  open.mockResolvedValue({ success, message: '' });
  await expect(share('Try Cometry')).resolves.toBeUndefined();
  expect(open.mock.lastCall).toMatchObject([{ message: 'Try Cometry' }]);
});

it('rejects when the sheet fails', async () => {
  const { share } = await import('./share');
  open.mockRejectedValue(new Error('No activity'));
  await expect(share('Try Cometry')).rejects.toThrow('No activity');
});
