import { shopConfig } from '@yarn-shop/core/api/config';
import { z } from 'zod';
import type { Context } from '../context';
import { databaseAnswers } from '../db/health';
import { unavailable } from '../errors';
import { shopNotices, supportDetails } from '../repositories/settings';
import { route, type Route } from './route';

const health = z.object({ status: z.literal('ok') });

export function statusRoutes({ db }: Context): Route[] {
  const get = { method: 'get', access: 'public' } as const;
  return [
    route(
      { ...get, path: '/health', summary: 'Whether the server and its database are ready', reply: health },
      async ({ res }) => {
        res.set('Cache-Control', 'no-store');
        if (!(await databaseAnswers(db))) throw unavailable();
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
        summary: 'Support hours, phone number, e-mail address and notices',
        reply: shopConfig,
      },
      async () => ({
        support: await supportDetails.read(db),
        notices: await shopNotices.read(db),
      }),
    ),
  ];
}
