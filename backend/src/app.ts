import express from 'express';
import type { Context } from './context';
import { notFound } from './errors';
import { accessChecks } from './middlewares/access';
import { errorHandler } from './middlewares/errors';
import { accountRoutes } from './routes/account';
import { catalogRoutes } from './routes/catalog';
import { commerceRoutes } from './routes/commerce';
import { projectRoutes } from './routes/project';
import { staffRoutes } from './routes/staff';

export async function buildApp(context: Context) {
  const areas = [catalogRoutes, projectRoutes, commerceRoutes, accountRoutes, staffRoutes];
  const routes = (await Promise.all(areas.map((area) => area(context)))).flat();
  const checks = accessChecks(context);
  const app = express();

  for (const { method, path, access, body, bodyLimit = '100kb', before = [], handle } of routes) {
    const readBody = body ? [express.json({ limit: bodyLimit })] : [];
    app[method](path, ...checks[access], ...readBody, ...before, handle);
  }
  app.use(() => {
    throw notFound('address');
  });
  app.use(errorHandler(context.log));
  return { app, routes };
}
