import { afterAll, expect, test } from 'vitest';
import { startShop } from './testing/shop';

const shop = await startShop();
afterAll(shop.close);

test('an unknown address gets a coded error', async () => {
  expect(await shop.guest.get('/nowhere')).toMatchObject({
    status: 404,
    body: { error: { code: 'not_found' } },
  });
});
