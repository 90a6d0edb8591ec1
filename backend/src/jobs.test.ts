import { expect, onTestFinished, test, vi } from 'vitest';
import { createJobs } from './jobs';

test('a repeated job logs each outage once, outlives it, and ends when stopped', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout'] });
  onTestFinished(vi.useRealTimers);
  const log = { error: vi.fn() };
  const succeeds = [false, false, false, true, false, false];
  const job = vi.fn(() => (succeeds.shift() ? Promise.resolve() : Promise.reject(new Error('Away'))));
  const jobs = createJobs(log);
  jobs.every(100, 'Polling', job);

  await vi.advanceTimersByTimeAsync(650);
  await jobs.stop();
  await vi.advanceTimersByTimeAsync(500);
  expect([job.mock.calls.length, log.error.mock.calls.length]).toEqual([6, 2]);
});
