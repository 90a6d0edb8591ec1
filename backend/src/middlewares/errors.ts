import type { ErrorReply } from '@yarn-shop/core/api/common';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { HttpError } from '../errors';

function asRefusal(error: unknown): HttpError | undefined {
  if (error instanceof HttpError) return error;
  const { status } = error as { status?: number };
  if (status === 413) return new HttpError(413, 'too_large', 'That request is too large.');
  if (status && status >= 400 && status < 500)
    return new HttpError(status, 'malformed_request', 'That request could not be read.');
  return undefined;
}

export function errorHandler(log: Logger): ErrorRequestHandler {
  return (error: unknown, _req, res, next) => {
    if (res.headersSent) return next(error);
    const refusal = asRefusal(error);
    if (!refusal) log.error({ err: error }, 'A request failed');
    const { status, code, message, details } =
      refusal ?? new HttpError(500, 'internal', 'Something went wrong on our side. Try again.');
    res.status(status).json({ error: { code, message, details } } satisfies ErrorReply);
  };
}
