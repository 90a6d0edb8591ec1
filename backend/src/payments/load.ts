import { join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { z } from 'zod';
import type { Config } from '../config/config';
import { StartupError } from '../errors';
import type { CardProcessor } from './processor';
import { openSandbox } from './sandbox';

const ANSWER_WITHIN_MS = 20_000;

const paid = z.object({ status: z.literal('paid'), paymentRef: z.string().min(1) });
const declined = z.object({ status: z.literal('declined'), message: z.string().optional() });
const chargeAnswer = z.union([paid, declined]);
const settleAnswer = z.union([paid, z.object({ status: z.literal('voided') })]);
const refundAnswer = z.union([z.object({ status: z.literal('refunded') }), declined]);

const withoutCardNumbers = (text: string) => text.replace(/\d(?:[ -]?\d){11,}/g, '[card number]');

/** The processor threw, was too slow or made no sense, so money may or may not have moved. */
export class OutcomeUnknown extends Error {}

async function ask<Answer>(shape: z.ZodType<Answer>, call: () => Promise<unknown>): Promise<Answer> {
  let timer: NodeJS.Timeout | undefined;
  const tooSlow = new Promise((_, reject) => {
    timer = setTimeout(() => reject(new Error('No answer in time.')), ANSWER_WITHIN_MS);
  });
  try {
    return shape.parse(await Promise.race([call(), tooSlow]));
  } catch (error) {
    // HTTP clients attach the request, card and all, to their errors. Only a cleaned message may reach the log.
    throw new OutcomeUnknown(withoutCardNumbers(String(error)));
  } finally {
    clearTimeout(timer);
  }
}

function guarded(processor: CardProcessor): CardProcessor {
  return {
    async charge(request) {
      const answer = await ask(chargeAnswer, () => processor.charge(request));
      if (answer.status === 'paid' || !answer.message) return answer;
      return { ...answer, message: withoutCardNumbers(answer.message) };
    },
    settle: (reference) => ask(settleAnswer, () => processor.settle(reference)),
    refund: (request) => ask(refundAnswer, () => processor.refund(request)),
  };
}

async function importProcessor(path: string): Promise<CardProcessor> {
  const { default: exported } = await import(pathToFileURL(resolve(path)).href).catch((cause: unknown) => {
    throw new StartupError(`CARD_PROCESSOR: ${path} could not be loaded. ${String(cause)}`);
  });
  const processor = typeof exported === 'function' ? await exported() : exported;
  const missing = ['charge', 'settle', 'refund'].filter(
    (method) => typeof processor?.[method] !== 'function',
  );
  if (missing.length > 0) {
    throw new StartupError(`CARD_PROCESSOR: the default export of ${path} lacks ${missing.join(', ')}.`);
  }
  return processor;
}

export async function loadProcessor({
  mode,
  cardProcessor = 'sandbox',
  dataDir,
}: Config): Promise<CardProcessor> {
  if (cardProcessor !== 'sandbox') return guarded(await importProcessor(cardProcessor));
  if (mode === 'production') {
    throw new StartupError(
      'CARD_PROCESSOR must be the path of your own processor module. The sandbox takes no money.',
    );
  }
  return guarded(await openSandbox(join(dataDir, 'sandbox')));
}
