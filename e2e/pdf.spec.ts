import { expect, test } from './support/fixtures';
import {
  button,
  byId,
  byText,
  expectAccessible,
  expectPdfDrawn,
  signIn,
  startProject,
  untilInstalled,
} from './support/steps';

test.beforeEach(async ({ page, newMaker }) => {
  await signIn(page, await newMaker());
  await startProject(page);
  await byId(page, 'tab-read').click();
});

test('Acceptance 9: PDF offline', async ({ page, context }) => {
  await untilInstalled(page);
  await context.setOffline(true);
  await byId(page, 'read-pdf').click();
  await expect(byText(page, 'Connect to download this pattern')).toBeVisible();
  await expectAccessible(page);

  await context.setOffline(false);
  await expectPdfDrawn(page, 1);
  await expectAccessible(page);

  await context.setOffline(true);
  await page.reload();
  await expectPdfDrawn(page, 1);
});

test('pages are drawn lazily and sharply, and the page, zoom and ruler are remembered', async ({ page }) => {
  const viewer = page.frameLocator('[data-testid=pdf-viewer]');
  const canvasWidth = () =>
    viewer
      .getByLabel('Page 3', { exact: true })
      .locator('canvas')
      .evaluate((canvas) => canvas.width);
  await byId(page, 'read-pdf').click();
  await expectPdfDrawn(page, 1);
  expect(await viewer.locator('canvas').count()).toBeLessThan(await viewer.locator('.sheet').count());

  for (const number of [2, 3]) {
    await button(page, 'Next page').click();
    await expect(byId(page, 'pdf-page')).toContainText(`Page ${number} of`);
  }
  await expectPdfDrawn(page, 3);
  const fitted = await canvasWidth();
  await button(page, 'Zoom in').click();
  await expect.poll(canvasWidth).toBe(fitted * 1.5);
  await button(page, 'Show the ruler').click();
  const before = await byId(page, 'pdf-ruler').boundingBox();
  await page.mouse.move(60, before.y + 20);
  await page.mouse.down();
  await page.mouse.move(60, before.y - 80, { steps: 5 });
  await page.mouse.up();
  await button(page, 'Move the ruler down').click();

  await page.reload();
  await expect(byId(page, 'pdf-page')).toContainText('Page 3 of');
  await expect.poll(canvasWidth).toBe(fitted * 1.5);
  expect((await byId(page, 'pdf-ruler').boundingBox()).y).toBeCloseTo(before.y - 94, -0.5);
});

test.describe('a damaged download', () => {
  // Playwright cannot reroute the requests of a page that a service worker controls.
  test.use({ serviceWorkers: 'block' });

  test('is explained, and can be downloaded again', async ({ page }) => {
    await page.route(
      '**/pdf',
      async (route) => route.fulfill({ body: (await (await route.fetch()).body()).fill('x') }),
      { times: 1 },
    );
    await byId(page, 'read-pdf').click();
    await expect(byText(page, 'This PDF is damaged')).toBeVisible();
    await button(page, 'Download it again').click();
    await expectPdfDrawn(page, 1);
  });
});
