import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { Router } from 'express';
import type { Route } from '../routes/route';
import { pageHeaders, SELF_ONLY } from './headers';

const PAGE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>API reference</title>
<link rel="icon" href="data:,">
<div id="reference"></div>
<script src="/docs/scalar.js"></script>
<script src="/docs/start.js"></script>
</html>`;

const SCALAR_OPTIONS = {
  url: '/openapi.json',
  withDefaultFonts: false,
  telemetry: false,
  hideClientButton: true,
  showDeveloperTools: 'never',
};

/** Of Scalar's packages, this one holds the whole page as a single file and brings almost no dependencies. */
const scalarFolder = () => dirname(createRequire(import.meta.url).resolve('@scalar/fastify-api-reference'));

/** The OpenAPI document, made on first use, and a page for browsing it that can reach no other host. */
export function apiReference(shopName: string, routes: Route[]): Router {
  let document: Promise<object> | undefined;
  return Router()
    .get('/openapi.json', async (_req, res) => {
      document ??= import('./openapi').then(({ openApiDocument }) => openApiDocument(shopName, routes));
      res.json(await document);
    })
    .get('/docs', pageHeaders(SELF_ONLY), (_req, res) => res.send(PAGE))
    .get('/docs/scalar.js', (_req, res) => res.sendFile('js/standalone.js', { root: scalarFolder() }))
    .get('/docs/start.js', (_req, res) =>
      res.type('js').send(`Scalar.createApiReference('#reference', ${JSON.stringify(SCALAR_OPTIONS)});`),
    );
}
