import { shopConfig } from '@yarn-shop/core/api/config';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../context';
import { supportDetails } from '../repositories/support';
import { route, type Route } from './route';

const health = z.object({ status: z.literal('ok') });

export function statusRoutes({ db, config }: Context): Route[] {
  const get = { method: 'get', access: 'public' } as const;
  return [
    route(
      { ...get, path: '/health', summary: 'Whether the server and its database are ready', reply: health },
      async ({ res }) => {
        res.set('Cache-Control', 'no-store');
        await db.execute(sql`select 1`);
        return { status: 'ok' as const };
      },
    ),
    route({ ...get, path: '/health/live', summary: 'Whether the process is running', reply: health }, () => ({
      status: 'ok' as const,
    })),
    route(
      {
        ...get,
        path: '/config',
        summary: 'Support hours, phone number and e-mail address',
        reply: shopConfig,
      },
      async () => ({
        support: await supportDetails.read(db),
        isSample: config.mode === 'demo',
      }),
    ),
  ];
}
