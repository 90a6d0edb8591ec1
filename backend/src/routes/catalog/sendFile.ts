import type { Response } from 'express';

/** Streams a file from inside `root`, with ranges and validators. `root` confines `name`. */
export function sendFile(res: Response, root: string, name: string, headers: Record<string, string>) {
  return new Promise<Response>((resolve, reject) => {
    res.sendFile(
      name,
      { root, headers, cacheControl: false },
      (error?: Error & { status?: number; code?: string }) => {
        if (!error || error.code === 'ECONNABORTED') resolve(res);
        // The caller knew of this file, so its absence is the server's fault.
        else if (error.status === 404) reject(new Error('A stored file is missing', { cause: error }));
        else reject(error);
      },
    );
  });
}
