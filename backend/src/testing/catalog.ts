import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { bundles, patterns, products, variants } from '../db/schema/catalog';

export const SECRET_LINE = 'Cast on 80 (88) zebrafish stitches.';
export const PDF_NAME = 'private-file-name.pdf';
export const PDF_BYTES = '%PDF-1.4 zebrafish';

/** Each colour is `[name, family]`, and its variant's id is `<product>-<name>`. */
export async function addProduct(db, id, { colors = [[null, null]], ...fields } = {}) {
  const defaults = { type: 'yarn', title: id, crafts: ['knitting'], brand: 'Northfold', priceCents: 1000 };
  await db.insert(products).values({ id, ...defaults, ...fields });
  await db.insert(variants).values(
    colors.map(([colorName, colorFamily], position) => {
      const variantId = `${id}-${colorName?.toLowerCase() ?? 'only'}`;
      const stock = fields.type === 'pattern' ? null : 20;
      return { id: variantId, sku: variantId, productId: id, position, colorName, colorFamily, stock };
    }),
  );
}

export async function seedCatalog({ db, config }) {
  await addProduct(db, 'hearth', {
    title: 'Hearth',
    brand: 'Heddle & Hank',
    isHouseBrand: true,
    weight: 'worsted',
    fiber: '100% wool',
    yardsPerUnit: 200,
    colors: [
      ['Moss', 'green'],
      ['Indigo', 'blue'],
    ],
  });
  await addProduct(db, 'meadow', {
    title: 'Meadow',
    weight: 'dk',
    fiber: 'Superwash merino',
    priceCents: 1200,
    crafts: ['knitting', 'crochet'],
    colors: [
      ['Indigo', 'blue'],
      ['Pewter', 'grey'],
    ],
  });
  await addProduct(db, 'boucle', {
    title: 'Bouclé Cloud',
    weight: 'super-bulky',
    priceCents: 1800,
    crafts: ['weaving'],
    colors: [['Madder', 'red']],
  });
  await addProduct(db, 'markers', { title: 'Stitch Markers', type: 'notion', priceCents: 500 });
  await addProduct(db, 'needle', { title: 'Circular Needle 3.5 mm', type: 'tool', priceCents: 1400 });
  await addProduct(db, 'sweater', {
    title: 'Sock Drawer Sweater',
    type: 'pattern',
    designer: 'Larch Studio',
    priceCents: 800,
  });

  const row = (size, units) => ({
    size,
    notions: ['Stitch markers'],
    yarns: [{ role: 'Main colour', variantId: 'hearth-moss', units, yards: units * 190, grams: null }],
  });
  await db.insert(patterns).values({
    productId: 'sweater',
    sizeTable: [row('S', 4), row('M', 5)],
    skillLevel: 'easy',
    abbreviations: { zf: 'zebrafish' },
    lines: [{ id: 'l1', text: SECRET_LINE }],
    pdfPath: PDF_NAME,
    pdfBytes: PDF_BYTES.length,
  });
  await writeFile(join(config.patternsDir, PDF_NAME), PDF_BYTES);
  await db.insert(bundles).values({
    id: 'kit',
    title: 'Sweater Kit',
    patternId: 'sweater',
    notionVariantIds: ['markers-only'],
    priceCents: 5700,
    sizePrices: { S: 4800 },
  });
}
