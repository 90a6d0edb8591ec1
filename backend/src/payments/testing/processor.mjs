import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { openSandbox } from '../../../demo/sandbox.ts';

/**
 * A shop's own processor module, for tests. It is the sandbox, except that a file in its folder named
 * `hang-before-charge`, `hang-after-charge` or `hang-after-refund` holds it there while the file exists.
 */
export default async function create() {
  const folder = process.env.TEST_CHARGES_DIR ?? join(process.env.DATA_DIR, 'sandbox');
  const sandbox = await openSandbox(folder);
  async function hang(point) {
    while (existsSync(join(folder, `hang-${point}`))) await sleep(50);
  }
  return {
    settle: sandbox.settle,
    async charge(request) {
      await hang('before-charge');
      return sandbox.charge(request).finally(() => hang('after-charge'));
    },
    refund: (request) => sandbox.refund(request).finally(() => hang('after-refund')),
  };
}
