import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { inspect } from 'node:util';
import { afterAll, describe, expect, test } from 'vitest';
import { loadProcessor, OutcomeUnknown } from './load';
import { processorContract } from './public';
import { DECLINED, PAYS } from './testing/buying';

const dataDir = mkdtempSync(join(tmpdir(), 'yarn-shop-'));
afterAll(() => rmSync(dataDir, { recursive: true }));

const cards = { payingCard: PAYS, declinedCard: DECLINED };
const request = { reference: 'one', amountCents: 100, card: PAYS };

function loadModule(name, source) {
  const cardProcessor = join(dataDir, `${name}.mjs`);
  writeFileSync(cardProcessor, source);
  return loadProcessor({ mode: 'production', cardProcessor, dataDir });
}

describe('the sandbox', () => {
  const create = () => loadProcessor({ mode: 'demo', dataDir });
  test.each(processorContract({ create, ...cards }))('%s', (_name, run) => run());

  test('declines a card that is not a test card', async () => {
    const answer = await (
      await create()
    ).charge({ ...request, card: { ...PAYS, number: '5555555555554444' } });
    expect(answer).toEqual({ status: 'declined', message: 'This shop takes test cards only.' });
  });

  test.each([undefined, 'sandbox'])('is refused in production, named as %s', async (cardProcessor) => {
    await expect(loadProcessor({ mode: 'production', cardProcessor, dataDir })).rejects.toThrow(
      /takes no money/,
    );
  });
});

test('the contract fails a processor that charges each time it is asked', async () => {
  let count = 0;
  const create = () => ({
    charge: async () => ({ status: 'paid', paymentRef: `${count++}` }),
    settle: async () => ({ status: 'voided' }),
    refund: async () => ({ status: 'refunded' }),
  });
  for (const [, run] of processorContract({ create, ...cards })) await expect(run()).rejects.toThrow();
});

test('names what a module lacks', async () => {
  await expect(loadModule('short', 'export default { charge() {} }')).rejects.toThrow(/lacks settle, refund/);
  await expect(loadProcessor({ mode: 'demo', cardProcessor: join(dataDir, 'absent.mjs') })).rejects.toThrow(
    /could not be loaded/,
  );
});

test("a module's errors lose the card, and a senseless answer counts as unknown", async () => {
  const processor = await loadModule(
    'leaky',
    `export default async () => ({
    charge({ card }) { throw Object.assign(new Error('Gateway refused ' + card.number), { card }); },
    settle: () => ({ status: 'paid' }),
    refund() {},
  })`,
  );
  const error = await processor.charge(request).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(OutcomeUnknown);
  expect(inspect(error)).not.toContain(PAYS.number);
  await expect(processor.settle('one')).rejects.toThrow(OutcomeUnknown);
});
