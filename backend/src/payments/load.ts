import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { StartupError } from '../errors';
import type { CardProcessor } from './processor';

/** Imports a shop's own module, whose default export is a processor or a function that makes one. */
export async function loadProcessor(path: string): Promise<CardProcessor> {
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
