import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { ApiError, offlineError } from '../api/api-error';
import { ASK_AGAIN_MS, deliver } from './deliver';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const unanswered = (more) => ({
  hasNetwork: true,
  send: vi.fn().mockRejectedValue(offlineError()),
  lookUp: vi.fn(),
  onUnanswered: vi.fn(),
  ...more,
});

test('without a network nothing is sent', async () => {
  const delivery = unanswered({ hasNetwork: false });
  await expect(deliver(delivery)).rejects.toMatchObject({ code: 'clock_offline' });
  expect(delivery.send).not.toHaveBeenCalled();
});

test('a refusal is final', async () => {
  const refusal = new ApiError({ status: 422, code: 'poor_fix' });
  const delivery = unanswered({ send: vi.fn().mockRejectedValue(refusal) });
  await expect(deliver(delivery)).rejects.toBe(refusal);
  expect(delivery.lookUp).not.toHaveBeenCalled();
});

test('after a lost answer it asks until the server answers, and never sends again', async () => {
  const lookUp = vi
    .fn()
    .mockRejectedValueOnce(offlineError())
    .mockRejectedValueOnce(offlineError())
    .mockResolvedValue('the entry');
  const delivery = unanswered({ lookUp });
  const result = deliver(delivery);
  await vi.advanceTimersByTimeAsync(2 * ASK_AGAIN_MS);

  expect(await result).toBe('the entry');
  expect(delivery.onUnanswered).toHaveBeenCalledOnce();
  expect(delivery.send).toHaveBeenCalledOnce();
});

test('a punch that never arrived is reported as not recorded', async () => {
  await expect(deliver(unanswered({ lookUp: async () => null }))).rejects.toMatchObject({
    code: 'not_recorded',
  });
});
