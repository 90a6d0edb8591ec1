import type { Response } from 'express';

type SendError = Error & { status?: number; code?: string };

/** Streams a file from inside `root`, with ranges and validators. `root` confines `name`. */
export function sendFile(res: Response, root: string, name: string, headers: Record<string, string>) {
  return new Promise<Response>((resolve, reject) => {
    res.sendFile(name, { root, headers, cacheControl: false }, (error?: SendError) => {
      if (!error || error.code === 'ECONNABORTED') return resolve(res);
      // The caller knew of this file, so its absence is the server's fault.
      reject(error.status === 404 ? new Error('A stored file is missing', { cause: error }) : error);
    });
  });
}
