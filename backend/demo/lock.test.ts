import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { lockFolder } from './lock';

test('a busy process keeps its folder, and a killed one frees it at once', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'yarn-shop-lock-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const holdAndBlock = `
    const { lockFolder } = await import('${new URL('./lock.ts', import.meta.url)}');
    await lockFolder(process.argv[1]);
    console.log('held');
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 60_000);`;
  const holder = spawn(process.execPath, [
    '--import',
    'tsx',
    '--input-type=module',
    '-e',
    holdAndBlock,
    folder,
  ]);
  onTestFinished(() => void holder.kill('SIGKILL'));
  await once(holder.stdout, 'data');

  await expect(lockFolder(folder)).rejects.toThrow('Another server is already using');
  holder.kill('SIGKILL');
  await once(holder, 'exit');
  (await lockFolder(folder))();
});
