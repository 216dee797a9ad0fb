import { cacheUntilRejected } from './cacheUntilRejected';

it('shares one run among concurrent callers', async () => {
  const operation = jest.fn().mockResolvedValue('connected');
  const ensureConnected = cacheUntilRejected(operation);

  await Promise.all([ensureConnected(), ensureConnected()]);

  expect(operation).toHaveBeenCalledTimes(1);
});

it('runs again after a rejection', async () => {
  const ensureConnected = cacheUntilRejected(
    jest.fn().mockRejectedValueOnce(new Error('offline')).mockResolvedValue('connected'),
  );
  await Promise.allSettled([ensureConnected()]);

  expect(await ensureConnected()).toBe('connected');
});
