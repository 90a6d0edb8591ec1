import type { Logger } from 'pino';

type Job = () => Promise<unknown>;

/** Work that no reply waits for. */
export function createJobs(log: Logger) {
  const running = new Set<Promise<unknown>>();
  let stopped = false;

  /** Starts a job, and logs its failure. */
  function start(name: string, job: Job) {
    const run = job()
      .catch((error: unknown) => log.error({ err: error }, `${name} failed`))
      .finally(() => running.delete(run));
    running.add(run);
  }

  /** Repeats a job, `ms` after its last run ended. Of several failures in a row, only the first is logged. */
  function every(ms: number, name: string, job: Job) {
    let failures = 0;
    async function run() {
      try {
        await job();
        failures = 0;
      } catch (error) {
        if (++failures === 1) throw error;
      } finally {
        timer.refresh();
      }
    }
    const timer = setTimeout(() => stopped || start(name, run), ms).unref();
  }

  /** Ends the repeats, and waits for the jobs under way. */
  async function stop() {
    stopped = true;
    await Promise.all(running);
  }

  return { start, every, stop };
}

export type Jobs = ReturnType<typeof createJobs>;
