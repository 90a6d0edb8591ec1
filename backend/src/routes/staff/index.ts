import { support } from '@yarn-shop/core/api/config';
import type { Metrics } from '../../config/metrics';
import type { Context } from '../../context';
import { supportDetails } from '../../repositories/settings';
import { route, type Route } from '../route';
import { bundleRoutes } from './bundles';
import { productRoutes, variantRoutes } from './products';
import { imageRoute, patternRoutes } from './uploads';

export function staffRoutes(context: Context, { registry }: Metrics): Route[] {
  const access = 'staff';
  return [
    ...productRoutes(context),
    ...variantRoutes(context),
    imageRoute(context),
    ...patternRoutes(context),
    ...bundleRoutes(context),
    route(
      {
        method: 'put',
        path: '/admin/support',
        summary: 'Set the support details',
        access,
        body: support,
        reply: support,
      },
      async ({ body }) => {
        await supportDetails.write(context.db, body);
        return body;
      },
    ),
    route(
      { method: 'get', path: '/admin/metrics', summary: 'Prometheus metrics of this process', access },
      async ({ res }) => res.type(registry.contentType).send(await registry.metrics()),
    ),
  ];
}
