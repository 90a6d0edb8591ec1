import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { bundles, products, variants } from '../../db/schema/catalog';
import { addProduct, seedCatalog } from '../../testing/catalog';
import { postgresUrl, startShop } from '../../testing/shop';

let shop;
beforeAll(async () => {
  shop = await startShop({
    async seed(context) {
      await seedCatalog(context);
      for (let n = 10; n < 70; n++) {
        await addProduct(context.db, `top-${n}`, {
          type: 'supply',
          title: 'Combed Top',
          priceCents: 700 + (n % 3),
        });
      }
    },
  });
});
afterAll(() => shop.close());

const read = async (path) => (await shop.guest.get(path)).body;
const edit = (table, id, values, db = shop.db) => db.update(table).set(values).where(eq(table.id, id));
const asThisProcess = async (write) => {
  await write;
  shop.context.catalogWrites.count++;
};

test.each(['sort=relevance', 'sort=price_asc', 'sort=price_desc', 'q=combed'])(
  'pages of %s hold every product once',
  async (query) => {
    const pages = await Promise.all(
      [1, 2, 3].map((page) => read(`/products?type=supply&${query}&page=${page}`)),
    );
    expect(pages.map(({ items, nextPage }) => [items.length, nextPage])).toEqual([
      [24, 2],
      [24, 3],
      [12, null],
    ]);
    expect(new Set(pages.flatMap(({ items }) => items.map(({ id }) => id))).size).toBe(60);
  },
);

test.each(['sort=relevance', 'sort=price_desc', 'q=combed'])(
  'retiring products between two pages of %s skips nothing',
  async (query) => {
    const path = `/products?type=supply&${query}`;
    const [first, second] = [await read(path), await read(`${path}&page=2`)];
    const gone = first.items.slice(0, 2).map(({ id }) => id);
    for (const id of gone) await asThisProcess(edit(products, id, { retired: true }));
    expect((await read(`${path}&page=2&after=${first.nextAfter}`)).items).toEqual(second.items);
    for (const id of gone) await asThisProcess(edit(products, id, { retired: false }));
  },
);

test("a staff call's product is listed and found by the very next request", async () => {
  const created = await shop.staff.post('/admin/products', {
    type: 'yarn',
    title: 'Quince Lace',
    crafts: ['knitting'],
    brand: 'Northfold',
    isHouseBrand: false,
    priceCents: 900,
    imageUrls: [],
    description: 'Fine.',
    variants: [{ colorName: 'Plum', colorFamily: 'purple', sku: 'QL-1', stock: 3 }],
  });
  expect((await read('/products?q=quince&colorFamily=purple')).items).toMatchObject([
    { id: created.body.id },
  ]);
});

test("another process's sale and edit show by themselves", async () => {
  await edit(variants, 'meadow-indigo', { stock: 3 });
  await edit(products, 'meadow', { title: 'Paddock' });
  await expect
    .poll(async () => (await read('/products?q=paddock')).items[0]?.variants[0].stock, { timeout: 30_000 })
    .toBe(3);
  expect((await read('/products?q=meadow')).total).toBe(0);
});

test.skipIf(!postgresUrl)('a write that commits after a later one is not missed', async () => {
  await shop.db.transaction(async (slow) => {
    await edit(products, 'needle', { priceCents: 1 }, slow);
    await asThisProcess(edit(products, 'boucle', { priceCents: 2 }));
    expect((await read('/products/boucle')).priceCents).toBe(2);
    expect((await read('/products/needle')).priceCents).toBe(1400);
  });
  await asThisProcess();
  expect((await read('/products/needle')).priceCents).toBe(1);
});

test('a new price or craft moves a product in every list, and changes what its bundle saves', async () => {
  const dearest = async (query) => (await read(`/products?sort=price_desc&${query}`)).items[0]?.id;
  const saving = async () => (await read('/bundles')).items[0].savingCents;
  expect([await dearest('craft=spinning'), await saving()]).toEqual([undefined, 500]);
  await asThisProcess(edit(products, 'markers', { priceCents: 9_000, crafts: ['spinning'] }));
  expect([await dearest(''), await dearest('craft=spinning'), await saving()]).toEqual([
    'markers',
    'markers',
    9_000,
  ]);
  expect(await dearest('craft=knitting')).not.toBe('markers');
});

test('a product leaves the shop with its last colour', async () => {
  await asThisProcess(edit(variants, 'boucle-madder', { retired: true }));
  expect((await read('/products?craft=weaving')).total).toBe(0);
  expect((await shop.guest.get('/products/boucle')).status).toBe(404);
});

test('a retired colour leaves the shop, and shows as sold out in the bundle that names it', async () => {
  await asThisProcess(edit(variants, 'hearth-moss', { retired: true }));
  expect((await read('/products?colorFamily=green')).total).toBe(0);
  expect((await read('/bundles/kit')).yarnProducts[0].variants).toMatchObject([{ stock: 0 }, { stock: 20 }]);
});

test.each([
  [bundles, 'kit'],
  [products, 'sweater'],
])('a bundle goes when it or its pattern is retired (%#)', async (table, id) => {
  expect((await read('/bundles')).items).toHaveLength(1);
  await asThisProcess(edit(table, id, { retired: true }));
  expect((await read('/bundles')).items).toEqual([]);
  expect((await shop.guest.get('/bundles/kit')).status).toBe(404);
  await asThisProcess(edit(table, id, { retired: false }));
});
