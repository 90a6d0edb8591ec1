import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startShop } from '../../testing/shop';

const DRAWING =
  '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 30 40"><circle cx="15" cy="20" r="9"/></svg>';

let shop;
beforeAll(async () => {
  shop = await startShop();
  const { mediaDir } = shop.context.config;
  for (const name of ['skein.svg', 'cake.svg']) await writeFile(join(mediaDir, name), DRAWING);
  await sharp(Buffer.from(DRAWING)).resize(200).toFile(join(mediaDir, 'photo.png'));
});
afterAll(() => shop.close());

test.each([
  ['skein.svg?w=320', 320],
  ['skein.svg?w=321', 480],
  ['skein.svg?w=9000', 1080],
  ['skein.svg', 1080],
  ['photo.png?w=720', 200],
])('%s is WebP, %i wide and cached for good', async (path, width) => {
  const { headers, body } = await shop.guest.get(`/media/${path}`);
  expect(await sharp(body).metadata()).toMatchObject({ format: 'webp', width });
  expect(headers.get('content-type')).toBe('image/webp');
  expect(headers.get('cache-control')).toContain('immutable');
});

test('many requests at once leave one file', async () => {
  const replies = await Promise.all(
    [100, 120, 140, 160].map((width) => shop.guest.get(`/media/cake.svg?w=${width}`)),
  );
  expect(replies.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
  const cached = await readdir(join(shop.context.config.dataDir, 'media-cache'));
  expect(cached.filter((name) => !/^(skein|photo)/.test(name))).toHaveLength(1);
});

test.each([
  ['missing.svg', 404],
  ['..%2Fpatterns%2Fa.pdf', 400],
  ['.hidden', 400],
  ['skein.svg?w=0', 400],
  ['skein.svg?w=wide', 400],
])('%s gets a %i that is not cached', async (path, status) => {
  const reply = await shop.guest.get(`/media/${path}`);
  expect(reply.status).toBe(status);
  expect(reply.headers.get('cache-control') ?? '').not.toContain('immutable');
});
