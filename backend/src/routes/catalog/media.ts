import { z } from 'zod';
import type { Context } from '../../context';
import { mediaStore } from '../../services/media';
import { route, type Route } from '../route';
import { sendFile } from './send-file';

const BAD_WIDTH = 'The width is a whole number of pixels, 1 or more.';

export function mediaRoute({ config }: Context): Route {
  const media = mediaStore(config);
  return route(
    {
      method: 'get',
      path: '/media/:name',
      summary: 'Fetch a public image as WebP, at the first stock width that is at least `w`',
      access: 'public',
      params: z.object({ name: z.string().regex(/^\w[\w.-]{0,159}$/, 'That is not the name of an image.') }),
      query: z.object({ w: z.coerce.number(BAD_WIDTH).int(BAD_WIDTH).min(1, BAD_WIDTH).optional() }),
    },
    async ({ params, query, res }) =>
      sendFile(res, media.cacheDir, await media.rendition(params.name, query.w ?? Infinity), {
        'Cache-Control': 'public, max-age=31536000, immutable',
        'Cross-Origin-Resource-Policy': 'cross-origin',
      }),
  );
}
