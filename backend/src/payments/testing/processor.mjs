import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { openSandbox } from '../sandbox.ts';

/**
 * A shop's own processor module, for tests. It is the sandbox, except that a file in its folder named
 * `hang-before-charge`, `hang-after-charge` or `hang-after-refund` stops it there for a test to kill the server.
 */
export default async function create() {
  const folder = process.env.TEST_CHARGES_DIR ?? join(process.env.DATA_DIR, 'sandbox');
  const sandbox = await openSandbox(folder);
  const hang = (point) => existsSync(join(folder, `hang-${point}`)) && new Promise(() => {});
  return {
    settle: sandbox.settle,
    async charge(request) {
      await hang('before-charge');
      return sandbox.charge(request).finally(() => hang('after-charge'));
    },
    refund: (request) => sandbox.refund(request).finally(() => hang('after-refund')),
  };
}
