import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { processorContract } from '../src/payments/public';
import { DECLINED, PAYS } from '../src/payments/testing/buying';
import { openSandbox } from './sandbox';

const folder = mkdtempSync(join(tmpdir(), 'yarn-shop-'));
afterAll(() => rmSync(folder, { recursive: true }));
const create = () => openSandbox(folder);

test.each(processorContract({ create, payingCard: PAYS, declinedCard: DECLINED }))('%s', (_name, run) =>
  run(),
);

test('declines a card that is not a test card', async () => {
  const card = { ...PAYS, number: '5555555555554444' };
  const answer = await (await create()).charge({ reference: 'one', amountCents: 100, card });
  expect(answer).toEqual({ status: 'declined', message: 'This shop takes test cards only.' });
});
