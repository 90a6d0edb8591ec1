// Makes one self-contained page from pdf.js, because Android's WebView cannot show a PDF.
import { createHash } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { buildSync } from 'esbuild';

const appDir = fileURLToPath(new URL('..', import.meta.url));
const outDir = join(appDir, 'assets', 'generated');
const pdfjsDir = dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));

const bundle = (entry, define) =>
  buildSync({
    entryPoints: [entry],
    bundle: true,
    minify: true,
    format: 'iife',
    target: ['chrome103', 'safari16.4'],
    write: false,
    logLevel: 'error',
    define,
  }).outputFiles[0].text;

const fontsDir = join(pdfjsDir, 'standard_fonts');
const fonts = Object.fromEntries(
  readdirSync(fontsDir)
    .filter((name) => /\.(pfb|ttf)$/.test(name))
    .map((name) => [name, readFileSync(join(fontsDir, name), 'base64')]),
);

// esbuild escapes "</script" in its output, so the script can stand inline.
const script = bundle(join(appDir, 'pdf-viewer', 'main.ts'), {
  WORKER_SOURCE: JSON.stringify(bundle(join(pdfjsDir, 'legacy', 'build', 'pdf.worker.mjs'))),
  STANDARD_FONTS: JSON.stringify(fonts),
});

const sha256 = (text, encoding) => createHash('sha256').update(text).digest(encoding);
const scriptSource = `'sha256-${sha256(script, 'base64')}'`;

const page = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; script-src ${scriptSource}; style-src 'unsafe-inline'; worker-src blob:; connect-src file:; font-src data:; img-src data: blob:">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<title>Pattern PDF</title>
<style>
  body { margin: 0; }
  main { position: fixed; inset: 0; overflow: auto; touch-action: pan-x pan-y; overflow-anchor: none; }
  .sheet { position: relative; margin-bottom: 2%; background: #fff; }
  canvas { position: absolute; width: 100%; height: 100%; }
</style>
<main tabindex="0" aria-label="Pages"><div></div></main>
<script>${script}</script>
</html>
`;

mkdirSync(outDir, { recursive: true });
writeFileSync(join(outDir, 'pdf-viewer.html'), page);
writeFileSync(join(outDir, 'pdf-viewer.csp'), scriptSource);
writeFileSync(
  join(outDir, 'pdfViewer.ts'),
  `export const VIEWER_NAME = 'viewer.${sha256(page, 'hex').slice(0, 12)}.html';\nexport const VIEWER_ASSET: number = require('./pdf-viewer.html');\n`,
);
