import type { Request, RequestHandler } from 'express';
import multer, { MulterError } from 'multer';
import { z } from 'zod';
import { HttpError } from '../errors';

const MEGABYTE = 1_000_000;

type Parts<Name extends string> = Record<Name, { megabytes: number; about: string }>;

/** A multipart form with the given parts, each optional and sent as a file or as a plain field. */
export function uploadForm<Name extends string>(parts: Parts<Name>) {
  const names = Object.keys(parts) as Name[];
  const largest = Math.max(...names.map((name) => parts[name].megabytes)) * MEGABYTE;
  const limits = { fileSize: largest, fieldSize: 2 * MEGABYTE, fields: names.length };
  const receive = multer({ limits }).fields(names.map((name) => ({ name, maxCount: 1 })));

  const tooLarge = (name: Name) =>
    new HttpError(413, 'too_large', `${name}: The limit is ${parts[name].megabytes} MB.`);
  const malformed = () =>
    new HttpError(
      400,
      'malformed_request',
      `Send multipart/form-data with at most one each of: ${names.join(', ')}.`,
    );

  function refusal(error: unknown): HttpError {
    const isTooLarge = error instanceof MulterError && /^LIMIT_(FILE_SIZE|FIELD_VALUE)$/.test(error.code);
    const name = isTooLarge && names.find((one) => one === error.field);
    return name ? tooLarge(name) : malformed();
  }

  const read: RequestHandler = (req, res, next) => {
    if (!req.is('multipart/form-data')) throw malformed();
    receive(req, res, (error: unknown) => next(error ? refusal(error) : undefined));
  };

  function contents(req: Request): Partial<Record<Name, Buffer>> {
    const files = Object.entries((req.files ?? {}) as Record<string, Express.Multer.File[]>);
    const found: Partial<Record<Name, Buffer>> = {};
    for (const [key, value] of [
      ...Object.entries(req.body as object),
      ...files.map(([name, [file]]) => [name, file?.buffer]),
    ]) {
      const name = names.find((one) => one === key);
      if (!name || found[name] || !(typeof value === 'string' || Buffer.isBuffer(value))) throw malformed();
      const bytes = typeof value === 'string' ? Buffer.from(value) : value;
      if (bytes.length > parts[name].megabytes * MEGABYTE) throw tooLarge(name);
      found[name] = bytes;
    }
    return found;
  }

  const described = (name: Name) =>
    z.file().optional().describe(`${parts[name].about} Up to ${parts[name].megabytes} MB.`);
  const form = z.object(Object.fromEntries(names.map((name) => [name, described(name)])));
  return { spec: { form, before: [read] }, contents };
}
